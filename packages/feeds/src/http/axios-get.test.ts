import {
  file,
  hangUp,
  setUpPublisher,
  silence,
} from '../../../../test/publisher';

const publisher = setUpPublisher();

/** Loaded afresh, since axios looks at the globals only once. */
function createHttpGet(timeoutMs?: number) {
  jest.resetModules();
  return jest.requireActual('./axios-get').createHttpGet(timeoutMs);
}

async function sizeOf(reply) {
  let size = 0;
  for (let piece; (piece = await reply.next());) size += piece.length;
  return size;
}

function fetchSize(handler, { timeoutMs = 30_000, signal = undefined } = {}) {
  publisher.routes['/f?key=secret'] = handler;
  const url = `${publisher.url}/f?key=secret`;
  return createHttpGet(timeoutMs)({ url, signal }, sizeOf);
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
])('names the fault %s, and no key', async (code, handler, timeoutMs) => {
  const error = await fetchSize(handler, { timeoutMs }).catch((e) => e);
  expect(error.code).toBe(code);
  expect(error.message).not.toContain('secret');
});

const BROWSER = { Response, fetch };

// React Native's Response has no body stream. Expo's fetch gives one, but
// cancelling it leaves the download running: only the signal ends that.
const PHONE = {
  Response: class Bodiless {},
  async fetch(request, init) {
    const { status, headers, body } = await BROWSER.fetch(request, init);
    const stream = body.pipeThrough(new TransformStream(), {
      preventCancel: true,
    });
    return { status, headers, body: stream };
  },
};

describe.each([
  ['a browser', BROWSER],
  ['a phone', PHONE],
])('with the fetch of %s', (_, globals) => {
  beforeEach(() => void Object.assign(globalThis, globals));
  afterEach(() => void Object.assign(globalThis, BROWSER));

  const closing = () =>
    new Promise((resolve) => {
      publisher.routes['/f'] = (request, reply) => {
        reply.on('close', resolve);
        trickle(request, reply);
      };
    });

  test('streams the body', async () => {
    expect(await fetchSize(file(new Uint8Array(300_000)))).toBe(300_000);
  });

  test('leaving the body unread closes the connection', async () => {
    const closed = closing();
    const url = `${publisher.url}/f`;
    expect(await createHttpGet()({ url }, async (it) => it.status)).toBe(200);
    await closed;
  });

  test('cancelling closes the connection', async () => {
    const wish = new AbortController();
    const closed = closing();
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
