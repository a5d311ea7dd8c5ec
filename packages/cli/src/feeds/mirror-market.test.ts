import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createHttpGet } from '@train-timetable-map/feeds';
import { DAY, formatDay, positionsAt } from '@train-timetable-map/timetable';

import { buildFeed, importFixture } from '../../../../test/feed-builder';
import { file, setUpPublisher, status } from '../../../../test/publisher';
import { planned } from '../../../../test/queries';
import {
  feedNamed,
  launchRepository,
  marketAt,
  memoryFiles,
  nameOf,
  NOW,
  quietJob,
  secondFeed,
  UNREADABLE,
} from '../../../../test/repository-fixture';
import { packLines } from '../../../timetable/src/track/rail/rail-lines';
import { version } from '../version';
import { publisherCache } from './feed-cache';
import { mirrorMarket } from './mirror-market';

const publisher = setUpPublisher();
let folder;
let now;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'mirror-market-'));
  now = NOW;
});
afterEach(() => rmSync(folder, { recursive: true }));

function mirrorNextDay(cp, name = 'One', market = marketAt(publisher.url)) {
  now += DAY;
  publisher.routes = { '/cp': cp, '/fertagus': file(secondFeed(name)) };
  return mirrorMarket(market, join(folder, 'PT.zip'), {
    feedCache: publisherCache(
      createHttpGet(),
      () => now,
      join(folder, 'cache')
    ),
    loadRail: async () => packLines([]),
    clock: () => now,
    show: () => undefined,
  });
}
const mirrored = () =>
  importFixture(readFileSync(join(folder, 'PT.zip')), { market: 'PT' });

test('mirrors the other feeds, and names the one that is missing', async () => {
  expect((await mirrorNextDay(status(404))).failedFeeds).toEqual([
    expect.stringMatching(/^feed cp: .*404 \(written without it\)$/),
  ]);
  const timetable = await mirrored();
  expect(timetable.report.missingFeeds).toEqual(['cp']);
  expect(timetable.findStation('fertagus:X').name).toBe('One');
});

test.each([
  [version, false],
  ['0.0.1', true],
])(
  'in the app of release %s, its tables are imported: %s',
  async (revision, isImported) => {
    await mirrorNextDay(file(feedNamed('Old')));
    publisher.routes['/PT.zip'] = file(readFileSync(join(folder, 'PT.zip')));
    const app = launchRepository({
      files: memoryFiles(),
      feedBase: publisher.url,
      revision,
    });
    const stages = new Set();
    await app
      .forMarket('PT')
      .update(quietJob({ onProgress: (stage) => stages.add(stage) }));
    expect(nameOf(await app.readCached('PT'))).toBe('Old');
    expect(stages.has('packing')).toBe(isImported);
  }
);

test('mirrors the last good copy of a feed that is refused', async () => {
  await mirrorNextDay(file(feedNamed('Old')));
  expect((await mirrorNextDay(file(UNREADABLE), 'Two')).failedFeeds).toEqual([
    'feed cp: the feed has no stops.txt (written with its last good copy)',
  ]);
  const timetable = await mirrored();
  expect(timetable.report.outdatedFeeds).toEqual(['cp']);
  expect(nameOf(timetable)).toBe('Old');
  expect(timetable.findStation('fertagus:X').name).toBe('Two');
});

test('keeps its file if that holds the only copy of a failing feed', async () => {
  await mirrorNextDay(file(feedNamed('Old')));
  rmSync(join(folder, 'cache'), { recursive: true });
  await expect(mirrorNextDay(status(404))).rejects.toThrow(/^feed cp: /);
  expect(nameOf(await mirrored())).toBe('Old');
});

test('keeps the runs under way, without moving the calendar’s start', async () => {
  const startingOn = (from) =>
    buildFeed({
      zone: 'Etc/UTC',
      services: { s: { from, to: '2026-06-30' } },
      trips: [{ calls: 'A 20:00, B 70:00', service: 's' }],
    });
  const market = marketAt(publisher.url);
  market.feeds.pop();
  for (const day of [11, 12, 13]) {
    await mirrorNextDay(file(startingOn(`2026-06-${day}`)), 'One', market);
  }
  const timetable = await mirrored();
  const days = positionsAt(planned(timetable), now).map(({ run }) =>
    formatDay(run.day)
  );
  expect(days.sort()).toEqual(['2026-06-11', '2026-06-12']);
  expect(formatDay(timetable.firstFullDay)).toBe('2026-06-13');
});
