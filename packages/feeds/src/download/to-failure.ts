import {
  FeedError,
  type FeedFailure,
  type FeedFailureCode,
} from '@train-timetable-map/timetable';

import { HttpError, type HttpReply } from '../http/http';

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

/** Whether the cause lies on this device, so that no other address can help. */
export const isLocalFailure = ({ code }: FeedFailure): boolean =>
  code === 'cancelled' || code === 'storage';

/** A gateway, such as the feed proxy, answers 504 if it reaches no publisher. */
export const feedErrorOf = ({ status }: HttpReply): FeedError =>
  new FeedError(
    status === 504 ? 'unreachable' : 'refused',
    `The server answered with status ${status}`
  );
