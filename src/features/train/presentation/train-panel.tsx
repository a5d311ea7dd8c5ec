import type { RunName } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { MissingRun, useTrainRun } from './named-run';
import { TrainDetails, type TrainDetailsProps } from './train-details';

interface Props extends Omit<TrainDetailsProps, 'trainRun' | 'onSwitchRun'> {
  readonly run: RunName;
  /** For the same train on another day; by default it is opened like any. */
  readonly onSwitchRun?: (run: RunName) => void;
}

/** A run's details by its name, for a `Page` or a `Sheet`. */
export function TrainPanel({ run, ...rest }: Props): ReactNode {
  const trainRun = useTrainRun(run);
  const onSwitchRun = rest.onSwitchRun ?? rest.onOpenRun;
  return trainRun ? (
    <TrainDetails {...rest} trainRun={trainRun} onSwitchRun={onSwitchRun} />
  ) : (
    <MissingRun name={run} onBack={rest.onBack} onSwitchRun={onSwitchRun} />
  );
}
