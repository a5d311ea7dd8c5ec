import { bytesSource, zipTables } from '../../../../../test/feed-builder';
import { unpaced } from '../../common/pacer';
import { follow } from '../../track/geometry/proximity';
import { FeedTables } from '../files/feed-tables';
import { portableUnpacker } from '../files/unpacker';
import { listZip } from '../files/zip-directory';
import { readShapes } from './shapes';

/** A point every 10 m along a gently winding line. */
const windingRows = (count: number) =>
  Array.from({ length: count }, (_, i) => ({
    shape_id: 's',
    shape_pt_lat: (Math.sin(i / 100) / 200).toFixed(6),
    shape_pt_lon: (i * 9e-5).toFixed(6),
    shape_pt_sequence: i,
  }));

async function read(rows: object[], thins: boolean) {
  const zip = bytesSource(zipTables({ 'shapes.txt': rows }));
  const [member] = await listZip(zip);
  const tables = new FeedTables(new Map([['shapes.txt', member]]), {
    pacer: unpaced,
    unpacker: portableUnpacker,
    skip: () => {},
    advance: () => {},
  });
  return (await readShapes(tables, new Set(['s']), thins)).get('s');
}

describe('the shapes of a large table', () => {
  test('keep few points, and stay within a metre', async () => {
    const whole = await read(windingRows(2000), false);
    const thinned = await read(windingRows(2000), true);
    expect(whole).toHaveLength(4000);
    expect(thinned.length).toBeLessThan(whole.length / 5);
    expect(follow(whole, thinned, 1.01).points).toBe(2000);
  });

  test.each([2, 256, 257, 511, 512, 2000])(
    'are the same in any order of %d rows',
    async (count) => {
      const rows = windingRows(count);
      const inOrder = await read(rows, true);
      expect(await read([...rows].reverse(), true)).toEqual(inOrder);
      expect(await read([...rows.slice(1), rows[0]], true)).toEqual(inOrder);
    }
  );
});
