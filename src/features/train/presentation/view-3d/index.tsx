import type { TrainRun } from '@train-timetable-map/timetable';
import { lazy, type ReactNode, Suspense, useState } from 'react';

import { ErrorBoundary, LoadingBar, Page, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';

import { LinkedRun } from '../linked-run';
import { CancelledView } from './_cancelled-view';
import { FlatView } from './_flat-view';

export function View3dScreen(): ReactNode {
  return (
    <LinkedRun>{(trainRun) => <GuardedView trainRun={trainRun} />}</LinkedRun>
  );
}

function GuardedView({ trainRun }: { readonly trainRun: TrainRun }): ReactNode {
  const t = useT();
  // `lazy` remembers a failed load, so each visit makes its own.
  const [SpatialView] = useState(() => lazy(() => import('./_spatial-view')));
  if (trainRun.cancelled) return <CancelledView trainRun={trainRun} />;
  const loading = (
    <Page title={t('three.title')}>
      <TitleBlock title={trainRun.train.fullName} onBack={goBack} />
      <LoadingBar />
    </Page>
  );
  return (
    <ErrorBoundary fallback={<FlatView trainRun={trainRun} />}>
      <Suspense fallback={loading}>
        <SpatialView trainRun={trainRun} />
      </Suspense>
    </ErrorBoundary>
  );
}
