// A message between threads drops an error's class, and with it a FeedError's code.
import { FeedError, type FeedFailure } from '@train-timetable-map/timetable';

export function sendError(error: unknown): never {
  throw error instanceof FeedError ? { failure: error.failure } : error;
}

export function receiveError(error: { failure?: FeedFailure } | null): never {
  const failure = error?.failure;
  throw failure ? new FeedError(failure.code, failure.detail) : error;
}
