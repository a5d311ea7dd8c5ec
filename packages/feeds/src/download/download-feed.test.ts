import { gzipSync } from 'node:zlib';

import {
  file,
  hangUp,
  setUpPublisher,
  status,
} from '../../../../test/publisher';
import { feedNamed, padded } from '../../../../test/repository-fixture';
import { createHttpGet } from '../http/axios-get';
import { downloadFeed, MAX_DOWNLOAD_BYTES, RANGE_BYTES } from './download-feed';
import { toFailure } from './to-failure';

const publisher = setUpPublisher();
const SMALL = feedNamed('Small');
const LARGE = padded(SMALL, RANGE_BYTES + 1000);
const PAGE = Buffer.from('<html>Please sign in</html>');

async function download(handlers, job = {}) {
  const urls = [handlers].flat().map((handler, i) => {
    publisher.routes[`/${i}`] = handler;
    return `${publisher.url}/${i}`;
  });
  let pieces = [];
  const edition = await downloadFeed({
    get: createHttpGet(),
    source: { urls, headers: { 'X-Client': 'test' } },
    known: null,
    sink: {
      begin: async () => void (pieces = []),
      write: async (piece) => void pieces.push(piece),
    },
    ...job,
  });
  return { edition, is: (bytes) => Buffer.concat(pieces).equals(bytes) };
}

const failureOf = (...args) => download(...args).catch(toFailure);
const ranges = () => publisher.requests.map(({ headers }) => headers.range);

test('fetches in ranges, each with the market’s headers', async () => {
  expect((await download(file(LARGE))).is(LARGE)).toBe(true);
  expect(ranges()).toEqual(['bytes=0-3999999', 'bytes=4000000-7999999']);
  expect(publisher.requests[1].headers['x-client']).toBe('test');
});

const unlessRanged = (onRange, handler) => (request, reply) =>
  (request.headers.range ? onRange : handler)(request, reply);
const gzipped = (request, reply) => {
  reply.setHeader('Content-Encoding', 'gzip');
  file(gzipSync(LARGE, { level: 0 }))(request, reply);
};
const onlyGzipped = (request, reply) =>
  (/gzip/.test(request.headers['accept-encoding']) ? gzipped : status(406))(
    request,
    reply
  );

test.each([
  ['has no ranges', file(LARGE, { noRanges: true })],
  ['gives no length', file(LARGE, { noRanges: true, noLength: true })],
  ['names no edition', file(LARGE, { noEtag: true })],
  ['refuses ranges', unlessRanged(status(406), file(LARGE))],
  ['hides Content-Range', unlessRanged(status(206), file(LARGE))],
  ['compresses its ranges', gzipped],
  ['insists on gzip, as Digitraffic does', onlyGzipped],
  ['breaks off now and then', file(LARGE, { cutAfter: 2_500_000 })],
])('gets the whole file from a server that %s', async (_, handler) => {
  expect((await download(handler)).is(LARGE)).toBe(true);
});

test('picks up where it was after a pause in a long download', async () => {
  const { is } = await download(
    (request, reply) =>
      publisher.requests.length !== 2 && file(LARGE)(request, reply),
    {
      get: (request, read) =>
        createHttpGet(publisher.requests.length === 1 ? 500 : 30_000)(
          request,
          read
        ),
    }
  );
  expect(is(LARGE)).toBe(true);
  expect(ranges().at(-1)).toBe('bytes=4000000-7999999');
});

test('never mixes two editions of the same size', async () => {
  const newer = padded(SMALL, RANGE_BYTES + 1000);
  const { is } = await download((request, reply) =>
    file(publisher.requests.length === 1 ? LARGE : newer)(request, reply)
  );
  expect(is(newer)).toBe(true);
});

test.each([{}, { ignoresConditions: true }])(
  'skips the cached edition, and only that (%j)',
  async (quirks) => {
    const { edition: known } = await download(file(SMALL));
    expect((await download(file(SMALL, quirks), { known })).edition).toBeNull();
    expect(publisher.requests[1].headers['if-none-match']).toBe(known.etag);
    const other = feedNamed('Other');
    expect((await download(file(other), { known })).is(other)).toBe(true);
  }
);

describe.each([
  ['unreachable', hangUp],
  ['refused', status(403)],
  ['refused', status(304)],
  ['notZip', file(PAGE)],
  ['notZip', file(new Uint8Array(0), { noRanges: true })],
  ['cutOff', file(SMALL, { cutAfter: 10 })],
  ['cutOff', file(SMALL.subarray(0, -30))],
])('an address that fails as %s', (code, handler) => {
  test('gives that cause, before any fallback’s', async () => {
    expect(await failureOf([handler, status(500)])).toMatchObject({ code });
  });

  test('leads to the fallback', async () => {
    expect((await download([handler, file(SMALL)])).is(SMALL)).toBe(true);
  });
});

test('refuses a file past the limit on its headers alone', async () => {
  const huge = (_, reply) =>
    reply
      .writeHead(200, { 'Content-Length': MAX_DOWNLOAD_BYTES + 1 })
      .write('PK');
  expect(await failureOf(huge)).toMatchObject({ code: 'tooLarge' });
});

test.each([
  ['before the first byte', {}, (bytes) => bytes === LARGE.length],
  [
    'on reaching the limit, if no length is given',
    { noRanges: true, noLength: true },
    (bytes) => bytes > 1e6 && bytes < LARGE.length,
  ],
])('asks about a large file %s', async (_, quirks, isRight) => {
  const asked = [];
  const consent = {
    covers: (bytes) => bytes <= 1e6 || asked.length > 0,
    ask: async (bytes) => void asked.push(bytes),
  };
  const { is } = await download(file(LARGE, quirks), { consent });
  expect(asked.map(isRight)).toEqual([true]);
  expect(is(LARGE)).toBe(true);
});
