import {
  MINUTE,
  progressOf,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, RoundButton, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { space } from '@/core/theme';
import { RealTime, useNow } from '@/core/time';
import { useAccountId } from '@/features/account';
import { usePreferences } from '@/features/preferences';
import { TimetableGate, useMarket, useSnapshot } from '@/features/timetable';
import type { RideEnds } from '@/features/timetable/domain';
import { findRideStops, RIDE_ENDS } from '@/features/train-ui/domain';

import { formatReminderHint } from '../domain/follow-reminders';
import { isNotifying } from '../domain/followed-train';
import { NotificationsHint } from './notifications-hint';
import { useFollowOf, useFollows, usePermission } from './use-follows';

function isSameRide(run: TrainRun, a: RideEnds, b: RideEnds): boolean {
  const [first, second] = [findRideStops(run, a), findRideStops(run, b)];
  return RIDE_ENDS.every((end) => first[end] === second[end]);
}

interface Props {
  readonly run: TrainRun;
  /** The user's stops, which a new follow keeps. */
  readonly ends?: RideEnds;
  /** More buttons for the same row. */
  readonly children?: ReactNode;
}

/** Follow and its bell, with a line on what will happen. */
export function FollowControls(props: Props): ReactNode {
  return (
    <RealTime>
      <TimetableGate>
        <FollowButtons {...props} />
      </TimetableGate>
    </RealTime>
  );
}

function FollowButtons({ run, ends, children }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const follows = useFollows();
  const market = useMarket().code;
  const snapshot = useSnapshot();
  const now = useNow(MINUTE);
  const { notificationsOn } = usePreferences();
  const accountId = useAccountId();
  const permission = usePermission();
  const isDenied = permission === 'denied';
  const follow = useFollowOf(run);
  // An unanswered prompt leaves the bell off, and pressing it asks again.
  const mayNotify = notificationsOn ? permission === 'granted' : !isDenied;
  const notifies = !!follow && mayNotify && isNotifying(follow, accountId);
  const isOver = progressOf(snapshot, run, now).state === 'finished';

  function toggle(): void {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    void (follow
      ? follows.unfollow(follow.id)
      : follows.follow(market, run, ends));
  }

  return (
    <View style={styles.block}>
      <View style={styles.buttons}>
        {(follow || !isOver) && (
          <Button
            kind={follow ? 'quiet' : 'primary'}
            icon={follow ? 'check' : 'plus'}
            label={t(follow ? 'follow.unfollow' : 'follow.follow')}
            onPress={toggle}
            style={styles.main}
          />
        )}
        {follow && (
          <RoundButton
            role="switch"
            aria-checked={notifies}
            icon={notifies ? 'bell' : 'bellOff'}
            tone={notifies ? 'primary' : 'muted'}
            label={t('follow.bell')}
            disabled={isDenied}
            onPress={() => follows.setNotify(follow.id, !notifies)}
          />
        )}
        {children}
      </View>
      {follow && ends && !isSameRide(run, ends, follow) && (
        <Banner
          text={t('follow.otherStops')}
          action={{
            label: t('follow.useTheseStops'),
            onPress: () => follows.setStops(follow, run, ends),
          }}
        />
      )}
      {follow && <NotificationsHint />}
      {notifies && follow.outline.isRunning && !isOver && (
        <Text variant="note" tone="muted" aria-live="polite">
          {notificationsOn
            ? formatReminderHint(locale, follow, now)
            : t('follow.switchedOff')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 1 },
});
