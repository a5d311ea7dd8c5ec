import { addTo } from '../../common/collections';
import { sortPaced } from '../../common/paced';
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
import { type StoredLine, storedLine } from './stored-line';
import { SAME_RAILWAY, StrandMerger } from './strands';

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

/** The mean length of its segments. */
const coarseness = (hop: StoredHop): number =>
  hop.length / (hop.metres.length - 1);

const byLength = (a: StoredHop, b: StoredHop): number =>
  a.length - b.length || a.index - b.index;

const isExact = (hop: StoredHop): boolean =>
  hop.stretches.every(({ isInvented }) => !isInvented);

/** Whether a chain of drawn hops runs along the whole of this one. */
function isCovered(hop: StoredHop, exits: Map<TrackStation, Exit[]>): boolean {
  const { length } = hop;
  const margin = SAME_RAILWAY * 2 + length * LENGTH_MARGIN;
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
      const along = follow(exit.coords, hop.coords, SAME_RAILWAY, at.segment);
      if (along.points * 2 < exit.coords.length) continue;
      // A line with under half the points would cut this one's curves.
      if (along.segment - at.segment > along.points * 2) continue;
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

/** Shortest first, without those that shorter ones cover, as a local's do an express's. */
async function uncoveredHops(
  hops: readonly StoredHop[],
  pacer: Pacer
): Promise<StoredHop[]> {
  const uncovered: StoredHop[] = [];
  const exits = new Map<TrackStation, Exit[]>();
  for (const hop of await sortPaced(hops, pacer, byLength)) {
    if (pacer.isDue()) await pacer.rest();
    if (isCovered(hop, exits)) continue;
    uncovered.push(hop);
    const add = (
      from: TrackStation,
      to: TrackStation,
      coords: Coords
    ): void => {
      if (exits.get(from)?.length === MAX_EXITS) return;
      addTo(exits, from, {
        to,
        coords,
        metres: hop.length,
        isExact: isExact(hop),
      });
    };
    add(hop.from, hop.to, hop.coords);
    add(hop.to, hop.from, reversed(hop.coords));
  }
  return uncovered;
}

/**
 * The lines that show each railway once: whole hops, and pieces of those that
 * run beside another in part. Each is all invented or not at all.
 */
export async function drawnLines(
  hops: readonly StoredHop[],
  pacer: Pacer
): Promise<Set<StoredLine>> {
  const uncovered = await sortPaced(
    await uncoveredHops(hops, pacer),
    pacer,
    (a, b) =>
      a.source - b.source || coarseness(a) - coarseness(b) || a.index - b.index
  );
  const drawn = new Set<StoredLine>();
  const merger = new StrandMerger();
  for (const isInvented of [false, true]) {
    const source = HOP_SOURCES.indexOf(isInvented ? 'approximate' : 'routed');
    for (const hop of uncovered) {
      for (const stretch of hop.stretches) {
        if (stretch.isInvented !== isInvented) continue;
        if (pacer.isDue()) await pacer.rest();
        for (const coords of merger.add(stretch.coords)) {
          const isWhole =
            coords === stretch.coords && hop.stretches.length === 1;
          drawn.add(
            isWhole ? hop : storedLine([{ coords, isInvented }], source)
          );
        }
      }
    }
  }
  return drawn;
}
