import type { RailRegion } from '@train-timetable-map/timetable';

import type { KeptLines, RailStore } from './rail-store';

/** Gets each region's surveyed lines if it can, and says which lines are in use. */
export async function prepareRail(
  store: RailStore,
  regions: Iterable<RailRegion>,
  log: (line: string) => void,
  refresh = false
): Promise<Map<RailRegion, KeptLines>> {
  const found = new Map<RailRegion, KeptLines>();
  for (const region of regions) {
    const say = (text: string): void => log(`Rail lines, ${region}: ${text}`);
    await store
      .prepare(region, { onProgress: say, refresh })
      .catch(({ message }: Error) =>
        say(`could not get surveyed lines: ${message}`)
      );
    const lines = await store.find(region);
    if (lines) found.set(region, lines);
    say(
      lines
        ? `using surveyed lines from ${lines.source} (© OpenStreetMap contributors, ODbL)`
        : 'using the bundled rough lines (Natural Earth, public domain)'
    );
  }
  return found;
}
