import { MINUTE, namedRun } from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  IconBadge,
  RoundButton,
  Row,
  Section,
  Text,
} from '@/core/components';
import { useLocale, useT } from '@/core/i18n';
import { space } from '@/core/theme';
import { useNow } from '@/core/time';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';
import { runPath } from '@/features/timetable/domain';
import { StatusTag, TrainBadge } from '@/features/train-ui';
import {
  callOf,
  formatProgress,
  formatTime,
  sentence,
} from '@/features/train-ui/domain';

import type { FollowedTrain } from '../domain/followed-train';
import { useFollowedTrains, useFollows } from './use-follows';

function FollowedRow({
  follow,
}: {
  readonly follow: FollowedTrain;
}): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const follows = useFollows();
  const now = useNow(MINUTE);
  const shown = useSnapshotIfReady();
  const snapshot = useMarket().code === follow.marketCode ? shown : null;
  const run = snapshot && namedRun(snapshot, follow);
  const { fullName, origin, destination, departs, departsWall, isRunning } =
    follow.outline;

  const journey = t('follow.journey', { origin, destination });
  const departure = t('follow.departure', {
    date: format.date(departsWall),
    time: format.time(departsWall),
  });
  let status = departure;
  if (!run && !isRunning) status = t('train.otherDay.title');
  if (snapshot && !run) status = t('follow.notRunning');
  const hasProgress = run && (now >= departs || run.cancelled);
  if (hasProgress) status = formatProgress(locale, snapshot, run, now);
  const first = hasProgress ? undefined : run?.stops[0];
  const leaving = first && formatTime(locale, callOf(first, 'dep'));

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
        aria-label={sentence(
          fullName,
          journey,
          status,
          leaving?.status?.spoken
        )}
        onPress={() => router.push(runPath(follow.marketCode, follow))}
      >
        <Text variant="detail" tabular>
          {status}
        </Text>
        {leaving?.status && (
          <View style={styles.tag}>
            <StatusTag texts={leaving} />
          </View>
        )}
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

/** Every market's followed trains, soonest first; nothing if there are none. */
export function FollowedTrains(): ReactNode {
  const t = useT();
  const follows = [...useFollowedTrains()].sort(
    (a, b) => a.outline.departs - b.outline.departs
  );
  if (follows.length === 0) return null;
  return (
    <Section title={t('follow.heading')}>
      {follows.map((follow, index) => (
        <Fragment key={follow.id}>
          {index > 0 && <Divider />}
          <FollowedRow follow={follow} />
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  row: { flex: 1 },
  tag: { alignSelf: 'flex-start' },
});
