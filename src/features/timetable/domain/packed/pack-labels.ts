import type { Pacer } from '@/core/pacer';

import type { CallLabels, Schedule } from '../schedule';
import type { Part } from './format';
import { addTo, sortedIndex, type TextPool } from './pools';

type LabelColumns = Part<
  'tripLabels' | `${'label' | 'stop' | 'source'}${string}`
>;

/** Platforms, and the feed's own ids by which realtime names things. */
export async function packLabels(
  { stations, patterns, trips }: Schedule,
  texts: TextPool,
  pacer: Pacer
): Promise<LabelColumns> {
  const tripLabels = new Uint32Array(trips.length);
  const labelStop: number[] = [];
  const labelSequence: number[] = [];
  const labelPlatform: number[] = [];
  const starts = new Map<CallLabels, number>();
  const sources = new Map<string, number[]>();
  const stops = new Map(stations.map(({ id }, station) => [id, [station, 0]]));
  for (let t = 0; t < trips.length; t++) {
    const { labels, pattern, sourceIds } = trips[t]!;
    for (const id of sourceIds) addTo(sources, id, t);
    if (!starts.has(labels)) {
      starts.set(labels, labelStop.length);
      const { stopIds, sequences, platforms } = labels;
      for (let i = 0; i < stopIds.length; i++) {
        const platform = texts.add(platforms[i]!);
        labelStop.push(texts.add(stopIds[i]!));
        labelSequence.push(sequences[i]!);
        labelPlatform.push(platform);
        if (!stops.has(stopIds[i]!)) {
          stops.set(stopIds[i]!, [patterns[pattern]!.stations[i]!, platform]);
        }
      }
    }
    tripLabels[t] = starts.get(labels)!;
    if (pacer.isDue()) await pacer.rest();
  }
  const bySource = sortedIndex(sources, texts);
  if (pacer.isDue()) await pacer.rest();
  const byStop = sortedIndex(stops, texts);
  return {
    tripLabels,
    labelStop,
    labelSequence,
    labelPlatform,
    sourceId: bySource.keys,
    sourceTrips: bySource.range,
    sourceTrip: bySource.items,
    stopId: byStop.keys,
    stopStation: byStop.items.filter((_, i) => i % 2 === 0),
    stopPlatform: byStop.items.filter((_, i) => i % 2 === 1),
  };
}
