import { MICRODEGREES } from '../../track/track';
import { detach } from '../collections';
import { cell } from '../files/csv';
import type { FeedTables } from '../files/feed-tables';
import { LIMITS } from '../limits';
import { sortPaced } from '../paced';
import { parseCount } from './values';

const COLUMNS = [
  'shape_id',
  'shape_pt_lat',
  'shape_pt_lon',
  'shape_pt_sequence',
];

/** A shape's points as they are read: sequence, latitude, longitude. */
class Points {
  values = new Int32Array(3 * 64);
  length = 0;
  isInOrder = true;

  add(sequence: number, lat: number, lon: number): void {
    const at = this.length;
    if (at === this.values.length) {
      const larger = new Int32Array(at * 2);
      larger.set(this.values);
      this.values = larger;
    }
    const { values } = this;
    if (at > 0 && values[at - 3]! >= sequence) this.isInOrder = false;
    values[at] = sequence;
    values[at + 1] = lat;
    values[at + 2] = lon;
    this.length = at + 3;
  }
}

async function coordsOf(
  { values, length, isInOrder }: Points,
  tables: FeedTables
): Promise<Int32Array> {
  const order = isInOrder
    ? null
    : await sortPaced(
        Array.from({ length: length / 3 }, (_, i) => i * 3),
        tables.reading.pacer,
        (a, b) =>
          values[a]! - values[b]! ||
          values[a + 1]! - values[b + 1]! ||
          values[a + 2]! - values[b + 2]!
      );
  const coords = new Int32Array((length / 3) * 2);
  for (let point = 0; point * 3 < length; point++) {
    const at = order ? order[point]! : point * 3;
    coords[point * 2] = values[at + 1]!;
    coords[point * 2 + 1] = values[at + 2]!;
  }
  return coords;
}

/** The wanted shapes' latitude and longitude pairs, in microdegrees. */
export async function readShapes(
  tables: FeedTables,
  wanted: ReadonlySet<string>
): Promise<Map<string, Int32Array>> {
  const { skip, pacer } = tables.reading;
  const shapes = new Map<string, Int32Array>();
  if (wanted.size === 0) return shapes;
  if (tables.sizeOf('shapes.txt') > LIMITS.shapesBytes) {
    skip('shapes.txt: too large to read');
    return shapes;
  }

  const read = new Map<string, Points>();
  await tables.scan('shapes.txt', COLUMNS, (columnOf) => {
    const idColumn = columnOf('shape_id');
    const latColumn = columnOf('shape_pt_lat');
    const lonColumn = columnOf('shape_pt_lon');
    const sequenceColumn = columnOf('shape_pt_sequence');
    let lastId: string | undefined;
    let points: Points | undefined;
    return (cells) => {
      if (cells[idColumn] !== lastId) {
        lastId = cells[idColumn];
        const id = cell(cells, idColumn);
        points = read.get(id);
        if (!points && wanted.has(id)) {
          read.set(detach(id), (points = new Points()));
        }
      }
      if (!points) return;
      const lat = parseFloat(cells[latColumn]!);
      const lon = parseFloat(cells[lonColumn]!);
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
      } else skip('shapes.txt: bad point');
    };
  });

  for (const [id, points] of read) {
    if (points.length >= 6) shapes.set(id, await coordsOf(points, tables));
    read.delete(id);
    if (pacer.isDue()) await pacer.rest();
  }
  return shapes;
}
