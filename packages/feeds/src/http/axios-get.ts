import axios from 'axios';

import { HttpError, type HttpFault, type HttpGet } from './http';

const DEFAULT_TIMEOUT_MS = 30_000;

/** A request times out when this many bytes take longer than `timeoutMs`. */
const MIN_PROGRESS_BYTES = 16_384;

const REASONS: Readonly<Record<HttpFault, string>> = {
  unreachable: 'could not be reached',
  timedOut: 'answered too slowly',
  cutOff: 'broke off its answer',
  cancelled: 'was no longer wanted',
};

interface FetchOptions extends RequestInit {
  readonly closeOn?: AbortSignal;
}

/**
 * Expo's fetch streams, but axios judges by React Native's `Response`, which
 * does not. It then looks for a method named after the response type, and lets
 * go of its signal once the headers are in. Only a signal ends a download on a
 * phone, so ours comes by a way of its own.
 */
const streamingFetch = async (
  input: RequestInfo | URL,
  { closeOn, ...init }: FetchOptions = {}
): Promise<Response> => {
  const response = await fetch(input, { ...init, signal: closeOn });
  return Object.assign(response, { stream: () => response.body });
};

/** Streams bodies, so that no download has to fit in memory. */
export function createHttpGet(timeoutMs = DEFAULT_TIMEOUT_MS): HttpGet {
  return async ({ url, headers, signal }, read) => {
    const connection = new AbortController();
    let body: ReadableStreamDefaultReader<Uint8Array> | undefined;
    let fault: HttpFault | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let bytesAwaited = 0;

    const close = (): void => {
      clearTimeout(timer);
      body?.cancel().catch(() => undefined);
      connection.abort();
    };
    const interrupt = (cause: HttpFault): void => {
      fault ??= cause;
      close();
    };
    const cancel = (): void => interrupt('cancelled');
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => interrupt('timedOut'), timeoutMs);
      bytesAwaited = MIN_PROGRESS_BYTES;
    };
    const fail = (otherwise: HttpFault): never => {
      const code = fault ?? otherwise;
      throw new HttpError(code, `${hostOf(url)} ${REASONS[code]}`);
    };
    const next = async (): Promise<Uint8Array | null> => {
      const piece = await body?.read().catch(() => fail('cutOff'));
      if (fault) fail(fault);
      if (!piece || piece.done) return null;
      bytesAwaited -= piece.value.length;
      if (bytesAwaited <= 0) restartTimer();
      return piece.value;
    };

    if (signal?.aborted) fail('cancelled');
    signal?.addEventListener('abort', cancel);
    restartTimer();
    try {
      const response = await axios
        .get<ReadableStream<Uint8Array> | null>(url, {
          adapter: 'fetch',
          env: { fetch: streamingFetch },
          responseType: 'stream',
          validateStatus: null,
          headers: { Accept: '*/*', ...headers },
          fetchOptions: { closeOn: connection.signal } satisfies FetchOptions,
        })
        .catch(() => fail('unreachable'));
      body = response.data?.getReader();
      return await read({
        status: response.status,
        header: (name) => response.headers[name]?.toString() ?? null,
        next,
      });
    } finally {
      signal?.removeEventListener('abort', cancel);
      close();
    }
  };
}

/** Messages name the host alone, since the rest of a URL may hold a key. */
const hostOf = (url: string): string =>
  /^\w+:\/\/(?:[^/@]*@)?([^/?#]+)/.exec(url)?.[1] ?? 'The server';
