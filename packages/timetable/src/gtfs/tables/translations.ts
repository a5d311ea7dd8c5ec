import { addTo } from '../../common/collections';
import { detach } from '../../common/pools';
import type { Translation } from '../../profiles/profile';
import type { FeedTables } from '../files/feed-tables';
import { PassedIds } from './rewritten-ids';
import { oneLine } from './values';

const TABLE = 'translations.txt';

interface Translations {
  readonly byId: Map<string, Translation[]>;
  readonly byName: Map<string, Translation[]>;
}

/** Station names in other languages, from either form of the table. */
export async function readTranslations(
  tables: FeedTables,
  rows: ReadonlyMap<string, { readonly stop_name: string }>
): Promise<Translations> {
  const names = new Set([...rows.values()].map((row) => row.stop_name));
  const found: Translations = { byId: new Map(), byName: new Map() };
  const passed = new PassedIds(tables, [TABLE, 'record_id'], () => rows.keys());
  await tables.each(TABLE, [], (field) => {
    const oldKey = field('trans_id');
    if (!oldKey && field('field_name') !== 'stop_name') return;
    const text = detach(oneLine(field('translation')));
    const name = oneLine(oldKey || field('field_value'));
    const id = field('record_id');
    const language = (field('language') || field('lang')).toLowerCase();
    const entry = { language: detach(language), text };
    if (rows.has(id)) addTo(found.byId, detach(id), entry);
    else if (names.has(name)) addTo(found.byName, detach(name), entry);
    else return passed.add(id);
    tables.faults.countRows(TABLE, 1);
    tables.faults.checkTexts(TABLE, { translation: text });
  });
  await passed.report([['stops.txt', 'stop_id']]);
  return found;
}
