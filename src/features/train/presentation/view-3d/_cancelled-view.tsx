import type { TrainRun } from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Page, Scroll, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { useMarket } from '@/features/timetable';
import { runPath } from '@/features/timetable/domain';

interface Props {
  readonly trainRun: TrainRun;
}

/** For a link to a cancelled train, or one that is cancelled while in view. */
export function CancelledView({ trainRun }: Props): ReactNode {
  const t = useT();
  const { code } = useMarket();
  return (
    <Page title={trainRun.train.fullName}>
      <TitleBlock title={trainRun.train.fullName} onBack={goBack} />
      <Scroll>
        <EmptyState
          icon="train"
          tone="warning"
          title={t('train.progress.cancelled')}
          action={{
            label: t('train.title'),
            onPress: () => router.dismissTo(runPath(code, trainRun)),
          }}
        />
      </Scroll>
    </Page>
  );
}
