import { buildBoard, DAY, formatDay } from '@train-timetable-map/timetable';

import { epochOf } from '../../../../test/live-builder';
import {
  english,
  june1,
  snapshotOf,
  stayingAboard,
  updateFor,
} from '../../../../test/run-fixtures';
import { boardLines } from './board-lines';
import { formatRow } from './format-row';

function open(snapshot, id: string, at: number, options: any = {}) {
  const { kind = 'departures', before = 0, after = 2, now = at } = options;
  const station = snapshot.timetable.findStation(id);
  const query = { station, kind, at, before, after };
  const board = buildBoard(snapshot, query);
  const format = (row) => formatRow(english, row, kind, now);
  return {
    ...board,
    rows: board.upcoming.map(format),
    lines: boardLines(snapshot.timetable, board, query, now).map((line) => {
      if (line.type === 'row') return format(line.row).time.clock;
      if (line.type === 'day') return formatDay(line.day);
      return line.type === 'gap' ? line.gap : line.type;
    }),
  };
}

describe('a row', () => {
  test('says when, what, where to, how soon, the platform and the way', async () => {
    const snapshot = await snapshotOf({
      trips: [{ number: '48', calls: 'A 10:12 @4, B 10:30, C 11:00' }],
    });
    expect(open(snapshot, 'A', june1('10:00')).rows[0]).toMatchObject({
      time: { clock: '10:12', status: null },
      countdown: 'in 12 min',
      place: 'C',
      name: 'Coast 48',
      via: 'via B',
      spoken: '10:12, Coast 48 to C, in 12 minutes, Platform 4, via B',
    });
    expect(
      open(snapshot, 'C', june1('09:00'), { kind: 'arrivals' }).rows[0]
    ).toMatchObject({
      place: 'From A',
      countdown: null,
      spoken: '11:00, Coast 48 from A, via B',
    });
  });

  test('names the busiest stops along the way at which one can get off', async () => {
    const snapshot = await snapshotOf({
      trips: [
        {
          calls:
            'A 10:00, X 10:05 noDropOff, B 10:10, C 10:20, D 10:30, E 10:40, F 10:50, G 11:00, Z 11:10',
        },
        { calls: 'X 11:30, C 12:00, D 12:10, G 12:40' },
      ],
    });
    expect(open(snapshot, 'A', june1('10:00')).rows[0].via).toBe('via C, D, G');
  });

  test('prefers a stop at which the train stands long to a busier one', async () => {
    const snapshot = await snapshotOf({
      trips: [
        { calls: 'A 10:00, B 10:10, C 10:20-10:30, D 10:40, E 10:50, Z 11:00' },
        { calls: 'B 12:00, Z 13:00' },
      ],
    });
    expect(open(snapshot, 'A', june1('10:00')).rows[0].via).toBe('via C, D, E');
  });

  test('holds coupled sections, with both ends and only their shared stops', async () => {
    const snapshot = await snapshotOf({
      trips: [
        { number: '27', calls: 'A 10:00, B 11:00, C 12:00, Y 12:30, P 13:00' },
        { number: '7', calls: 'A 10:00, B 11:00, C 12:00, X 12:40, S 14:00' },
      ],
    });
    const { rows, upcoming } = open(snapshot, 'A', june1('09:00'));
    expect(rows[0]).toMatchObject({
      name: 'Coast 7/27',
      place: 'S and P',
      via: 'via B, C',
      sections: [{ text: '7 to S' }, { spoken: 'Coast 27 to P' }],
    });
    expect(upcoming[0].sections.map(({ name }) => name.trainId)).toEqual([
      '7',
      '27',
    ]);
    expect(open(snapshot, 'C', june1('11:00')).rows).toMatchObject([
      { name: 'Coast 7' },
      { name: 'Coast 27' },
    ]);
  });

  test('offers no choice of sections that end at one station', async () => {
    const snapshot = await snapshotOf({
      trips: [
        { number: '1', calls: 'X 08:00, A 10:00, B 11:00, C 12:00, D 13:00' },
        { number: '421', calls: 'Y 07:00, A 10:00, B 11:00, C 12:00, D 13:00' },
      ],
    });
    expect(open(snapshot, 'A', june1('09:00')).rows[0]).toMatchObject({
      name: 'Coast 1/421',
      place: 'D',
      sections: [],
    });
  });

  test('gives the real ends of a train that the feed cuts into legs', async () => {
    const snapshot = await snapshotOf({
      trips: [
        { number: '9', calls: 'A 10:00, B 10:30, C 11:00' },
        { number: '9', calls: 'C 11:05, D 11:30, E 12:00' },
      ],
      tables: stayingAboard(['t1', 't2']),
    });
    const first = (id, kind) =>
      open(snapshot, id, june1('09:00'), { kind }).rows[0];
    expect(first('A', 'departures')).toMatchObject({
      place: 'E',
      via: 'via B, C, D',
    });
    expect(first('C', 'departures')).toMatchObject({
      place: 'E',
      via: 'via D',
    });
    expect(first('C', 'arrivals')).toMatchObject({
      place: 'From A',
      via: 'via B',
    });
    expect(first('E', 'arrivals').place).toBe('From A');
  });

  test('names the origin of a train whose legs meet at a border point', async () => {
    const snapshot = await snapshotOf({
      trips: [
        { number: '9', calls: 'A 10:00, B 10:30, X 10:40 pass' },
        { number: '9', calls: 'X 10:40 pass, C 11:00' },
        { number: '9', calls: 'C 11:05, D 11:30' },
      ],
      tables: stayingAboard(['t1', 't2'], ['t2', 't3']),
    });
    expect(
      open(snapshot, 'C', june1('09:00'), { kind: 'arrivals' }).rows[0]
    ).toMatchObject({ place: 'From A', via: 'via B' });
  });

  test('tells apart the two passes of a repeated hour', async () => {
    const snapshot = await snapshotOf({
      trips: [{ calls: 'A 00:30, B 03:00' }, { calls: 'A 01:30, B 04:00' }],
    });
    const { rows } = open(snapshot, 'A', epochOf('2026-11-01T05:00Z'));
    expect(rows.map(({ time }) => time.spoken)).toEqual([
      '01:30, Before the clock change',
      '01:30, After the clock change',
    ]);
  });

  test('marks a time that the feed left blank', async () => {
    const snapshot = await snapshotOf({
      trips: [{ calls: 'A 10:00, B -, C 10:30' }],
      stops: { C: { km: 30 } },
    });
    expect(open(snapshot, 'B', june1('08:00')).rows[0].time).toMatchObject({
      clock: '~10:10',
      spoken: 'about 10:10',
    });
  });
});

