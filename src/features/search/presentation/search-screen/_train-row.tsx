import {
  currentOrNextRun,
  type Snapshot,
  type TrainHit,
  trainRunOf,
  wallClock,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Row, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useMarket } from '@/features/timetable';
import { runPath } from '@/features/timetable/domain';
import { TrainBadge } from '@/features/train-ui';
import {
  callOf,
  expectedAt,
  formatJourney,
  sentence,
} from '@/features/train-ui/domain';

interface Props {
  readonly snapshot: Snapshot;
  readonly trips: TrainHit;
  readonly now: number;
}

/** A train, with the run that a tap opens. */
export const TrainRow = memo(function TrainRow({
  snapshot,
  trips,
  now,
}: Props): ReactNode {
  const { t, format } = useLocale();
  const { code } = useMarket();
  const run = trainRunOf(snapshot, currentOrNextRun(snapshot, trips, now)!);
  const [first, last] = [run.stops[0], run.stops.at(-1)];
  if (!first || !last) return null;

  const start = callOf(first, 'dep');
  const hasEnded = expectedAt(callOf(last, 'arr')) <= now;
  const which = start.time > now ? 'next' : hasEnded ? 'last' : 'current';
  const wall = wallClock(first.station, start.time);
  const when = t(`search.run.${which}`, {
    day: format.day(wall, wallClock(first.station, now)),
    time: format.time(wall),
  });
  const status = sentence(when, run.cancelled && t('train.time.cancelled'));
  const journey = formatJourney(t, { from: first.station, to: last.station });
  return (
    <Row
      testID="train-hit"
      leading={<TrainBadge train={run.train} />}
      title={run.train.fullName}
      subtitle={journey}
      aria-label={sentence(run.train.fullName, journey, status)}
      onPress={() => router.push(runPath(code, run))}
    >
      <Text variant="note" tone={run.cancelled ? 'danger' : 'muted'} tabular>
        {status}
      </Text>
    </Row>
  );
});
