import { addTo } from '../../common/collections';
import type { Pacer } from '../../common/pacer';
import {
  type Coords,
  lastCoord,
  metresApart,
  reversed,
} from '../geometry/polyline';
import { follow } from '../geometry/proximity';
import { HOP_SOURCES } from '../track';
import type { TrackStation } from './hop-path';
import type { StoredHop } from './hop-store';

/** Lines this near each other look like one on the map. */
const SAME_LINE = 40;
/** A chain that covers a hop is as long as it, give or take this share. */
const LENGTH_MARGIN = 0.01;
/**
 * These bound the search where a feed has many stations at one position. Past
 * them a covered hop is drawn too, which only costs the map a line.
 */
const MAX_EXITS = 32;
const MAX_STATIONS = 256;

/** A drawn hop as it leaves a station. */
interface Exit {
  readonly to: TrackStation;
  readonly coords: Coords;
  readonly metres: number;
  readonly isExact: boolean;
}

const lengthOfHop = ({ metres }: StoredHop): number =>
  metres[metres.length - 1]!;

const isExact = (hop: StoredHop): boolean =>
  HOP_SOURCES[hop.source] !== 'approximate';

/** Whether a chain of drawn hops runs along the whole of this one. */
function isCovered(hop: StoredHop, exits: Map<TrackStation, Exit[]>): boolean {
  const length = lengthOfHop(hop);
  const margin = SAME_LINE * 2 + length * LENGTH_MARGIN;
  const goal = lastCoord(hop.coords);
  const seen = new Set([hop.from]);
  const pending = [{ station: hop.from, segment: 0, metres: 0 }];
  for (let at = pending.pop(); at; at = pending.pop()) {
    if (seen.size > MAX_STATIONS) break;
    for (const exit of exits.get(at.station) ?? []) {
      if (seen.has(exit.to) || (isExact(hop) && !exit.isExact)) continue;
      const metres = at.metres + exit.metres;
      if (
        metres + metresApart(lastCoord(exit.coords), goal) >
        length + margin
      ) {
        continue;
      }
      const along = follow(exit.coords, hop.coords, SAME_LINE, at.segment);
      if (along.points * 2 < exit.coords.length) continue;
      if (exit.to === hop.to) {
        if (metres >= length - margin) return true;
        continue;
      }
      seen.add(exit.to);
      pending.push({ station: exit.to, segment: along.segment, metres });
    }
  }
  return false;
}

/** Per hop: 1 unless shorter hops cover it, as a stopping train's do an express's. */
export async function drawnHops(
  hops: readonly StoredHop[],
  pacer: Pacer
): Promise<Uint8Array> {
  const drawn = new Uint8Array(hops.length);
  const exits = new Map<TrackStation, Exit[]>();
  const shortestFirst = [...hops].sort(
    (a, b) => lengthOfHop(a) - lengthOfHop(b) || a.index - b.index
  );
  for (const hop of shortestFirst) {
    if (pacer.isDue()) await pacer.rest();
    if (isCovered(hop, exits)) continue;
    drawn[hop.index] = 1;
    const add = (
      from: TrackStation,
      to: TrackStation,
      coords: Coords
    ): void => {
      if (exits.get(from)?.length === MAX_EXITS) return;
      addTo(exits, from, {
        to,
        coords,
        metres: lengthOfHop(hop),
        isExact: isExact(hop),
      });
    };
    add(hop.from, hop.to, hop.coords);
    add(hop.to, hop.from, reversed(hop.coords));
  }
  return drawn;
}
