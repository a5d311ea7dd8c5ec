import type { HttpHeaders, HttpReply } from '../http/http';

/** Tells one version of a file at one address from the next. */
export interface Edition {
  readonly url: string;
  readonly etag: string | null;
  readonly modified: string | null;
}

export function conditionalHeaders({ etag, modified }: Edition): HttpHeaders {
  if (etag) return { 'If-None-Match': etag };
  return modified ? { 'If-Modified-Since': modified } : {};
}

export const editionOf = (url: string, reply: HttpReply): Edition => ({
  url,
  etag: reply.header('etag'),
  modified: reply.header('last-modified'),
});

export const hasValidator = ({ etag, modified }: Edition): boolean =>
  etag !== null || modified !== null;

export const isSameEdition = (a: Edition, b: Edition): boolean =>
  hasValidator(a) && a.etag === b.etag && a.modified === b.modified;
