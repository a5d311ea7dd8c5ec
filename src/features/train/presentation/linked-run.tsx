import type { RunName, TrainRun } from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Page } from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { useLinkParams } from '@/core/use-link-params';
import {
  readRideEnds,
  type RideEnds,
  type RideName,
  rideQuery,
} from '@/features/timetable/domain';
import { MarketGate } from '@/features/train-ui';

import { MissingRun } from './missing-run';
import { useTrainRun } from './use-train-run';

interface Props {
  readonly children: (trainRun: TrainRun) => ReactNode;
}

/** Makes the open link name another run, with no new step to go back through. */
export function switchLinkedRun(ride: RideName): void {
  router.setParams({
    id: ride.trainId,
    date: ride.serviceDate,
    ...rideQuery(ride),
  });
}

/** The user's stops, as the open link names them. */
export function useLinkedEnds(): RideEnds {
  const { from, dep, to, arr } = useLinkParams();
  return useMemo(
    () => readRideEnds({ from, dep, to, arr }),
    [from, dep, to, arr]
  );
}

/** Gives the run that the link names, in its market; else a page that helps. */
export function LinkedRun({ children }: Props): ReactNode {
  const t = useT();
  const { market, id = '', date = '' } = useLinkParams();
  return (
    <MarketGate market={market} title={t('train.title')}>
      <FoundRun name={{ trainId: id, serviceDate: date }}>{children}</FoundRun>
    </MarketGate>
  );
}

function FoundRun({
  name,
  children,
}: Props & { readonly name: RunName }): ReactNode {
  const t = useT();
  const trainRun = useTrainRun(name);
  if (trainRun) return children(trainRun);
  return (
    <Page title={t('train.unknown.title')}>
      <MissingRun name={name} onBack={goBack} onSwitchRun={switchLinkedRun} />
    </Page>
  );
}
