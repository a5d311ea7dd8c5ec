import { FeedError } from '../../common/feed-failure';
import { detach } from '../../common/pools';
import type { FeedTables } from '../files/feed-tables';
import { SAMPLE_FEED_ID } from '../import-request';
import { MIRROR_FORMAT, UNESCAPED_MIRROR_FORMAT } from '../mirror-format';
import { isGarbled } from '../row-faults';
import { oneLine } from './values';

export interface About {
  readonly isSample: boolean;
  /** Written by the `mirror` command, so already named and corrected. */
  readonly isMirror: boolean;
  readonly attributions: readonly string[];
}

export async function readAbout(tables: FeedTables): Promise<About> {
  let isSample = false;
  let format = '';
  await tables.each('feed_info.txt', [], (field) => {
    isSample ||= field('feed_id') === SAMPLE_FEED_ID;
    format ||= field('mirror_format');
  });
  if (format === MIRROR_FORMAT) tables.unescapeCells();
  else if (format && format !== UNESCAPED_MIRROR_FORMAT) {
    throw new FeedError(
      'badTable',
      `the mirror has format ${format}, and this version reads up to ${MIRROR_FORMAT}`
    );
  }
  const attributions: string[] = [];
  await tables.each('attributions.txt', [], (field) => {
    const name = oneLine(field('organization_name'));
    if (isGarbled(name)) {
      tables.reading.skip('attributions.txt: text that is not UTF-8');
    }
    if (name) attributions.push(detach(name));
  });
  return { isSample, isMirror: format !== '', attributions };
}
