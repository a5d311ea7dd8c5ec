import type { ReactNode } from 'react';

import type { RideName } from '@/features/timetable/domain';

import { MissingRun } from './missing-run';
import { TrainDetails, type TrainDetailsProps } from './train-details';
import { useTrainRun } from './use-train-run';

interface Props extends Omit<
  TrainDetailsProps,
  'trainRun' | 'ends' | 'onSwitchRun'
> {
  readonly run: RideName;
  /** For the same train on another day or with other stops; by default it is opened like any. */
  readonly onSwitchRun?: (ride: RideName) => void;
}

/** A run's details by its name, for a `Page` or a `Sheet`. */
export function TrainPanel({ run, ...rest }: Props): ReactNode {
  const trainRun = useTrainRun(run);
  const onSwitchRun = rest.onSwitchRun ?? rest.onOpenRun;
  return trainRun ? (
    <TrainDetails
      {...rest}
      trainRun={trainRun}
      ends={run}
      onSwitchRun={onSwitchRun}
    />
  ) : (
    <MissingRun name={run} onBack={rest.onBack} onSwitchRun={onSwitchRun} />
  );
}
