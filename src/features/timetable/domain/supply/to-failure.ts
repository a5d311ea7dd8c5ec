import { HttpError } from '@/core/http/http';

import {
  type FeedFailure,
  type FeedFailureCode,
  FeedRefusal,
} from '../feed-failure';

/** Names whatever was thrown; `otherwise` is for errors that carry no code. */
export function toFailure(
  error: unknown,
  otherwise: FeedFailureCode = 'storage'
): FeedFailure {
  if (error instanceof FeedRefusal) return error.failure;
  return {
    code: error instanceof HttpError ? error.code : otherwise,
    detail: error instanceof Error ? error.message : String(error),
  };
}

export const isOffline = ({ code }: FeedFailure): boolean =>
  code === 'unreachable' || code === 'timedOut';
