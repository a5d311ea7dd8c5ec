import { MINUTE, wallClock } from '@train-timetable-map/timetable';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, RoundButton, Slider } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { size, space } from '@/core/theme';
import { SPEEDS, useClock, useRealNow } from '@/core/time';

import { dayAround, playbackStart, TIME_STEP } from '../../../domain/shown-day';
import type { RowProps } from './_row-props';

/** Play, the slider over the shown day, and the speed. */
export function SliderRow({ shown, timetable, place }: RowProps): ReactNode {
  const { t, format } = useLocale();
  const clock = useClock();
  const now = useRealNow(MINUTE);
  const step = useStore(
    shown,
    ({ at }) => Math.floor((at ?? now) / TIME_STEP) * TIME_STEP
  );
  const isPlaying = useStore(shown, (state) => state.isPlaying);
  const speed = useStore(shown, (state) => state.speed);
  const other = SPEEDS.find((one) => one !== speed)!;
  const { start, length } = dayAround(place, step);
  // Playback never goes on without its pause button.
  useEffect(() => shown.pause, [shown]);
  return (
    <View style={styles.row}>
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        filled
        label={t(isPlaying ? 'time.pause' : 'time.play')}
        onPress={() =>
          isPlaying
            ? shown.pause()
            : shown.play(playbackStart(timetable, clock()))
        }
      />
      <View style={styles.slider}>
        <Slider
          label={t('time.slider')}
          value={step - start}
          valueText={format.time(wallClock(place, step))}
          most={length - TIME_STEP}
          step={TIME_STEP}
          onChange={(seconds) => shown.show(start + seconds)}
        />
      </View>
      <Button
        label={`${speed}×`}
        aria-label={t('time.speed', { speed, other })}
        onPress={() => shown.setSpeed(other)}
        style={styles.speed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
  slider: { flex: 1 },
  // Wide enough for either speed, so that the slider keeps its length.
  speed: { minWidth: size.target + space.lg + space.xs, paddingHorizontal: 0 },
});
