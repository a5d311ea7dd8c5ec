/** Which stop patterns come past a place, and how far along their way. */
import { addTo } from '../../common/collections';
import {
  type LatLon,
  METRES_PER_DEGREE,
  metresBetween,
  RADIANS_PER_DEGREE,
} from '../../common/geo';
import type { Station, Timetable } from '../../format/timetable';
import { hopLength, pointOnHop, type TrackPoint } from '../../track/track';
import { nearestStations } from '../nearest-stations';
import { callsOntoHop, hopsNear, nearestTrack } from './track-near';

/** A place may lie as many metres from the track as a stop may. */
export const SPOT_REACH = 2000;
/** Track this near a spot is at it, whichever way it runs. */
const SAME_PLACE = 60;
/** Track this far beside a spot, and about parallel, is the same railway. */
const WIDEST_RAILWAY = 250;
/** The sine of the widest angle that is about parallel. */
const PARALLEL = 0.5;
/** Half a long platform: a call this near a spot is at it. */
const AT_STATION = 200;

/** One passage of a pattern. */
export interface Passage {
  /** The place in the `call` sections of the call at the spot, or before it. */
  readonly at: number;
  /** How much of the way to the next call lies before the spot; 0 at a call. */
  readonly share: number;
  readonly heading: number;
}

/** A place on the track. It holds only for the timetable it came from. */
export interface Spot extends LatLon {
  /** The nearest, whose clock it shares. */
  readonly station: Station;
  readonly isAtStation: boolean;
  readonly passages: readonly Passage[];
}

/** Where one hop or call of a pattern comes nearest to the spot. */
interface Candidate {
  readonly at: number;
  /** From the pattern's first call. */
  readonly metres: number;
  /** Metres from the spot. */
  readonly offset: number;
  readonly isAlongside: boolean;
  /** A call at the station in which the spot lies. */
  readonly isCall: boolean;
}

/** False for a line that crosses nearby, or that ends short of the spot. */
function runsAlongside(spot: TrackPoint, other: TrackPoint): boolean {
  const offset = metresBetween(spot, other);
  if (offset <= SAME_PLACE) return true;
  const heading = spot.heading * RADIANS_PER_DEGREE;
  const east = (other.lon - spot.lon) * Math.cos(spot.lat * RADIANS_PER_DEGREE);
  const ahead =
    ((other.lat - spot.lat) * Math.cos(heading) + east * Math.sin(heading)) *
    METRES_PER_DEGREE;
  const turn = Math.sin(other.heading * RADIANS_PER_DEGREE - heading);
  return Math.abs(turn) <= PARALLEL && Math.abs(ahead) <= offset * PARALLEL;
}

function candidatesByPattern(
  timetable: Timetable,
  point: TrackPoint,
  station: Station | null
): Map<number, Candidate[]> {
  const { columns } = timetable;
  const { callHop, callMetres, callPattern, stationCalls } = columns;
  const found = new Map<number, Candidate[]>();
  for (const near of hopsNear(timetable, point, WIDEST_RAILWAY)) {
    const ref = near.hop * 2;
    const rest = hopLength(columns, ref) - near.metres;
    const beside = pointOnHop(columns, ref, near.metres);
    const isAlongside = runsAlongside(point, beside);
    for (const at of callsOntoHop(timetable, near.hop)) {
      addTo(found, callPattern[at]!, {
        at,
        metres: callMetres[at]! + (callHop[at]! & 1 ? rest : near.metres),
        offset: near.offset,
        isAlongside,
        isCall: false,
      });
    }
  }
  if (!station) return found;
  const end = stationCalls[station.index + 1]!;
  for (let entry = stationCalls[station.index]!; entry < end; entry++) {
    const at = columns.stationCall[entry]!;
    addTo(found, callPattern[at]!, {
      at,
      metres: callMetres[at]!,
      offset: 0,
      isAlongside: true,
      isCall: true,
    });
  }
  return found;
}

/** Track winds, so it may be this many times as long as the straight way. */
const WINDING = 1.5;
/** Coarse lines can run past a station and back within so many metres. */
const STATION_APPROACH = 4000;

/** The best candidate of each passage: between two, a train goes away and returns. */
function onePerPassage(all: Candidate[]): Candidate[] {
  if (all.length === 1) return all;
  const isApproach = ({ metres }: Candidate): boolean =>
    all.some(
      (it) => it.isCall && Math.abs(it.metres - metres) <= STATION_APPROACH
    );
  const candidates = all
    .filter((it) => it.isCall || !isApproach(it))
    .sort((a, b) => a.metres - b.metres);
  const kept = [candidates[0]!];
  for (let i = 1; i < candidates.length; i++) {
    const next = candidates[i]!;
    const best = kept[kept.length - 1]!;
    const direct = (best.offset + next.offset) * WINDING + SAME_PLACE;
    if (next.metres - best.metres > direct || next.isCall) {
      kept.push(next);
    } else if (next.offset < best.offset) {
      kept[kept.length - 1] = next;
    }
  }
  return kept;
}

/** Faces the way that the train leaves, or at its last call, arrives. */
function passageAt({ columns }: Timetable, at: number, share = 0): Passage {
  const { callHop, callPattern } = columns;
  const isLast = callPattern[at + 1] !== callPattern[at];
  const ref = callHop[isLast ? at - 1 : at]!;
  const metres = hopLength(columns, ref) * (isLast ? 1 : share);
  return { at, share, heading: pointOnHop(columns, ref, metres).heading };
}

function passageOf(timetable: Timetable, candidate: Candidate): Passage | null {
  const { at, metres, offset, isAlongside, isCall } = candidate;
  if (isCall) return passageAt(timetable, at);
  const { callMetres } = timetable.columns;
  const behind = metres - callMetres[at]!;
  const ahead = callMetres[at + 1]! - metres;
  if (Math.min(behind, ahead) + (isAlongside ? 0 : offset) <= AT_STATION) {
    return passageAt(timetable, behind <= ahead ? at : at + 1);
  }
  return isAlongside
    ? passageAt(timetable, at, behind / (behind + ahead))
    : null;
}

/** The spot on the track nearest to a place; null if none is within reach. */
export function spotNear(timetable: Timetable, place: LatLon): Spot | null {
  const point = nearestTrack(timetable, place, SPOT_REACH);
  const [nearest] = nearestStations(timetable, place, 1);
  if (!point || !nearest) return null;
  const { station, metres } = nearest;
  const isAtStation = metres <= AT_STATION;
  const within = isAtStation ? station : null;
  const passages: Passage[] = [];
  candidatesByPattern(timetable, point, within).forEach((candidates) => {
    for (const candidate of onePerPassage(candidates)) {
      const passage = passageOf(timetable, candidate);
      const last = passages[passages.length - 1];
      if (
        passage &&
        (passage.at !== last?.at || passage.share !== last.share)
      ) {
        passages.push(passage);
      }
    }
  });
  return { lat: point.lat, lon: point.lon, station, isAtStation, passages };
}
