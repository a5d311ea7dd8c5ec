import { MARKET_CODES } from '@train-timetable-map/timetable';
import * as z from 'zod';

import { runPath } from '@/features/timetable/domain';
import { RIDE_ENDS } from '@/features/train-ui/domain';

import type { FollowedTrain } from './followed-train';

const stopNameSchema = z.object({ stationId: z.string(), time: z.number() });

const payloadSchema = z.object({
  marketCode: z.enum(MARKET_CODES),
  trainId: z.string(),
  serviceDate: z.string(),
  boarding: stopNameSchema.optional(),
  alighting: stopNameSchema.optional(),
});

type Payload = z.infer<typeof payloadSchema>;

/** The link that a tap opens; null if the payload is not one of ours. */
export function pathOfPayload(payload: unknown): `/train?${string}` | null {
  const { data } = payloadSchema.safeParse(payload);
  return data ? runPath(data.marketCode, data) : null;
}

export interface LocalNotification {
  /** A notification replaces any with the same id. */
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly payload: Payload;
}

export function notificationOf(
  follow: FollowedTrain,
  subject: string,
  body: string
): LocalNotification {
  const { marketCode, trainId, serviceDate } = follow;
  const payload: Payload = { marketCode, trainId, serviceDate };
  for (const end of RIDE_ENDS) {
    const stop = follow[end];
    if (stop) payload[end] = { stationId: stop.stationId, time: stop.time };
  }
  return {
    id: `${subject}:${follow.id}`,
    title: follow.outline.fullName,
    body,
    payload,
  };
}

export interface NotificationTap {
  /** The same for the same tap, however often the system reports it. */
  readonly key: string;
  readonly payload: unknown;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The platform's local notifications. */
export interface Notifier {
  readonly permission: () => Promise<Permission>;
  readonly askPermission: () => Promise<Permission>;
  /** Null where the app cannot open them. */
  readonly openSettings: (() => void) | null;
  /** Without them, what is scheduled can come an hour late. */
  readonly hasExactAlarms: () => boolean;
  /** Opens the system's page for them, which gives no answer. */
  readonly askExactAlarms: () => void;
  readonly scheduledIds: () => Promise<string[]>;
  /** At `instant`, or with null at once. */
  readonly post: (
    notification: LocalNotification,
    instant: number | null
  ) => Promise<void>;
  readonly cancel: (id: string) => Promise<void>;
  /** Also reports the tap that started the app. Returns how to stop. */
  readonly onTap: (listener: (tap: NotificationTap) => void) => () => void;
  /** Whether the system should wake the closed app to look for delays. */
  readonly setBackgroundChecks: (areWanted: boolean) => Promise<void>;
}
