import { screen } from '@testing-library/react-native';
import { SAMPLE_FEED_ID } from '@train-timetable-map/timetable';

import { importFixture } from '../../../../test/feed-builder';
import { readyTimetableStore } from '../../../../test/ready-timetable';
import { renderScreen } from '../../../../test/render';
import { TimetableNotices } from './timetable-notices';
import { TimetableProvider } from './use-timetable';

const AT = '2026-06-10T12:00:00Z';
const NOW = Date.parse(AT) / 1000;
const CALCULATED = 'Positions calculated from timetable';

test.each([
  [{}, [CALCULATED]],
  [{ isSample: true }, ['Sample timetable', CALCULATED]],
  [
    { at: '2028-01-02T12:00:00Z' },
    ['This timetable ended on Dec 31, 2027', CALCULATED],
  ],
  [
    { at: '2025-12-30T12:00:00Z' },
    ['This timetable starts on Jan 1, 2026', CALCULATED],
  ],
  [
    { state: { isOffline: true } },
    ['Offline – timetable from Jun 10, 2026', CALCULATED],
  ],
  [
    { state: { isBehind: true } },
    ['Could not update – timetable from Jun 10, 2026', CALCULATED],
  ],
  [
    { state: { refresh: { status: 'asking', bytes: 280e6 } } },
    [
      'A newer timetable is available (at least 280 MB)',
      'Download',
      CALCULATED,
    ],
  ],
  [
    { code: 'IT', absent: ['trenord', 'italo'] },
    [
      'Trains missing: Trenord and Italo could not be loaded',
      'Retry',
      CALCULATED,
    ],
  ],
  [
    { code: 'PT', state: { unreached: ['fertagus'] } },
    ['Could not update Fertagus – showing the last timetable', CALCULATED],
  ],
  [{ code: 'FR', state: { awaitsLive: true } }, [CALCULATED]],
  [{ code: 'FR' }, [CALCULATED, 'Live data unavailable']],
  [{ code: 'FR', live: { timestamp: NOW - 119 } }, ['Live data is up to date']],
  [{ code: 'FI', live: { timestamp: NOW - 119 } }, ['Live data is up to date']],
  [
    { code: 'BE', live: { timestamp: NOW - 120 } },
    ['Live data from 2 min ago'],
  ],
  [
    { code: 'BE', live: { timestamp: NOW - 840 } },
    ['Live data from 14 min ago'],
  ],
  [
    { code: 'BE', live: { timestamp: NOW - 60 }, state: { isOffline: true } },
    ['Offline – timetable from Jun 10, 2026', 'Live data from 1 min ago'],
  ],
  [
    { code: 'FR', live: { timestamp: NOW - 300 } },
    ['Live data from 5 min ago'],
  ],
])('with %j the map says %j', async (given, texts) => {
  const { code = 'US', live = null, at = AT, state, isSample } = given;
  jest.useRealTimers();
  const timetable = await importFixture(
    {
      trips: [{ calls: 'A 10:00, B 11:00' }],
      tables: isSample && { 'feed_info.txt': [{ feed_id: SAMPLE_FEED_ID }] },
    },
    { fallback: { absent: given.absent } }
  );
  const store = readyTimetableStore({ timetable, live }, code);
  store.setState({ downloadedAt: NOW, ...state });
  await renderScreen(
    <TimetableProvider value={store}>
      <TimetableNotices positions />
    </TimetableProvider>,
    { at }
  );
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(
    texts
  );
});
