import { detach } from '../../common/pools';
import type { Coords } from '../../track/geometry/polyline';
import { MICRODEGREES } from '../../track/track';
import { cell } from '../files/csv';
import type { FeedTables, RowReaderOf } from '../files/feed-tables';
import { badValue, type RowFault } from '../row-faults';
import { parseDegrees } from './degrees';
import { PassedIds } from './rewritten-ids';
import { ShapePoints } from './shape-points';
import { EXPECTED, parseCount } from './values';

const TABLE = 'shapes.txt';
const COLUMNS = [
  'shape_id',
  'shape_pt_lat',
  'shape_pt_lon',
  'shape_pt_sequence',
];

/** A larger table is thinned as it is read; ÖBB's has over 600 MB. */
const UNTHINNED_BYTES = 32 * 1024 * 1024;

/** A train can do without its shape, so only ambiguous points refuse a feed. */
function addBadPoint(tables: FeedTables, fault: RowFault): void {
  if (fault.kind === 'ambiguous') tables.faults.add(TABLE, fault);
  else tables.reading.skip(`${TABLE}: ${fault.reason}`);
}

async function scanPoints(
  tables: FeedTables,
  wanted: ReadonlySet<string>,
  { thinsEarly, reports }: { thinsEarly: boolean; reports: boolean }
): Promise<Map<string, ShapePoints>> {
  const read = new Map<string, ShapePoints>();
  if (wanted.size === 0) return read;
  const passed = new PassedIds(tables, [TABLE, 'shape_id'], () => wanted);
  let railRows = 0;
  const readerOf: RowReaderOf = (columnOf) => {
    const idColumn = columnOf('shape_id');
    const latColumn = columnOf('shape_pt_lat');
    const lonColumn = columnOf('shape_pt_lon');
    const sequenceColumn = columnOf('shape_pt_sequence');
    let lastId: string | undefined;
    let points: ShapePoints | undefined;
    return (cells) => {
      if (cells[idColumn] !== lastId) {
        lastId = cells[idColumn];
        const id = cell(cells, idColumn);
        points = read.get(id);
        if (!points && wanted.has(id)) {
          read.set(detach(id), (points = new ShapePoints(thinsEarly)));
        }
      }
      if (!points) return passed.add(lastId);
      railRows++;
      const lat = parseDegrees(cells[latColumn] ?? '');
      const lon = parseDegrees(cells[lonColumn] ?? '');
      const sequence = parseCount(cell(cells, sequenceColumn));
      if (
        sequence >= 0 &&
        lat >= -90 &&
        lat <= 90 &&
        lon >= -180 &&
        lon <= 180
      ) {
        points.add(
          sequence,
          Math.round(lat * MICRODEGREES),
          Math.round(lon * MICRODEGREES)
        );
      } else if (reports) {
        const axis = Math.abs(lat) <= 90 ? 'shape_pt_lon' : 'shape_pt_lat';
        const column = sequence < 0 ? 'shape_pt_sequence' : axis;
        const expected = sequence < 0 ? EXPECTED.count : EXPECTED.degrees;
        const value = cell(cells, columnOf(column));
        addBadPoint(tables, badValue(column, value, expected, 'bad point'));
      }
    };
  };
  await tables.scan(
    TABLE,
    COLUMNS,
    readerOf,
    passed.filter((id) => wanted.has(id))
  );
  if (reports) {
    tables.faults.countRows(TABLE, railRows);
    await passed.report([['trips.txt', 'shape_id']]);
  }
  return read;
}

/** The wanted shapes that have two points or more. */
export async function readShapes(
  tables: FeedTables,
  wanted: ReadonlySet<string>,
  thins = tables.sizeOf(TABLE) > UNTHINNED_BYTES
): Promise<Map<string, Coords>> {
  const { pacer } = tables.reading;
  const shapes = new Map<string, Coords>();
  const toReread = new Set<string>();
  const finish = async (read: Map<string, ShapePoints>): Promise<void> => {
    for (const [id, points] of read) {
      read.delete(id);
      if (points.needsRereading) toReread.add(id);
      else {
        const coords = await points.finish(thins, pacer);
        if (coords.length >= 4) shapes.set(id, coords);
      }
      if (pacer.isDue()) await pacer.rest();
    }
  };
  await finish(
    await scanPoints(tables, wanted, { thinsEarly: thins, reports: true })
  );
  await finish(
    await scanPoints(tables, toReread, { thinsEarly: false, reports: false })
  );
  return shapes;
}
