import type { Pacer } from '@/core/pacer';

import { PASSING_POINT, type Schedule } from '../schedule';
import { hopLength } from '../track/track';
import type { Part } from './format';
import { groupByOwner } from './pools';

type PatternColumns = Part<
  | 'patternCalls'
  | `call${string}`
  | 'stationCalls'
  | 'stationCall'
  | 'stationTraffic'
>;

/** The patterns' calls, and their index by station. */
export async function packPatterns(
  { stations, patterns, track }: Schedule,
  runsOfPattern: ArrayLike<number>,
  pacer: Pacer
): Promise<PatternColumns> {
  const patternCalls = [0];
  const callPattern: number[] = [];
  const callStation: number[] = [];
  const callFlags: number[] = [];
  const callHop: number[] = [];
  const callMetres: number[] = [];
  const stationTraffic = new Float64Array(stations.length);
  for (let p = 0; p < patterns.length; p++) {
    const { stations: calls, flags, hops } = patterns[p]!;
    let metres = 0;
    for (let i = 0; i < calls.length; i++) {
      if (i > 0) metres += hopLength(track, hops[i - 1]!);
      callPattern.push(p);
      callStation.push(calls[i]!);
      callFlags.push(flags[i]!);
      callHop.push(hops[i] ?? 0);
      callMetres.push(metres);
      if ((flags[i]! & PASSING_POINT) !== PASSING_POINT) {
        stationTraffic[calls[i]!]! += runsOfPattern[p]!;
      }
    }
    patternCalls.push(callStation.length);
    if (pacer.isDue()) await pacer.rest();
  }
  const byStation = groupByOwner(callStation, stations.length);
  return {
    patternCalls,
    callPattern,
    callStation,
    callFlags,
    callHop,
    callMetres,
    stationTraffic,
    stationCalls: byStation.range,
    stationCall: byStation.items,
  };
}
