import { once } from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { createHttpGet, downloadViaProxy } from '@train-timetable-map/feeds';
import { DAY, MARKETS } from '@train-timetable-map/timetable';

import {
  file,
  hangUp,
  setUpPublisher,
  status,
} from '../../../../test/publisher';
import {
  feedNamed,
  launchRepository,
  marketAt,
  memoryFiles,
  nameOf,
  NOW,
  outcomeOf,
  padded,
  quietJob,
  SAMPLE,
  secondFeed,
  UNREADABLE,
} from '../../../../test/repository-fixture';
import { folderCache, publisherCache } from '../feeds/feed-cache';
import { addFeedProxy } from './feed-proxy';
import { sampleReason } from './sample-reason';
import { createWebServer } from './web-app';

const publisher = setUpPublisher();
const OLD = feedNamed('Old');

let folder;
let now;
let servers;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'feed-proxy-'));
  now = NOW;
  servers = [];
  mkdirSync(join(folder, 'web/assets'), { recursive: true });
  writeFileSync(join(folder, 'web/index.html'), 'app');
  writeFileSync(join(folder, 'web/assets/tiles.pmtiles'), '0123456789');
  writeFileSync(join(folder, 'private.txt'), 'private');
});
afterEach(async () => {
  await Promise.all(servers.map((server) => server.close()));
  rmSync(folder, { recursive: true });
});

/** A market whose publishers are all the test's own server. */
const marketOf = (code, ids = ['a']) => ({
  ...MARKETS[code],
  feeds: ids.map((id) => ({ id, urls: [`${publisher.url}/${id}`] })),
  realtime: MARKETS[code].realtime && {
    urls: ids.map((id) => `${publisher.url}/${id}.pb`),
    intervalSec: 100,
  },
  alerts: MARKETS[code].realtime && {
    urls: [`${publisher.url}/alerts`],
    intervalSec: 900,
  },
});
const fromPublishers = () =>
  publisherCache(createHttpGet(), () => now, join(folder, 'cache'));

function start({
  feedCache = fromPublishers(),
  ids = ['a'],
  sample = null,
} = {}) {
  const server = createWebServer(join(folder, 'web'));
  addFeedProxy(server, {
    markets: [marketOf('US'), marketOf('FI', ids), marketAt(publisher.url)],
    feedCache,
    sample: Promise.resolve(sample),
    log: () => undefined,
  });
  servers.push(server);
  const origin = server.listen({ host: '127.0.0.1', port: 0 });
  return {
    origin,
    async ask(request) {
      const { url = request, headers } = request;
      const [reply] = await once(
        get((await origin) + url, { headers }),
        'response'
      );
      const bytes = await buffer(reply);
      return {
        statusCode: reply.statusCode,
        headers: reply.headers,
        bytes,
        body: `${bytes}`,
      };
    },
  };
}

async function appOf(server) {
  const origin = await server.origin;
  const repository = launchRepository({
    files: memoryFiles(),
    feedBase: `${origin}/feeds`,
    download: downloadViaProxy,
  });
  return {
    update: async (job = {}) =>
      (await repository.forMarket('FI').update(quietJob(job))).match(
        () => null,
        ({ code }) => code
      ),
    timetable: () => repository.readCached('FI'),
  };
}

describe('the web app', () => {
  test.each(['/', '/map', '/station?id=a.b', '/station/St.%20A%2FB.zip'])(
    'answers %s with its page',
    async (url) => expect((await start().ask(url)).body).toBe('app')
  );

  test('gives ranges of the tiles, and 404 for a missing asset', async () => {
    const server = start();
    const headers = { range: 'bytes=2-4' };
    const part = await server.ask({ url: '/assets/tiles.pmtiles', headers });
    expect([part.statusCode, part.body]).toEqual([206, '234']);
    expect((await server.ask('/assets/old.js')).statusCode).toBe(404);
  });

  test.each([
    { url: '/assets/..%2F..%2Fprivate.txt' },
    { url: '/feeds/..%2Fprivate.txt' },
    { url: '/feeds/XX.zip' },
    { url: '/feeds/US.pb' },
    { url: '/feeds/__proto__' },
    { url: '/feeds/US.zip', headers: { host: 'elsewhere.test' } },
  ])('refuses %j', async (request) => {
    expect([403, 404]).toContain((await start().ask(request)).statusCode);
    expect(publisher.requests).toEqual([]);
  });
});

