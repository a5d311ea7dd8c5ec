import {
  Activity,
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { BoardPanel } from '@/features/board';
import { TimetableGate } from '@/features/timetable';
import type { RunName } from '@/features/timetable/domain';
import { TrainPanel } from '@/features/train';

import type { Trail } from '../_use-trail';
import { Choice } from './_choice';
import { Nearby } from './_nearby';
import { RunningTrains } from './_running-trains';
import { usePaneFocus } from './_use-pane-focus';

/** The sheet's content: what is open, or else the running trains. */
export const Panes = memo(function Panes({
  trail,
}: {
  readonly trail: Trail;
}): ReactNode {
  const { selection, open, swap, back } = trail;
  const isOpen = selection.kind !== 'none';
  // Putting the list to rest takes longer than showing what was opened.
  const isListResting = useDeferredValue(isOpen) && isOpen;
  const pane = usePaneFocus(selection);
  // A link that opens a train need not wait for a list that it hides.
  const [hasList, setHasList] = useState(!isOpen);
  if (!isOpen && !hasList) setHasList(true);

  const openRun = useCallback(
    (name: RunName) => open({ kind: 'train', name }),
    [open]
  );
  const openStation = useCallback(
    (id: string) => open({ kind: 'station', id }),
    [open]
  );
  const openNearby = useCallback(() => open({ kind: 'nearby' }), [open]);
  const shared = { onBack: back, onOpenRun: openRun };

  function opened(): ReactNode {
    switch (selection.kind) {
      case 'train':
        return (
          <TrainPanel
            {...shared}
            besideMap
            run={selection.name}
            onOpenStation={openStation}
            onSwitchRun={(name) => swap({ kind: 'train', name })}
          />
        );
      case 'station':
        return (
          <BoardPanel
            {...shared}
            key={selection.id}
            besideMap
            stationId={selection.id}
          />
        );
      case 'choice':
        return (
          <Choice {...shared} choice={selection} onOpenStation={openStation} />
        );
      case 'nearby':
        return <Nearby onBack={back} onOpenStation={openStation} />;
    }
  }

  return (
    <TimetableGate>
      {hasList && (
        // Hidden, it stops ticking and keeps its place for the way back.
        <Activity mode={isListResting ? 'hidden' : 'visible'}>
          <View style={[styles.pane, isOpen && styles.gone]}>
            <RunningTrains onOpenRun={openRun} onLocated={openNearby} />
          </View>
        </Activity>
      )}
      {isOpen && (
        <View ref={pane} collapsable={false} tabIndex={-1} style={styles.pane}>
          {opened()}
        </View>
      )}
    </TimetableGate>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.md },
  gone: { display: 'none' },
});
