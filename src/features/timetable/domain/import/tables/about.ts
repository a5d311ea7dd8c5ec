import { detach } from '../collections';
import type { FeedTables } from '../files/feed-tables';
import { oneLine } from './values';

export interface About {
  readonly feedId: string;
  readonly attributions: readonly string[];
}

export async function readAbout(tables: FeedTables): Promise<About> {
  let feedId = '';
  await tables.each('feed_info.txt', [], (field) => {
    feedId ||= field('feed_id');
  });
  const attributions: string[] = [];
  await tables.each('attributions.txt', [], (field) => {
    const name = oneLine(field('organization_name'));
    if (name) attributions.push(detach(name));
  });
  return { feedId, attributions };
}
