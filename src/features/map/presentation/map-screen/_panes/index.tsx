import type { RunName } from '@train-timetable-map/timetable';
import {
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { TimetableGate } from '@/features/timetable';

import type { CameraController } from '../../../domain/camera-controller';
import type { SelectionHistory } from '../_use-selection-history';
import type { ChooseFilter } from '../_use-train-filter';
import { Pane } from './_pane';
import { RunningTrains } from './_running-trains';
import { SelectionDetails } from './_selection-details';

/** Steps further back than this are let go, and open afresh. */
const KEPT_STEPS = 6;

interface Props {
  readonly history: SelectionHistory;
  /** Null until the screen has been measured. */
  readonly controller: CameraController | null;
  readonly onChooseFilter: ChooseFilter;
  readonly onNeedsRoom: () => void;
}

/** The sheet's content: what is open, or else the running trains. */
export const Panes = memo(function Panes({
  history,
  controller,
  ...actions
}: Props): ReactNode {
  const { selection, pending, open, swap, back, switchMarket } = history;
  const queries = pending ? [...history.queries, pending] : history.queries;
  const isOpen = !!pending || selection.kind !== 'none';
  const last = queries.length - 1;
  // A link that opens a train need not wait for a list that it hides.
  const [hasList, setHasList] = useState(!isOpen);
  if (!isOpen && !hasList) setHasList(true);
  // The map is started first, and loads while the list is made.
  const hasMap = useDeferredValue(controller !== null);

  const openRun = useCallback(
    (name: RunName) => open({ kind: 'train', name }),
    [open]
  );

  return (
    <TimetableGate>
      <View style={styles.panes}>
        {hasList && hasMap && controller && (
          <Pane isShown={!isOpen}>
            <RunningTrains
              {...actions}
              controller={controller}
              onOpenRun={openRun}
              onOpen={open}
            />
          </Pane>
        )}
        {queries.map(
          (query, step) =>
            query &&
            last - step < KEPT_STEPS && (
              <Pane key={step} autoFocus isShown={isOpen && step === last}>
                <SelectionDetails
                  query={query}
                  open={open}
                  swap={swap}
                  back={back}
                  switchMarket={switchMarket}
                  onOpenRun={openRun}
                />
              </Pane>
            )
        )}
      </View>
    </TimetableGate>
  );
});

const styles = StyleSheet.create({ panes: { flex: 1 } });
