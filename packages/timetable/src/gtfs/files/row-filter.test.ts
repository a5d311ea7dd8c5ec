import fc from 'fast-check';

import {
  feedTables,
  importFixture,
  packFixture,
  zipTables,
} from '../../../../../test/feed-builder';
import { cell, RowSplitter } from './csv';
import { filtered } from './row-filter';

const keeps = (id) => id !== 'bus';
const plain = (delimiter = ',') => new RowSplitter('t', delimiter, 3);
const withFilter = (column, delimiter = ',') =>
  filtered(
    plain(delimiter),
    { columnOf: () => column, delimiter, width: 3, rest: '' },
    { column: 'id', keeps }
  );

/** The rows of `text`, which comes after a bus's row. */
function rowsOf(splitter, text, delimiter = ',') {
  splitter.push(`${['bus', 'bus', 'bus'].join(delimiter)}\n`, false);
  return splitter.push(text, true).filter((row) => row.join('').trim());
}

test('drops the lines of buses, quoted or not, and no id that starts alike', () => {
  const text =
    '1,bus,a\n"2,x",bus,"b ""c"""\n3,bus2,d\n4,"bus",e\r\nbus,train,bus\n';
  expect(rowsOf(withFilter(1), text)).toEqual([
    ['3', 'bus2', 'd'],
    ['bus', 'train', 'bus'],
  ]);
});

test('keeps a line of a quoted cell that looks like the row of a bus', () => {
  expect(rowsOf(withFilter(0), 'bus,1,a\ntrain,2,"a\nbus\nb"\n')).toEqual([
    ['train', '2', 'a\nbus\nb'],
  ]);
});

test('gives the same wanted rows as splitting every line', () => {
  const cells = fc.constantFrom(
    ...['bus', '"bus"', ' bus ', ' "bus"', 'bus2', 'train', '"train"', ''],
    ...['"bus,bus;bus"', '"a ""b"""', '"a\nbus\nb"']
  );
  fc.assert(
    fc.property(
      fc.array(fc.array(cells, { minLength: 1, maxLength: 3 })),
      fc.nat(2),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n'),
      (rows, column, delimiter, end) => {
        const text = rows.map((row) => row.join(delimiter) + end).join('');
        const wanted = (splitter) =>
          rowsOf(splitter, text, delimiter).filter((row) =>
            keeps(cell(row, column))
          );
        expect(wanted(withFilter(column, delimiter))).toEqual(
          wanted(plain(delimiter))
        );
      }
    ),
    { seed: 1, numRuns: 1000 }
  );
});

describe('trains among many buses', () => {
  const trains = [
    { id: '1', number: '1', calls: 'A 10:00, B 11:00' },
    { id: '2', number: '2', calls: 'A 12:00, B 13:00' },
  ];
  const buses = (first) =>
    Array.from({ length: 500 }, (_, i) => ({
      id: String(first + i),
      route: 'Bus',
      calls: 'A 10:00, B 11:00',
    }));
  const mixed = {
    routes: { Bus: { route_type: 3 } },
    trips: [...buses(1000), trains[0], ...buses(2000), trains[1]],
  };

  it('pack as they do alone', async () => {
    expect(await packFixture(mixed)).toEqual(
      await packFixture({ trips: trains })
    );
  });

  it('are still refused for an id that was saved as a number', async () => {
    const tables = feedTables(mixed);
    for (const row of tables['stop_times.txt']) {
      if (row.trip_id === '2') row.trip_id = '2.0';
    }
    await expect(importFixture(zipTables(tables))).rejects.toThrow(
      'trip_id "2.0" does not match "2"'
    );
  });
});
