import { DAY, MARKETS } from '@train-timetable-map/timetable';

import {
  file,
  hangUp,
  setUpPublisher,
  status,
} from '../../../../test/publisher';
import {
  epoch,
  feedNamed,
  lateBy,
  launchRepository,
  memoryFiles,
  nameOf,
  NOW,
  padded,
  quietJob,
  SAMPLE,
  secondFeed,
  UNREADABLE,
} from '../../../../test/repository-fixture';

const publisher = setUpPublisher();
const OLD = feedNamed('Old');
const NEW = feedNamed('New');

let disk;
let now;
beforeEach(() => {
  disk = new Map();
  now = NOW;
});

const launch = (deps = {}) =>
  launchRepository({
    files: memoryFiles(disk),
    feedBase: publisher.url,
    clock: () => now,
    ...deps,
  });

/** Resolves to the failure's code, or to null. */
async function update(answer, repository = launch(), job = quietJob()) {
  publisher.routes['/FI.zip'] =
    answer instanceof Function ? answer : file(answer);
  const result = await repository.forMarket('FI').update(job);
  return result.isErr() ? result.error.code : null;
}

const shown = async (deps = {}) => nameOf(await launch(deps).readCached('FI'));
const kinds = () => [...disk.keys()].map((name) => name.split('.')[3]).sort();
const ONE_ENTRY = ['index', 'index', 'packed', 'zip'];

function damage(part) {
  for (const [name, bytes] of disk) {
    if (name.includes(part)) bytes[bytes.length >> 1] ^= 1;
  }
}

describe('the cache', () => {
  test('opens without the server, and keeps only the newest timetable', async () => {
    await update(OLD);
    now += DAY;
    await update(NEW);
    publisher.requests = [];
    expect(await shown()).toBe('New');
    expect(publisher.requests).toEqual([]);
    expect(kinds()).toEqual(ONE_ENTRY);
    expect(await launch().summaries()).toMatchObject({
      FI: { downloadedAt: now },
    });
  });

  test('notes a check that finds nothing new, and imports nothing', async () => {
    await update(OLD);
    now += DAY;
    const onProgress = jest.fn();
    await update(OLD, launch(), quietJob({ onProgress }));
    const cachedTimetables = await launch().forMarket('FI').open();
    expect([
      cachedTimetables.checkedAt,
      cachedTimetables.readable[0].entry.downloadedAt,
    ]).toEqual([now, NOW]);
    expect(onProgress).not.toHaveBeenCalled();
  });

  test.each([
    ['unreachable', hangUp],
    ['refused', status(503)],
    ['cutOff', file(NEW, { cutAfter: 20 })],
    ['notZip', Buffer.from('<html></html>')],
    ['missingTable', UNREADABLE],
    ['refused', SAMPLE],
  ])('survives a download that fails as %s', async (code, answer) => {
    await update(OLD);
    expect(await update(answer)).toBe(code);
    expect(await shown()).toBe('Old');
  });

  test('neither fetches nor reads a refused feed twice', async () => {
    const repository = launch();
    const onProgress = jest.fn();
    await update(UNREADABLE, repository);
    expect(await update(UNREADABLE, repository, quietJob({ onProgress }))).toBe(
      'missingTable'
    );
    expect(onProgress).not.toHaveBeenCalled();
    expect(await update(NEW, repository)).toBeNull();
    expect(kinds()).toEqual(ONE_ENTRY);
  });

  test('gives up the sample for a real feed, even one yet to start', async () => {
    await update(SAMPLE);
    expect(await shown()).toBe('Sample');
    await update(feedNamed('Real', '2026-07-01'));
    expect(await shown()).toBe('Real');
  });

  test('leaves the files of other markets and other versions alone', async () => {
    disk.set('v2.FI.1.index.0', new Uint8Array(4));
    publisher.routes['/CA.zip'] = file(feedNamed('Canada'));
    await launch().forMarket('CA').update(quietJob());
    await update(OLD);
    expect(nameOf(await launch().readCached('CA'))).toBe('Canada');
    expect(disk.has('v2.FI.1.index.0')).toBe(true);
  });

  test.each(['kill', 'full'])(
    'loses nothing to a %s at any step',
    async (fault) => {
      await update(OLD);
      const before = disk;
      const threeParts = padded(NEW, 2_200_000);
      const outcomes = [];
      for (let failAt = 0; ; failAt++) {
        disk = new Map(before);
        const files = memoryFiles(disk, { failAt, fault });
        const failure = await update(threeParts, launch({ files }));
        if (!files.hasFailed()) break;
        outcomes.push(`${failure} ${await shown()}`);
        expect(await update(NEW)).toBeNull();
        expect([await shown(), kinds()]).toEqual(['New', ONE_ENTRY]);
      }
      expect(new Set(outcomes)).toEqual(new Set(['storage Old', 'null New']));
    }
  );

  test('loses nothing to a kill at any step of a rebuild', async () => {
    await update(OLD);
    const before = disk;
    for (let failAt = 0; failAt < 8; failAt++) {
      disk = new Map(before);
      const files = memoryFiles(disk, { failAt });
      await launch({ files, revision: '2' })
        .forMarket('FI')
        .rebuild(quietJob());
      expect(await shown({ revision: '2' })).toBe('Old');
    }
  });

  test.each(['packed', 'zip', 'index.0', 'index.1'])(
    'opens offline with a damaged %s',
    async (part) => {
      await update(OLD);
      damage(part);
      publisher.routes = {};
      expect(await shown()).toBe('Old');
      expect((await launch().forMarket('FI').open()).needsRebuild).toBe(false);
    }
  );

  test('is downloaded again if it is beyond repair', async () => {
    await update(OLD);
    damage('packed');
    damage('zip');
    expect(await shown()).toBeNull();
    await update(OLD);
    expect([await shown(), kinds()]).toEqual(['Old', ONE_ENTRY]);
  });

  test('is packed again, offline, under new rules', async () => {
    await update(OLD);
    publisher.routes = {};
    now += DAY;
    const marketRepository = launch({ revision: '2' }).forMarket('FI');
    expect(await marketRepository.open()).toMatchObject({
      needsRebuild: true,
      readable: [{}],
    });
    await marketRepository.rebuild(quietJob());
    expect(await marketRepository.open()).toMatchObject({
      needsRebuild: false,
      readable: [{ entry: { revision: '2', downloadedAt: NOW } }],
    });
  });
});

