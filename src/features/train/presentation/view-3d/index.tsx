import type { TrainRun } from '@train-timetable-map/timetable';
import { lazy, type ReactNode, Suspense, useState } from 'react';

import { ErrorBoundary, LoadingBar, Page, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';

import { LinkedRun } from '../linked-run';
import { CancelledView } from './_cancelled-view';
import { FallbackMap } from './_fallback-map';

export function View3dScreen(): ReactNode {
  return (
    <LinkedRun>{(trainRun) => <GuardedView trainRun={trainRun} />}</LinkedRun>
  );
}

function GuardedView({ trainRun }: { readonly trainRun: TrainRun }): ReactNode {
  const t = useT();
  // `lazy` remembers a failed load, so each visit makes its own.
  const [SceneView] = useState(() => lazy(() => import('./_scene-view')));
  if (trainRun.cancelled) return <CancelledView trainRun={trainRun} />;
  const loading = (
    <Page title={t('three.title')}>
      <TitleBlock title={trainRun.train.fullName} onBack={goBack} />
      <LoadingBar />
    </Page>
  );
  return (
    <ErrorBoundary fallback={<FallbackMap trainRun={trainRun} />}>
      <Suspense fallback={loading}>
        <SceneView trainRun={trainRun} />
      </Suspense>
    </ErrorBoundary>
  );
}
