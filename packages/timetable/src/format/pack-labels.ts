import { compareText, eachPaced, sortPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { TextPool } from '../common/pools';
import type { CallLabels, Schedule } from '../schedule/schedule';
import type { Part } from './format';
import { KeyedItems } from './groups';

type LabelColumns = Part<
  'tripLabels' | `${'label' | 'stop' | 'source'}${string}`
>;

/** A stop_id's values in the `stop` sections. */
interface StopEntry {
  readonly id: number;
  readonly station: number;
  platform: number;
}

/** Platforms, headsigns, and the feed's own ids by which realtime names things. */
export async function packLabels(
  { stations, patterns, trips }: Schedule,
  texts: TextPool,
  pacer: Pacer
): Promise<LabelColumns> {
  const tripLabels = new Uint32Array(trips.length);
  const starts = new Map<CallLabels, number>();
  const firstTrips: number[] = [];
  const sources = new KeyedItems();
  let count = 0;
  await eachPaced(trips, pacer, ({ labels, sourceIds }, trip) => {
    for (const id of sourceIds) sources.add(id, trip);
    let start = starts.get(labels);
    if (start === undefined) {
      starts.set(labels, (start = count));
      firstTrips.push(trip);
      count += labels.stopIds.length;
    }
    tripLabels[trip] = start;
  });

  const stops = new Map<string, StopEntry>();
  await eachPaced(stations, pacer, ({ id }, station) =>
    stops.set(id, { id: texts.add(id), station, platform: 0 })
  );
  const labelStop = new Uint32Array(count);
  const labelSequence = new Uint32Array(count);
  const labelPlatform = new Uint32Array(count);
  const labelHeadsign = new Uint32Array(count);
  let headsignsEnd = 0;
  await eachPaced(firstTrips, pacer, (trip) => {
    const { labels, pattern } = trips[trip]!;
    const { stopIds, sequences, platforms, headsigns } = labels;
    const start = tripLabels[trip]!;
    labelSequence.set(sequences, start);
    if (headsigns) {
      labelHeadsign.set(
        headsigns.map((sign) => texts.add(sign)),
        start
      );
      headsignsEnd = start + headsigns.length;
    }
    for (let i = 0; i < stopIds.length; i++) {
      let stop = stops.get(stopIds[i]!);
      if (!stop) {
        const station = patterns[pattern]!.stations[i]!;
        stop = { id: texts.add(stopIds[i]!), station, platform: 0 };
        stops.set(stopIds[i]!, stop);
      }
      labelStop[start + i] = stop.id;
      labelPlatform[start + i] = platforms[i] ? texts.add(platforms[i]!) : 0;
    }
  });

  // Where two feeds use one id, the stop that trains call at keeps it.
  await eachPaced(stations, pacer, ({ stops: own }, station) => {
    for (const { id, platform } of own) {
      const stop = stops.get(id) ?? { id: texts.add(id), station, platform: 0 };
      if (stop.station === station) stop.platform ||= texts.add(platform);
      stops.set(id, stop);
    }
  });

  const byId = (await sortPaced([...stops.keys()], pacer, compareText)).map(
    (id) => stops.get(id)!
  );
  const bySource = await sources.pack(texts, pacer);
  return {
    tripLabels,
    labelStop,
    labelSequence,
    labelPlatform,
    labelHeadsign: labelHeadsign.subarray(0, headsignsEnd),
    sourceId: bySource.keys,
    sourceTrips: bySource.range,
    sourceTrip: bySource.items,
    stopId: byId.map(({ id }) => id),
    stopStation: byId.map(({ station }) => station),
    stopPlatform: byId.map(({ platform }) => platform),
  };
}
