import { MINUTE, namedRun } from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Divided,
  IconBadge,
  RoundButton,
  Row,
  Section,
} from '@/core/components';
import { useLocale, useT } from '@/core/i18n';
import { space } from '@/core/theme';
import { useNow } from '@/core/time';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';
import { runPath } from '@/features/timetable/domain';
import { RideCallLines, TrainBadge } from '@/features/train-ui';
import { sentence } from '@/features/train-ui/domain';

import type { FollowedTrain } from '../domain/followed-train';
import { formatFollow, formatStoredFollow } from '../domain/format-follow';
import { useFollowedTrains, useFollows } from './use-follows';

function FollowedRow({
  follow,
}: {
  readonly follow: FollowedTrain;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const follows = useFollows();
  const now = useNow(MINUTE);
  const shown = useSnapshotIfReady();
  const snapshot = useMarket().code === follow.marketCode ? shown : null;
  const run = snapshot ? namedRun(snapshot, follow) : undefined;
  const { fullName, origin, destination } = follow.outline;
  const journey = t('train.journey', {
    from: follow.boarding?.stationName ?? origin,
    to: follow.alighting?.stationName ?? destination,
  });
  const texts = snapshot
    ? formatFollow(locale, follow, run, snapshot, now)
    : formatStoredFollow(locale, follow, now);

  return (
    <View style={styles.line}>
      <Row
        style={styles.row}
        leading={
          run ? (
            <TrainBadge train={run.train} />
          ) : (
            <IconBadge icon="train" tone="muted" />
          )
        }
        title={fullName}
        subtitle={journey}
        chevron={false}
        aria-label={sentence(fullName, journey, texts.spoken)}
        onPress={() => router.push(runPath(follow.marketCode, follow))}
      >
        <RideCallLines texts={texts} variant="detail" />
      </Row>
      <RoundButton
        kind="bare"
        icon="close"
        tone="muted"
        label={t('follow.unfollowTrain', { train: fullName })}
        onPress={() => follows.unfollow(follow.id)}
      />
    </View>
  );
}

const startOf = ({ boarding, alighting, outline }: FollowedTrain): number =>
  (boarding ?? alighting)?.time ?? outline.departs;

/** Every market's followed trains, soonest first; nothing if there are none. */
export function FollowedTrains(): ReactNode {
  const t = useT();
  const follows = [...useFollowedTrains()].sort(
    (a, b) => startOf(a) - startOf(b)
  );
  if (follows.length === 0) return null;
  return (
    <Section title={t('follow.heading')}>
      <Divided>
        {follows.map((follow) => (
          <FollowedRow key={follow.id} follow={follow} />
        ))}
      </Divided>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  row: { flex: 1 },
});
