import type { HttpReply } from '../http/http';

// While the stand-in is itself downloading a feed, it answers 202 with its
// progress, and the app asks again. It goes past the size at which the app asks
// its user only for a request that carries `AGREED_HEADER`.

export const PENDING_STATUS = 202;
export const PROGRESS_HEADER = 'feed-progress';
export const AGREED_HEADER = 'feed-agreed';

export interface DownloadProgress {
  readonly received: number;
  readonly total: number | null;
}

export const formatProgress = ({ received, total }: DownloadProgress): string =>
  `${received}/${total ?? '*'}`;

export function pendingOf(reply: HttpReply): DownloadProgress | null {
  const match = /^(\d+)\/(\d+|\*)$/.exec(reply.header(PROGRESS_HEADER) ?? '');
  return reply.status === PENDING_STATUS && match
    ? { received: Number(match[1]), total: Number(match[2]) || null }
    : null;
}
