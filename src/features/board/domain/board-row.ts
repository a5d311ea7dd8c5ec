import {
  type BoardKind,
  isSameRun,
  type RunName,
  type Snapshot,
  type Station,
  type StationCall,
  type StopTime,
  type Train,
  trainRunOf,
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

/** The stops after a departure or before an arrival, going away from it. */
function stopsBeyond(
  stops: readonly StopTime[],
  { run, call, withdrawn }: StationCall,
  kind: BoardKind
): StopTime[] {
  let at = stops.findIndex(
    (stop) => stop.call === call && isSameRun(stop.run, run)
  );
  // The last call of a leg is merged into the first of the next.
  if (at < 0) at = stops.findLastIndex((stop) => isSameRun(stop.run, run)) + 1;
  const beyond =
    kind === 'departures' ? stops.slice(at + 1) : stops.slice(0, at).reverse();
  const made = withdrawn ? beyond : beyond.filter((stop) => !stop.skipped);
  return made.length > 0 ? made : beyond;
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
  const leaves = kind === 'departures';
  const sections: Section[] = [];
  let shared: Station[] | undefined;
  for (const call of calls) {
    const { trainId, serviceDate, train, stops } = trainRunOf(
      snapshot,
      call.run
    );
    const beyond = stopsBeyond(stops, call, kind);
    const end = beyond.pop()?.station ?? station;
    sections.push({ name: { trainId, serviceDate }, train, end });
    const usable: Station[] = [];
    for (const stop of beyond) {
      const isUsable = leaves ? stop.canAlight : stop.canBoard;
      if (isUsable && (shared?.includes(stop.station) ?? true)) {
        usable.push(stop.station);
      }
    }
    shared = usable;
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
    via: leaves ? via : via.reverse(),
  };
}
