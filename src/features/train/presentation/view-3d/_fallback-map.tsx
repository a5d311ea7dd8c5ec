import { progressOf, type TrainRun } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Page, TitleBlock } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { space } from '@/core/theme';
import { useNow } from '@/core/time';
import { TimetableNotices, useSnapshot } from '@/features/timetable';
import { formatProgress } from '@/features/train-ui/domain';

import { MiniMap } from '../mini-map';

const REFRESH_SEC = 15;

/** The 2D map shown when 3D cannot be drawn. */
export function FallbackMap({
  trainRun,
}: {
  readonly trainRun: TrainRun;
}): ReactNode {
  const locale = useLocale();
  const snapshot = useSnapshot();
  const now = useNow(REFRESH_SEC);
  const progress = progressOf(snapshot, trainRun, now);
  const marginBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <Page title={locale.t('three.title')}>
      <TitleBlock
        title={trainRun.train.fullName}
        subtitle={formatProgress(locale, snapshot, trainRun, now)}
        onBack={goBack}
      />
      <Banner
        icon="warning"
        tone="warning"
        text={locale.t('three.unavailable')}
      />
      <TimetableNotices />
      <MiniMap
        trainRun={trainRun}
        position={progress.state === 'running' ? progress.position : undefined}
        style={[styles.map, { marginBottom }]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
