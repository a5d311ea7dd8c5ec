import { remember } from '../common/collections';
import { FeedError } from '../common/feed-failure';
import { detach } from '../common/pools';
import type { Sections } from '../common/sections';
import type { Profile } from '../profiles/profile';
import { PLAIN_PROFILE } from '../profiles/profiles';
import type { DraftShape, TrackBuilder } from '../schedule/draft';
import { type Correction, CORRECTIONS } from '../schedule/schedule';
import type { FeedTables } from './files/feed-tables';
import {
  ORIGINS_TABLE,
  readTrackFile,
  TRACK_FILE,
  TRACK_FORMAT,
} from './mirror-format';

export const MIRROR_PROFILE: Profile = {
  ...PLAIN_PROFILE,
  nameTrain: (trip, route) => ({
    number: trip('trip_short_name'),
    routeName: route.longName,
    fullName: trip('trip_long_name'),
  }),
  keepsColours: true,
};

interface Origin {
  readonly ids: string[];
  readonly corrections: readonly Correction[];
}

export interface MirrorExtras {
  /** By trip_id. */
  readonly origins: ReadonlyMap<string, Origin>;
  /** Both absent if the track cannot be read; shapes.txt then serves. */
  readonly shapes?: ReadonlyMap<string, DraftShape>;
  readonly buildTrack?: TrackBuilder;
}

type StoredTrack = Sections<typeof TRACK_FORMAT.layout>;

/** Whether every index stays within what it indexes. */
function isSound(stored: StoredTrack): boolean {
  const { hopPoints, hopSource, pointMetres, pointCoords, shapeHop } = stored;
  return (
    hopPoints.length === hopSource.length + 1 &&
    hopPoints.every(
      (first, hop) => hop === 0 || first >= hopPoints[hop - 1]! + 2
    ) &&
    hopPoints[hopSource.length] === pointMetres.length &&
    pointCoords.length === pointMetres.length * 2 &&
    stored.pointInvented.length === pointMetres.length &&
    shapeHop.every((ref) => ref >>> 1 < hopSource.length)
  );
}

function adoptTrack(stored: StoredTrack): Omit<MirrorExtras, 'origins'> {
  const { shapeHops, shapeHop, hopCounts, ...track } = stored;
  const [shape = 0, routed = 0, approximate = 0] = hopCounts;
  const shapes = new Map<string, DraftShape>();
  const coords = new Int32Array(0);
  for (let id = 0; id < shapeHops.length - 1; id++) {
    shapes.set(String(id), { key: String(id), coords });
  }
  const buildTrack: TrackBuilder = async (_stations, itineraries, used) => ({
    track,
    counts: { shape, routed, approximate },
    hops: itineraries.map((itinerary) => {
      const id = Number(used[itinerary.shape]?.key);
      const hops = shapeHop.subarray(
        shapeHops[id] ?? 0,
        shapeHops[id + 1] ?? 0
      );
      if (hops.length === itinerary.stations.length - 1)
        return Array.from(hops);
      throw new FeedError('damaged', `${TRACK_FILE} does not fit the trips`);
    }),
  });
  return { shapes, buildTrack };
}

export async function readMirrorExtras(
  tables: FeedTables
): Promise<MirrorExtras> {
  const origins = new Map<string, Origin>();
  await tables.each(ORIGINS_TABLE, ['trip_id', 'source_trip_id'], (field) => {
    remember(origins, detach(field('trip_id')), () => ({
      ids: [],
      corrections: CORRECTIONS.filter((c) => field('corrections').includes(c)),
    })).ids.push(detach(field('source_trip_id')));
  });
  const bytes = await tables.bytesOf(TRACK_FILE);
  const stored = bytes && readTrackFile(bytes);
  return { origins, ...(stored && isSound(stored) && adoptTrack(stored)) };
}