describe('the feed proxy', () => {
  test('with a folder of feeds serves those, and contacts nobody', async () => {
    writeFileSync(join(folder, 'FI.zip'), OLD);
    const feedCache = folderCache(folder, folder);
    const server = start({ feedCache });
    const { bytes, headers } = await server.ask('/feeds/FI.zip');
    expect(bytes.equals(OLD)).toBe(true);
    const again = {
      url: '/feeds/FI.zip',
      headers: { 'if-none-match': headers.etag },
    };
    expect((await server.ask(again)).statusCode).toBe(304);
    expect((await server.ask('/feeds/FI.pb')).statusCode).toBe(502);
    expect(await sampleReason(feedCache, marketOf('US'))).toContain(
      'has no US.zip'
    );
    expect(publisher.requests).toEqual([]);
  });

  test('visits the publisher once for many requests and restarts', async () => {
    publisher.routes['/a'] = file(OLD);
    const server = start();
    await Promise.all([1, 2, 3].map(() => server.ask('/feeds/FI.zip')));
    expect((await start().ask('/feeds/FI.zip')).bytes.equals(OLD)).toBe(true);
    expect(publisher.count('/a')).toBe(1);
  });

  test('passes a failure on, and keeps its last good file', async () => {
    publisher.routes['/a'] = file(OLD);
    const app = await appOf(start());
    await app.update();
    now += DAY;
    publisher.routes['/a'] = hangUp;
    expect(await app.update()).toBe('unreachable');
    publisher.routes['/a'] = file(Buffer.from('<html>'));
    expect(await app.update()).toBe('refused');
    const newcomer = await appOf(start());
    await newcomer.update();
    expect(nameOf(await newcomer.timetable())).toBe('Old');
    expect(readdirSync(join(folder, 'cache'))).toEqual([
      'FI.a.zip',
      'FI.a.zip.json',
    ]);
  });

  test('gives several feeds as one zip that the app reads', async () => {
    publisher.routes = { '/a': file(OLD), '/b': file(secondFeed('X')) };
    const app = await appOf(start({ ids: ['a', 'b'] }));
    expect(await app.update()).toBeNull();
    expect((await app.timetable()).servedStations()).toHaveLength(4);
  });

  test.each([
    ['unreachable', hangUp],
    ['refused by the import', file(UNREADABLE)],
  ])(
    'serves the other feeds, and the last good copy of one that is %s',
    async (_, failing) => {
      const feedBase = `${await start().origin}/feeds`;
      async function newcomerGets(cp, name) {
        now += DAY;
        publisher.routes = { '/cp': cp, '/fertagus': file(secondFeed(name)) };
        const repository = launchRepository({ files: memoryFiles(), feedBase });
        return outcomeOf(await repository.forMarket('PT').update(quietJob()));
      }
      expect(await newcomerGets(failing, 'One')).toEqual({
        stations: { 'fertagus:X': 'One' },
        missing: ['CP'],
        outdated: [],
      });
      await newcomerGets(file(OLD), 'One');
      for (const name of ['Two', 'Three']) {
        expect(await newcomerGets(failing, name)).toEqual({
          stations: { A: 'Old', 'fertagus:X': name },
          missing: [],
          outdated: ['CP'],
        });
      }
      expect((await newcomerGets(file(OLD), 'Three')).outdated).toEqual([]);
    }
  );

  test('starts a large download only when the app’s user agrees', async () => {
    const large = padded(OLD, 50_000_001);
    publisher.routes['/a'] = file(large);
    const app = await appOf(start());
    const confirm = jest.fn(async () => false);
    expect(await app.update({ confirm })).toBe('cancelled');
    expect([confirm.mock.calls, publisher.count('/a')]).toEqual([
      [[large.length]],
      1,
    ]);
    expect(await app.update()).toBeNull();
    expect(nameOf(await app.timetable())).toBe('Old');
  });

  test('shows the progress of a slow download, which the app waits for', async () => {
    let finish;
    publisher.routes['/a'] = (_, reply) => {
      reply.writeHead(200, { 'Content-Length': OLD.length });
      reply.write(OLD.subarray(0, 100));
      finish = () => reply.end(OLD.subarray(100));
    };
    const app = await appOf(start());
    const onProgress = jest.fn().mockImplementationOnce(() => finish());
    expect(await app.update({ onProgress })).toBeNull();
    expect(onProgress.mock.calls[0]).toEqual(['downloading', 100 / OLD.length]);
    expect(publisher.count('/a')).toBe(1);
  }, 30_000);

  test('serves offline the files that release 1.1.0 cached', async () => {
    const inCache = (name) => join(folder, 'cache', name);
    const edition = { url: `${publisher.url}/a`, etag: '"1"', modified: null };
    mkdirSync(inCache(''));
    writeFileSync(inCache('FI.a.zip'), OLD);
    writeFileSync(
      inCache('FI.a.zip.json'),
      JSON.stringify({ version: 1, checkedAt: NOW, edition })
    );
    writeFileSync(inCache('FI.pb'), 'A');
    writeFileSync(inCache('FI.pb.called'), `${NOW}`);
    utimesSync(inCache('FI.pb'), NOW, NOW);
    publisher.routes['/a'] = hangUp;
    const server = start();
    expect((await server.ask('/feeds/FI.pb')).body).toBe('A');
    expect((await server.ask('/feeds/FI.zip')).bytes.equals(OLD)).toBe(true);
    expect(publisher.requests).toEqual([]);
    now += DAY;
    expect((await server.ask('/feeds/FI.zip')).bytes.equals(OLD)).toBe(true);
  });

  test('repeats after 30 s a call for live data that reached nobody', async () => {
    const server = start();
    publisher.routes['/a.pb'] = hangUp;
    expect((await server.ask('/feeds/FI.pb')).statusCode).toBe(504);
    publisher.routes['/a.pb'] = file(Buffer.from('A'));
    now += 29;
    expect((await server.ask('/feeds/FI.pb')).statusCode).toBe(502);
    now += 1;
    expect((await server.ask('/feeds/FI.pb')).body).toBe('A');
  });

  test('serves alerts on a quota of their own, and none for the US', async () => {
    publisher.routes['/alerts'] = file(Buffer.from('Works'));
    const { ask } = start();
    expect((await ask('/feeds/FI.pb')).statusCode).toBe(502);
    expect((await ask('/feeds/FI.alerts.pb')).body).toBe('Works');
    now += 800;
    expect((await ask('/feeds/FI.alerts.pb')).body).toBe('Works');
    expect(publisher.count('/alerts')).toBe(1);
    expect((await ask('/feeds/US.alerts.pb')).statusCode).toBe(404);
  });

  test('joins live messages, and keeps to the quota across restarts', async () => {
    const live = async () => start({ ids: ['a', 'b'] }).ask('/feeds/FI.pb');
    publisher.routes = {
      '/a.pb': file(Buffer.from('A')),
      '/b.pb': file(Buffer.from('B')),
    };
    expect((await live()).body).toBe('AB');
    now += 90;
    expect([(await live()).body, publisher.count('/a.pb')]).toEqual(['AB', 1]);
    publisher.routes = {};
    now += 10;
    expect((await live()).statusCode).toBe(502);
    expect([(await live()).statusCode, publisher.count('/a.pb')]).toEqual([
      502, 2,
    ]);
  });

  test('needs the sample only if it has no US feed and gets none', async () => {
    const why = () => sampleReason(fromPublishers(), marketOf('US'));
    publisher.routes['/a'] = status(503);
    expect(await why()).toContain('503');
    publisher.routes['/a'] = file(OLD);
    expect(await why()).toBeNull();
    now += DAY;
    publisher.routes['/a'] = status(503);
    expect(await why()).toBeNull();
  });

  test('serves the sample for the US alone', async () => {
    const server = start({ sample: SAMPLE });
    expect((await server.ask('/feeds/US.zip')).bytes.equals(SAMPLE)).toBe(true);
    expect((await server.ask('/feeds/FI.zip')).statusCode).toBe(502);
  });
});
