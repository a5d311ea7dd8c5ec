import { FeedRefusal } from '../feed-failure';
import type { MarketCode } from '../markets/market';
import { type KeptZip, openKeptZip } from './kept-zip';
import { createSlicePacer } from './slice-pacer';
import type { Job, SupplyDeps } from './supply-deps';

/** Imports the zips in short slices, and throws the import's failure. */
export async function packZips(
  { files, loadRail, yieldThread }: SupplyDeps,
  market: MarketCode,
  zips: readonly KeptZip[],
  { signal, onProgress }: Job
): Promise<Uint8Array> {
  onProgress('reading', 0);
  // Loaded only now, which keeps the parsers and zone data out of start-up.
  const { importTimetable } = await import('../import').catch(() => {
    throw new FeedRefusal('unreachable', 'The importer could not be loaded');
  });
  const packed = await importTimetable({
    files: zips.map((zip) => ({ id: zip.id, bytes: openKeptZip(files, zip) })),
    market,
    loadRail,
    pacer: createSlicePacer(yieldThread, signal),
    onProgress,
  });
  if (packed.isOk()) return packed.value;
  throw new FeedRefusal(packed.error.code, packed.error.detail);
}
