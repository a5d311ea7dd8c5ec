export type HttpHeaders = Readonly<Record<string, string>>;

export interface HttpReply {
  readonly status: number;
  /** `name` is in lower case. */
  readonly header: (name: string) => string | null;
  /** The next piece of the body, or null after the last. */
  readonly next: () => Promise<Uint8Array | null>;
}

export interface HttpRequest {
  readonly url: string;
  readonly headers?: HttpHeaders;
  readonly signal?: AbortSignal;
}

/**
 * Hands the reply, of any status, to `read` as soon as its headers are in, and
 * drops what `read` leaves of the body. The network's faults are `HttpError`s.
 */
export type HttpGet = <T>(
  request: HttpRequest,
  read: (reply: HttpReply) => Promise<T>
) => Promise<T>;

export type HttpFault = 'unreachable' | 'timedOut' | 'cutOff' | 'cancelled';

export class HttpError extends Error {
  readonly code: HttpFault;

  constructor(code: HttpFault, message: string) {
    super(message);
    this.code = code;
  }
}