describe('a feed that starts later', () => {
  const shownOn = (day) => shown({ clock: () => epoch(`${day}T00:00:00Z`) });

  test('waits for its day, even when still later ones follow', async () => {
    await update(OLD);
    await update(feedNamed('Replaced', '2026-06-13'));
    await update(feedNamed('Next', '2026-06-13'));
    await update(feedNamed('Last', '2026-06-15'));
    const days = ['2026-06-12', '2026-06-13', '2026-06-14', '2026-06-15'];
    expect(await Promise.all(days.map(shownOn))).toEqual([
      'Old',
      'Next',
      'Next',
      'Last',
    ]);
    expect(kinds().filter((kind) => kind === 'packed')).toHaveLength(3);
  });

  test('and one that has ended, never displace one that runs', async () => {
    await update(OLD);
    await update(feedNamed('Expired', '2025-01-01', '2025-12-31'));
    expect(await shown()).toBe('Old');
  });
});

describe('a market with several feeds', () => {
  const twoFeeds = () => {
    const feeds = ['a', 'b'].map((id) => ({
      id,
      urls: [`${publisher.url}/${id}`],
    }));
    return launch({
      feedBase: null,
      markets: { FI: { ...MARKETS.FI, feeds } },
    });
  };
  const names = async (repository) => {
    const timetable = await repository.readCached('FI');
    return timetable.servedStations().map(({ name }) => name);
  };
  const SECOND = secondFeed('X');

  test('loads those that arrive, then fetches only what it lacks', async () => {
    const repository = twoFeeds();
    const onProgress = jest.fn();
    publisher.routes = { '/a': file(OLD), '/b': status(500) };
    expect(await update(hangUp, repository)).toBeNull();
    expect(await names(repository)).toEqual(['Old', 'B']);
    publisher.routes['/b'] = file(SECOND);
    await update(hangUp, repository, quietJob({ onProgress }));
    expect(await names(repository)).toEqual(
      expect.arrayContaining(['Old', 'X'])
    );
    expect(onProgress.mock.calls[0]).toEqual(['downloading', 1]);
  });

  test('fetches an unchanged feed again if its copy is damaged', async () => {
    publisher.routes = { '/a': file(OLD), '/b': file(SECOND) };
    await update(hangUp, twoFeeds());
    damage('zip');
    publisher.routes['/a'] = file(NEW);
    expect(await update(hangUp, twoFeeds())).toBeNull();
    expect(await names(twoFeeds())).toEqual(
      expect.arrayContaining(['New', 'X'])
    );
  });
});

describe('live data', () => {
  const { intervalSec } = MARKETS.BE.realtime;
  let timetable;
  const delay = async (repository = launch()) =>
    (await repository.readLive('BE', timetable))?.mostDelay ?? null;

  beforeEach(async () => {
    await update(OLD);
    timetable = await launch().readCached('FI');
    publisher.routes['/BE.pb'] = file(lateBy(300, NOW));
  });

  test('respects the quota across restarts and at once', async () => {
    const repository = launch();
    expect(await Promise.all([delay(repository), delay(repository)])).toEqual([
      300, 300,
    ]);
    now += intervalSec - 1;
    expect([await delay(), publisher.count('/BE.pb')]).toEqual([300, 1]);
    now += 1;
    publisher.routes['/BE.pb'] = file(lateBy(420, now));
    expect([await delay(), publisher.count('/BE.pb')]).toEqual([420, 2]);
  });

  test.each([
    ['an error status waits a whole interval', status(429), null],
    ['no connection is tried again soon', hangUp, 300],
  ])('%s', async (_, handler, later) => {
    publisher.routes['/BE.pb'] = handler;
    expect(await delay()).toBeNull();
    publisher.routes['/BE.pb'] = file(lateBy(300, NOW));
    now += 30;
    expect(await delay()).toBe(later);
  });

  test('works, within the quota, on a full disk', async () => {
    const repository = launch({
      files: memoryFiles(disk, { failAt: 0, fault: 'full' }),
    });
    expect([await delay(repository), await delay(repository)]).toEqual([
      300, 300,
    ]);
    expect(publisher.count('/BE.pb')).toBe(1);
  });

  test.each([
    ['expired', lateBy(300, NOW - 901)],
    ['for other trips', lateBy(300, NOW, 'unknown')],
    ['a web page', Buffer.from('<html>Sign in</html>')],
  ])('is none if it is %s', async (_, bytes) => {
    publisher.routes['/BE.pb'] = file(bytes);
    expect(await delay()).toBeNull();
  });

  test('is never asked for in the US', async () => {
    expect(await launch().readLive('US', timetable)).toBeNull();
    expect(publisher.count('/US.pb')).toBe(0);
  });
});
