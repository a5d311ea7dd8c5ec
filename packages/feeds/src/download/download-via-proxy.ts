import type { HttpGet, HttpReply } from '../http/http';
import {
  ASK_ABOVE_BYTES,
  downloadFeed,
  type FeedDownload,
} from './download-feed';
import type { Edition } from './edition';

// While the feed proxy is itself downloading a feed, it answers 202 with its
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

function pendingOf(reply: HttpReply): DownloadProgress | null {
  const match = /^(\d+)\/(\d+|\*)$/.exec(reply.header(PROGRESS_HEADER) ?? '');
  return reply.status === PENDING_STATUS && match
    ? { received: Number(match[1]), total: Number(match[2]) || null }
    : null;
}

/** `downloadFeed` for the web app, whose server may first have to fetch the zip. */
export function downloadViaProxy(job: FeedDownload): Promise<Edition | null> {
  const { consent, onProgress } = job;
  let agreed = false;
  const get: HttpGet = async (request, read) => {
    for (;;) {
      const headers = {
        ...request.headers,
        ...(agreed && { [AGREED_HEADER]: 'yes' }),
      };
      const answer = await job.get(
        { ...request, headers },
        async (reply) => pendingOf(reply) ?? { value: await read(reply) }
      );
      if ('value' in answer) return answer.value;
      onProgress?.(answer.received, answer.total);
      const bytes = Math.max(answer.received, answer.total ?? 0);
      if (consent && !consent.covers(bytes)) await consent.ask(bytes);
      agreed ||= bytes > ASK_ABOVE_BYTES;
    }
  };
  return downloadFeed({ ...job, get });
}
