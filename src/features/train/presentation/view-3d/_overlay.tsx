import type { TrainRun } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BlurPanel, RoundButton, Text, TitleBlock } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { size, space } from '@/core/theme';
import { useNow } from '@/core/time';
import { TimetableNotices, useSnapshot } from '@/features/timetable';
import type { CompassPoint } from '@/features/train-ui/domain';
import { formatProgress } from '@/features/train-ui/domain';

interface Props {
  readonly trainRun: TrainRun;
  /** Unknown until the first frame. */
  readonly heading?: CompassPoint;
  readonly onZoom: (scale: number) => void;
}

const ZOOM_STEP = 1.4;

/** The panels that float over the scene. */
export function Overlay({ trainRun, heading, onZoom }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const snapshot = useSnapshot();
  const now = useNow(1);
  return (
    <View style={[styles.overlay, useSafeAreaInsets()]}>
      <View style={styles.top}>
        <BlurPanel>
          <TitleBlock
            title={trainRun.train.fullName}
            subtitle={formatProgress(locale, snapshot, trainRun, now)}
            onBack={goBack}
          />
        </BlurPanel>
        <TimetableNotices positions floating />
      </View>
      <View style={styles.bottom}>
        <BlurPanel style={styles.caption}>
          {heading && (
            <Text variant="headline">{t(`three.heading.${heading}`)}</Text>
          )}
          <Text variant="note" tone="muted">
            {t('three.hint')}
          </Text>
        </BlurPanel>
        <View style={styles.buttons}>
          <RoundButton
            kind="blur"
            icon="plus"
            label={t('common.zoomIn')}
            repeats
            onPress={() => onZoom(ZOOM_STEP)}
          />
          <RoundButton
            kind="blur"
            icon="minus"
            label={t('common.zoomOut')}
            repeats
            onPress={() => onZoom(1 / ZOOM_STEP)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  top: { maxWidth: size.card, gap: space.sm, pointerEvents: 'box-none' },
  bottom: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  caption: { flexShrink: 1, padding: space.md },
  buttons: { gap: space.sm },
});
