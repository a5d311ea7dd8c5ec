/** The room that a market takes on the device, and how to get it back. */
import { MARKET_CODES, type MarketCode } from '@train-timetable-map/timetable';

import { LIVE_KINDS, liveNameOf } from '../download/feed-addresses';
import { PART_BYTES } from './cached-zip';
import type { FileStore } from './file-store';
import { isIndex, prefixOf } from './market-cache';
import { messageFileOf } from './realtime-store';

/** Without the logs of live calls, since the publisher's quota must still hold. */
function filesOf(code: MarketCode, names: readonly string[]): string[] {
  const messages = LIVE_KINDS.map((kind) =>
    messageFileOf(liveNameOf(code, kind))
  );
  return names.filter(
    (name) => name.startsWith(prefixOf(code)) || messages.includes(name)
  );
}

export type StoredBytes = Partial<Record<MarketCode, number>>;

/** Of the markets that have any file, an unfinished download included. */
export async function measureMarkets(files: FileStore): Promise<StoredBytes> {
  const names = await files.list();
  // A browser reads a file to measure it, and all but a zip's last part are full.
  const fullParts = new Set(
    names.flatMap((name) => {
      const [, stem, part] = /^(.*\.zip)\.(\d+)$/.exec(name) ?? [];
      return stem ? `${stem}.${Number(part) - 1}` : [];
    })
  );
  const stored: StoredBytes = {};
  for (const code of MARKET_CODES) {
    for (const name of filesOf(code, names)) {
      const size = fullParts.has(name) ? PART_BYTES : await files.sizeOf(name);
      stored[code] = (stored[code] ?? 0) + size;
    }
  }
  return stored;
}

/** The indexes go first, so that a kill leaves none that names a missing file. */
export async function removeMarket(
  files: FileStore,
  code: MarketCode
): Promise<void> {
  const names = filesOf(code, await files.list());
  for (const name of new Set([...names.filter(isIndex), ...names]))
    await files.remove(name);
}
