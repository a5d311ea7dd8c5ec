import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { isPassingPoint, type Schedule } from '../schedule/schedule';
import { hopLength } from '../track/track';
import type { Part } from './format';
import { groupByOwner } from './groups';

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
  const patternCalls = new Uint32Array(patterns.length + 1);
  await eachPaced(patterns, pacer, (pattern, p) => {
    patternCalls[p + 1] = patternCalls[p]! + pattern.stations.length;
  });
  const count = patternCalls[patterns.length]!;
  const callPattern = new Uint32Array(count);
  const callStation = new Uint32Array(count);
  const callFlags = new Uint8Array(count);
  const callHop = new Uint32Array(count);
  const callMetres = new Float64Array(count);
  const stationTraffic = new Float64Array(stations.length);
  await eachPaced(patterns, pacer, ({ stations: calls, flags, hops }, p) => {
    for (let i = 0, at = patternCalls[p]!; i < calls.length; i++, at++) {
      callPattern[at] = p;
      callStation[at] = calls[i]!;
      callFlags[at] = flags[i]!;
      if (i < hops.length) {
        callHop[at] = hops[i]!;
        callMetres[at + 1] = callMetres[at]! + hopLength(track, hops[i]!);
      }
      if (!isPassingPoint(flags[i]!)) {
        stationTraffic[calls[i]!]! += runsOfPattern[p]!;
      }
    }
  });
  const byStation = await groupByOwner(callStation, stations.length, pacer);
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
