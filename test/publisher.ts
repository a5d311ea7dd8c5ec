import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Quirks {
  noRanges?: boolean;
  noLength?: boolean;
  noEtag?: boolean;
  etag?: string;
  ignoresConditions?: boolean;
  /** The connection drops after this many bytes of each body. */
  cutAfter?: number;
}

export type Handler = (request: IncomingMessage, reply: ServerResponse) => void;

/** Serves `bytes` as a static host does, but for the quirks. */
export function file(bytes: Uint8Array, quirks: Quirks = {}): Handler {
  const etag =
    quirks.etag ?? `"${createHash('md5').update(bytes).digest('hex')}"`;
  return ({ headers }, reply) => {
    if (!quirks.noEtag) reply.setHeader('ETag', etag);
    if (headers['if-none-match'] === etag && !quirks.ignoresConditions) {
      return reply.writeHead(304).end();
    }
    const range = !quirks.noRanges && /(\d+)-(\d+)/.exec(headers.range ?? '');
    const start = range ? Number(range[1]) : 0;
    if (start > 0 && start >= bytes.length) return reply.writeHead(416).end();
    const body = range ? bytes.subarray(start, Number(range[2]) + 1) : bytes;
    if (range) {
      reply.statusCode = 206;
      const span = `${start}-${start + body.length - 1}`;
      reply.setHeader('Content-Range', `bytes ${span}/${bytes.length}`);
    }
    if (!quirks.noLength) reply.setHeader('Content-Length', body.length);
    const sent = body.subarray(0, quirks.cutAfter);
    reply.write(sent, () =>
      sent.length < body.length ? reply.socket?.end() : reply.end()
    );
  };
}

export const status =
  (code: number): Handler =>
  (_, reply) =>
    reply.writeHead(code).end();

export const hangUp: Handler = (request) => request.socket.destroy();
export const silence: Handler = () => undefined;

/** A real server on loopback, fresh for each test. Set `routes` by path. */
export function setUpPublisher() {
  const publisher = {
    url: '',
    routes: {} as Record<string, Handler>,
    requests: [] as IncomingMessage[],
    count: (path: string) =>
      publisher.requests.filter(({ url }) => url === path).length,
  };
  const server = createServer((request, reply) => {
    publisher.requests.push(request);
    (publisher.routes[request.url!] ?? status(404))(request, reply);
  });
  beforeAll(async () => {
    await new Promise<void>((done) => server.listen(0, '127.0.0.1', done));
    publisher.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  beforeEach(() => {
    publisher.routes = {};
    publisher.requests = [];
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return publisher;
}
