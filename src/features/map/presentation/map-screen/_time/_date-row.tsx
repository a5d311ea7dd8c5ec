import {
  DAY,
  instantOf,
  MINUTE,
  wallClock,
  zoneLabel,
} from '@train-timetable-map/timetable';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  PickerDialog,
  Press,
  RoundButton,
  Text,
} from '@/core/components';
import { useLocale } from '@/core/i18n';
import { textGrowth } from '@/core/theme';
import { useIsNow, useNow, useRealNow } from '@/core/time';

import { onAdjacentDay } from '../../../domain/shown-day';
import type { RowProps } from './_row-props';

/** A minute at the highest speed. */
const REST_MS = 100;

/** Further from now than this, a date needs its year. */
const FAR_OFF = 120 * DAY;

/** The shown time, which opens the picker, between the steps of a day; and "Now". */
export function DateRow({ shown, timetable, place }: RowProps): ReactNode {
  const { t, format } = useLocale();
  const isNow = useIsNow();
  const at = useNow(MINUTE, REST_MS);
  const wallNow = wallClock(place, useRealNow(MINUTE));
  const [isPicking, setPicking] = useState(false);
  const wall = wallClock(place, at);
  const zone = zoneLabel(place, at);
  const time = `${format.time(wall)} ${zone}`;
  const day =
    Math.abs(wall - wallNow) > FAR_OFF
      ? format.dateWithYear(wall)
      : format.day(wall, wallNow);

  function stepper(days: 1 | -1): ReactNode {
    const to = onAdjacentDay(timetable, place, at, days);
    return (
      <RoundButton
        kind="bare"
        icon={days > 0 ? 'chevronRight' : 'chevronLeft'}
        label={t(days > 0 ? 'time.dayLater' : 'time.dayEarlier')}
        disabled={to === null}
        repeats
        onPress={() => shown.show(to)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {stepper(-1)}
      <Press
        aria-label={t('time.pick', { day, time })}
        onPress={() => {
          shown.pause();
          setPicking(true);
        }}
        style={styles.time}
      >
        <Text
          variant="headline"
          tone={isNow ? 'text' : 'accent'}
          tabular
          centered
          maxFontSizeMultiplier={textGrowth.heading}
        >
          {time}
        </Text>
        <Text
          variant="note"
          centered
          maxFontSizeMultiplier={textGrowth.heading}
        >
          {day}
        </Text>
      </Press>
      {stepper(1)}
      <Button
        kind={isNow ? 'quiet' : 'primary'}
        label={t('common.now')}
        disabled={isNow}
        onPress={() => shown.show(null)}
      />
      {isPicking && (
        <PickerDialog
          initial={wall}
          now={wallNow}
          hint={t('time.pickerHint', {
            zone,
            first: format.dateWithYear(timetable.firstFullDay * DAY),
            last: format.dateWithYear(timetable.lastDay * DAY),
          })}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            shown.show(picked === null ? null : instantOf(place, picked));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, justifyContent: 'center' },
});
