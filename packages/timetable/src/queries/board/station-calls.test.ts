import { importFixture } from '../../../../../test/feed-builder';
import { epochOf } from '../../../../../test/live-builder';
import { boardAt, planned } from '../../../../../test/queries';
import { zoneLabel } from '../../time/zone-label';
import { coverageAt } from '../coverage';
import { gatherRows } from './station-calls';

const on = (date) => ({ daily: { add: [date] } });
const open = async (spec) => planned(await importFixture(spec));

describe('clock changes', () => {
  it('counts from noon minus 12 hours on the day that clocks go forward', async () => {
    const feed = await open({
      services: on('2026-03-08'),
      trips: [{ calls: 'A 00:30, B 01:00' }, { calls: 'A 08:00, B 09:00' }],
    });
    expect(boardAt(feed, 'A', '2026-03-07T23:00-05:00')).toMatchObject([
      { local: '2026-03-07T23:30', serviceDate: '2026-03-08' },
      { local: '2026-03-08T08:00', time: 1772971200 },
    ]);
  });

  it('orders the two 01:30s by the instant', async () => {
    const feed = await open({
      services: on('2026-11-01'),
      trips: [
        { number: '1', calls: 'A 01:30, B 03:00' },
        { number: '2', calls: 'A 00:30, B 03:00' },
      ],
    });
    expect(boardAt(feed, 'A', '2026-11-01T00:00-04:00')).toMatchObject([
      { number: '2', local: '2026-11-01T01:30' },
      { number: '1', local: '2026-11-01T01:30' },
    ]);
  });
});

it('reads in the agency’s zone and shows in the station’s', async () => {
  const feed = await open({
    stops: { P: { tz: 'America/Los_Angeles' }, P1: { parent: 'P' } },
    trips: [{ calls: 'P1 09:10, B 10:00' }],
  });
  const [row] = boardAt(feed, 'P', '2026-07-01T00:00-07:00');
  expect(row.local).toBe('2026-07-01T06:10');
});

it('puts hour 80 on the board three days after its service date', async () => {
  const feed = await open({
    services: on('2026-01-20'),
    stops: { LAX: { tz: 'America/Los_Angeles' } },
    trips: [{ calls: 'CHI 15:10, LAX 80:35' }],
  });
  expect(
    boardAt(feed, 'LAX', '2026-01-23T00:00-08:00', { kind: 'arrivals' })
  ).toMatchObject([{ local: '2026-01-23T05:35', serviceDate: '2026-01-20' }]);
});

it('lists a call from the start of the window, and not at its end', async () => {
  const feed = await open({ trips: [{ calls: 'A 10:00, B 11:00' }] });
  expect(boardAt(feed, 'A', '2026-06-01T10:00-04:00')).toMatchObject([
    { serviceDate: '2026-06-01' },
  ]);
});

it('follows the boarding rules', async () => {
  const feed = await open({
    trips: [{ calls: 'A 10:00, B 10:10 noPickup, P 10:15 pass, C 10:20' }],
  });
  const listing = (kind) =>
    [...'ABPC'].filter(
      (id) => boardAt(feed, id, '2026-06-01T00:00Z', { kind }).length > 0
    );
  expect(listing('departures')).toEqual(['A']);
  expect(listing('arrivals')).toEqual(['B', 'C']);
  expect(feed.timetable.servedStations().map(({ id }) => id)).not.toContain(
    'P'
  );
});

it('gives coupled sections one row until they part', async () => {
  const feed = await open({
    trips: [
      { number: '27', calls: 'A 10:00, B 11:00, C 12:00-12:30, E 14:00' },
      { number: '7', calls: 'A 10:00, B 11:00, C 12:00-12:30, D 14:00' },
      { number: '9', calls: 'A 10:00, B 11:00, E 12:00' },
    ],
  });
  const rows = (id, kind) =>
    gatherRows(
      feed,
      boardAt(feed, id, '2026-06-01T04:00Z', { kind }),
      kind
    ).map((row) => row.map(({ number }) => number).join('/'));
  expect(rows('A', 'departures')).toEqual(['7/27', '9']);
  expect(rows('C', 'arrivals')).toEqual(['7/27']);
  expect(rows('C', 'departures')).toEqual(['7', '27']);
});

it('takes the timetable’s span from its calendars', async () => {
  const timetable = await importFixture({
    services: { daily: { from: '2026-06-01', to: '2026-06-03' } },
    trips: [{ calls: 'A 10:00, B 11:00' }],
  });
  expect(
    ['05-31T23:59', '06-01T00:00', '06-03T23:59', '06-04T00:00'].map((time) =>
      coverageAt(timetable, epochOf(`2026-${time}-04:00`))
    )
  ).toEqual(['notStarted', 'current', 'current', 'ended']);
});

it.each([
  ['America/New_York', 'ET'],
  ['America/Indiana/Indianapolis', 'ET'],
  ['America/Chicago', 'CT'],
  ['America/Denver', 'MT'],
  ['America/Phoenix', 'MST'],
  ['America/Los_Angeles', 'PT'],
  ['America/Vancouver', 'PT'],
  ['Europe/Brussels', 'CET'],
  ['Europe/Helsinki', 'EET'],
  ['Australia/Brisbane', 'AEST'],
  ['Asia/Kolkata', 'UTC+5:30'],
])('labels %s as %s all year', async (zone, label) => {
  const feed = await importFixture({
    zone,
    trips: [{ calls: 'A 10:00, B 11:00' }],
  });
  for (const at of ['2026-01-15T12:00Z', '2026-07-15T12:00Z']) {
    expect(zoneLabel(feed.findStation('A'), epochOf(at))).toBe(label);
  }
});
