import { importFixture } from '../../../../test/feed-builder';
import { alertOn, buildLive, translated } from '../../../../test/live-builder';
import { mirrorFixture } from '../../../../test/mirror-fixture';
import { june1, runOf, updateFor } from '../../../../test/run-fixtures';
import { alertTexts } from '../realtime/alert-texts';
import { readAlerts } from '../realtime/read-alerts';
import { readLiveData } from '../realtime/read-live-data';
import { alertsForStation, alertsForTrain } from './alerts';

const MADE_AT = '2026-06-01T14:00Z';
const FEED = {
  trips: [
    { number: '1', calls: 'A 10:00, B 10:20' },
    { number: '2', calls: 'B 11:00, C 11:30', route: 'Hill' },
  ],
};
const read = (alerts, bounds?) =>
  readAlerts(buildLive(MADE_AT, [], alerts), 0, bounds);

describe.each([
  ['a feed', async () => FEED],
  ['its mirror', () => mirrorFixture(FEED)],
])('in %s', (_, feed) => {
  let timetable;
  beforeAll(async () => {
    timetable = await importFixture(await feed());
  });

  function shownOn(alerts, date?) {
    const snapshot = { timetable, live: null, alerts };
    return [
      ...[...'12'].filter(
        (id) => alertsForTrain(snapshot, runOf(snapshot, id, date)).length
      ),
      ...[...'ABC'].filter(
        (id) =>
          alertsForStation(snapshot, timetable.findStation(id), june1('10:00'))
            .length
      ),
    ].join('');
  }

  it.each([
    [{ stopId: 'B' }, 'B'],
    [{ trip: { tripId: 't1' } }, '1'],
    [{ trip: { tripId: 't1' }, stopId: 'B' }, '1B'],
    [{ trip: { tripId: 't1', startDate: '20260602' }, stopId: 'B' }, ''],
    [{ routeId: 'Hill' }, '2'],
    [{ routeId: 'Hill', stopId: 'B' }, '2B'],
    [{ routeId: 'bus', stopId: 'B' }, ''],
    [{ agencyId: 'rail' }, '12ABC'],
    [{ agencyId: 'buses' }, ''],
    [{ routeType: 2 }, '12ABC'],
    [{ agencyId: 'rail', routeType: 3 }, ''],
    [{ stopId: 'nowhere' }, ''],
    [{}, ''],
  ])('an alert for %j shows on "%s"', (entity, expected) => {
    expect(shownOn(read([alertOn([entity], 'Works')]))).toBe(expected);
  });

  it('an alert shows only when and where it applies', () => {
    const during = (period?) => [
      alertOn([{ agencyId: 'rail' }], 'Works', {
        activePeriod: period && [period],
      }),
    ];
    expect(shownOn(read(during({ end: june1('10:30') })))).toBe('1ABC');
    expect(shownOn(read(during({ start: june1('20:00') })))).toBe('');
    expect(shownOn(read(during()), '2026-07-01')).toBe('ABC');
    expect(shownOn(read(during(), [150, -30, 155, -25]))).toBe('');
  });
});

it.each([
  ['fr', { nl: 'Werken', 'fr-BE': 'Travaux', en: 'Works' }, 'Travaux'],
  ['nb', { en: 'Works', no: 'Arbeid' }, 'Arbeid'],
  ['pl', { nl: 'Werken', 'en-US': 'Works' }, 'Works'],
  ['pl', { pl: '', nl: 'Werken', fr: 'Travaux' }, 'Werken'],
])('words an alert for %s from %j', (language, texts, header) => {
  expect(
    alertTexts(read([{ headerText: translated(texts) }]), language)
  ).toEqual([{ header, description: '', url: null }]);
});

it.each([
  [
    '<p>Trains <b>late</b></p><p>Caf&eacute;&nbsp;shut</p>',
    'Trains late\nCafé shut',
  ],
  ['One.&lt;br /&gt;&lt;br /&gt; Two.', 'One.\nTwo.'],
  ['<script>run()</script>Waits < 5 min, > 2', 'Waits < 5 min, > 2'],
  ['A\u202eB\u001bC', 'ABC'],
])('makes plain text of %j', (text, header) => {
  const alert = alertOn([], text, {
    url: translated({ en: 'javascript:run()' }),
  });
  expect(alertTexts(read([alert, alert]), 'en')).toEqual([
    { header, description: '', url: null },
  ]);
});

it('loses nothing else to a malformed alert', async () => {
  const sound = buildLive(
    MADE_AT,
    [updateFor('t1', { A: 60 })],
    [alertOn([], 'Works')]
  );
  // An entity whose alert has a header_text of 9 bytes, and ends after one.
  const malformed = [0x12, 5, 0x2a, 3, 0x52, 9, 0xff];
  const live = readLiveData(
    await importFixture(FEED),
    Uint8Array.of(...sound, ...malformed),
    0
  ).value;
  expect([live.mostDelay, live.alerts.length]).toEqual([60, 1]);
});
