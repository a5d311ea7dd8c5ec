import {
  FeedError,
  type FeedFailure,
  type FeedFailureCode,
} from '@train-timetable-map/timetable';

import { HttpError } from '../http/http';

/** Names whatever was thrown; `otherwise` is for errors that carry no code. */
export function toFailure(
  error: unknown,
  otherwise: FeedFailureCode = 'storage'
): FeedFailure {
  if (error instanceof FeedError) return error.failure;
  return {
    code: error instanceof HttpError ? error.code : otherwise,
    detail: error instanceof Error ? error.message : String(error),
  };
}

export const isOffline = ({ code }: FeedFailure): boolean =>
  code === 'unreachable' || code === 'timedOut';
