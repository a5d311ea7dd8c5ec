import {
  type BoardKind,
  legsOf,
  nameOfRun,
  type RunName,
  type Snapshot,
  type Station,
  type StationCall,
  type Train,
  trainOf,
  wayBeyond,
} from '@/features/timetable/domain';
import type { Call } from '@/features/train-look/domain';

const VIA_COUNT = 3;

/** One run in a row; a train that splits or joins has several. */
export interface Section {
  readonly name: RunName;
  readonly train: Train;
  /** Its destination, or on the arrivals board its origin. */
  readonly end: Station;
}

export interface BoardRow extends Call {
  readonly key: string;
  readonly platform: string | null;
  readonly sections: readonly Section[];
  /** A few stops that all sections make on the way, in travelling order. */
  readonly via: readonly Station[];
}

/** The busiest station of each third, so that they span the whole way. */
function pickVia(stations: readonly Station[]): Station[] {
  const parts = Math.min(VIA_COUNT, stations.length);
  const picked: Station[] = [];
  for (let i = 0; i < stations.length; i++) {
    const part = Math.floor((i * parts) / stations.length);
    const station = stations[i]!;
    if (station.traffic > (picked[part]?.traffic ?? -1)) picked[part] = station;
  }
  return picked;
}

/** The row for calls that `gatherRows` put together. */
export function boardRow(
  snapshot: Snapshot,
  station: Station,
  kind: BoardKind,
  calls: readonly StationCall[]
): BoardRow {
  const { timetable } = snapshot;
  const sections: Section[] = [];
  let shared: Station[] | undefined;
  for (const call of calls) {
    const legs = legsOf(timetable, call.run);
    const { end = station, between } = wayBeyond(snapshot, legs, call, kind);
    sections.push({
      name: nameOfRun(timetable, legs[0]!),
      train: trainOf(timetable, call.run.trip),
      end,
    });
    const before = shared;
    shared = before ? between.filter((stop) => before.includes(stop)) : between;
  }
  const { run, call, time, delaySec, estimated, withdrawn } = calls[0]!;
  const via = pickVia(shared!);
  return {
    key: `${run.trip}:${run.day}:${call}`,
    station,
    time,
    delaySec,
    estimated,
    withdrawn,
    platform: calls.find(({ platform }) => platform)?.platform ?? null,
    sections,
    via: kind === 'departures' ? via : via.reverse(),
  };
}
