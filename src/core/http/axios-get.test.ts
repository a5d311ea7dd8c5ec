import { file, hangUp, setUpPublisher, silence } from '../../../test/publisher';
import { createHttpGet } from './axios-get';

const publisher = setUpPublisher();

async function sizeOf(reply) {
  let size = 0;
  for (let piece; (piece = await reply.next());) size += piece.length;
  return size;
}

function fetchSize(handler, { patienceMs = 30_000, signal = undefined } = {}) {
  publisher.routes['/f?key=secret'] = handler;
  const url = `${publisher.url}/f?key=secret`;
  return createHttpGet(patienceMs)({ url, signal }, sizeOf);
}

const trickle = (_, reply) => {
  const timer = setInterval(() => reply.write('x'), 10);
  reply.on('close', () => clearInterval(timer));
};

test.each([
  ['unreachable', hangUp, 30_000],
  ['cutOff', file(new Uint8Array(100), { cutAfter: 50 }), 30_000],
  ['timedOut', silence, 100],
  ['timedOut', trickle, 100],
])('names the fault %s, and no key', async (code, handler, patienceMs) => {
  const error = await fetchSize(handler, { patienceMs }).catch((e) => e);
  expect(error.code).toBe(code);
  expect(error.message).not.toContain('secret');
});

// React Native's Response has no body stream, though Expo's fetch gives one.
describe.each([
  ['a browser', Response],
  ['a phone', class Bodiless {}],
])('with the Response of %s', (_, stand) => {
  const original = Response;
  beforeEach(() => void (globalThis.Response = stand));
  afterEach(() => void (globalThis.Response = original));

  test('streams the body', async () => {
    expect(await fetchSize(file(new Uint8Array(300_000)))).toBe(300_000);
  });

  test('cancelling closes the connection', async () => {
    const wish = new AbortController();
    const closed = new Promise((resolve) => {
      publisher.routes['/f'] = (request, reply) => {
        reply.on('close', resolve);
        trickle(request, reply);
      };
    });
    const result = createHttpGet()(
      { url: `${publisher.url}/f`, signal: wish.signal },
      (reply) => {
        wish.abort();
        return sizeOf(reply);
      }
    );
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    await closed;
  });
});