describe('with live data', () => {
  const trips = ['09:20', '09:26', '09:30', '09:40', '09:50', '09:55'].map(
    (time, i) => ({ calls: `A ${time}, B 10:1${i}, C 10:3${i}` })
  );

  test('rows come as expected, and no update is not "on time"', async () => {
    const snapshot = await snapshotOf({ trips }, [
      updateFor('t1', { A: 420 }),
      updateFor('t3', { A: 0 }),
      updateFor('t4', 'CANCELED'),
      updateFor('t5', { A: 'SKIPPED' }),
      updateFor('t6', { A: 0, C: 'SKIPPED' }),
    ]);
    const { rows } = open(snapshot, 'A', june1('09:25'), { after: 6 });
    expect(
      rows.map(({ time, countdown, place }) => [
        time.clock,
        time.planned,
        time.status?.text,
        countdown,
        place,
      ])
    ).toEqual([
      ['09:26', null, undefined, 'in 1 min', 'C'],
      ['09:27', '09:20', '+7 min', 'in 2 min', 'C'],
      ['09:30', null, 'On time', 'in 5 min', 'C'],
      ['09:40', null, 'Cancelled', null, 'C'],
      ['09:50', null, 'Does not stop', null, 'C'],
      ['09:55', null, 'On time', 'in 30 min', 'B'],
    ]);
    expect(rows[1].spoken).toBe(
      '09:27 instead of 09:20, 7 minutes late, Coast 101 to C, in 2 minutes, via B'
    );
  });
});

describe('the list', () => {
  const weekly = {
    trips: [{ calls: 'A 10:00, B 11:00', service: 'weekly' }],
    services: {
      weekly: { from: '2026-06-01', to: '2026-06-25', weekdays: '1001000' },
    },
  };

  test('reaches the next train days ahead, and the last days back', async () => {
    const snapshot = await snapshotOf(weekly);
    expect(open(snapshot, 'A', june1('10:01')).lines).toEqual(
      '2026-06-01 quiet 2026-06-04 10:00 2026-06-08 10:00'.split(' ')
    );
    const board = open(snapshot, 'A', june1('10:01') + DAY, {
      before: 2,
      after: 1,
    });
    expect(board.lines).toEqual(
      '2026-06-01 10:00 2026-06-02 quiet 2026-06-04 10:00'.split(' ')
    );
    expect(board).toMatchObject({ hasEarlier: false, hasLater: true });
  });

  test('divides days on the clock of the station', async () => {
    const snapshot = await snapshotOf({
      trips: [{ calls: 'A 10:00, L 26:30, M 28:00' }],
      stops: { L: { tz: 'America/Los_Angeles' } },
    });
    expect(open(snapshot, 'L', june1('12:00'), { after: 1 }).lines).toEqual([
      '2026-06-01',
      '23:30',
    ]);
  });

  test('warns where long runs from outside the calendar would be', async () => {
    const snapshot = await snapshotOf({
      services: { june: { from: '2026-06-01', to: '2026-06-30' } },
      trips: [
        { calls: 'A 08:00, B 12:00', service: 'june' },
        { calls: 'A 20:00, B 34:00', service: 'june' },
      ],
    });
    const first = june1('09:00');
    const [last, next] = [first + 29 * DAY, first + 30 * DAY];
    const linesAt = (at) =>
      open(snapshot, 'B', at, { kind: 'arrivals', after: 3 }).lines.join(' ');
    expect(linesAt(first)).toBe(
      'incomplete 2026-06-01 12:00 2026-06-02 10:00 12:00'
    );
    expect(linesAt(first + DAY)).not.toContain('incomplete');
    expect(linesAt(last)).toBe(
      '2026-06-30 10:00 12:00 incomplete 2026-07-01 10:00'
    );
    expect(linesAt(next)).toBe('incomplete 2026-07-01 10:00');
  });

  test('has a different reason for each kind of gap', async () => {
    const snapshot = await snapshotOf(weekly);
    const [now, july] = [june1('09:00'), june1('09:00') + 40 * DAY];
    expect(open(snapshot, 'B', now).lines).toEqual(['noTrains']);
    expect(open(snapshot, 'A', july, { now }).lines).toEqual(['beyond']);
    expect(open(snapshot, 'A', july).lines).toEqual(['ended']);
    expect(open(snapshot, 'A', now - 9 * DAY, { after: 1 }).lines).toEqual([
      'before',
      '2026-06-01',
      '10:00',
    ]);
  });
});
