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
import { TimetableGate } from '@/features/timetable';
import type { RunName } from '@/features/timetable/domain';

import type { Trail } from '../_use-trail';
import { Opened } from './_opened';
import { RunningTrains } from './_running-trains';
import { usePaneFocus } from './_use-pane-focus';

/** The sheet's content: what is open, or else the running trains. */
export const Panes = memo(function Panes({
  trail,
}: {
  readonly trail: Trail;
}): ReactNode {
  const { selection, open } = trail;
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
  const openNearby = useCallback(() => open({ kind: 'nearby' }), [open]);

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
          <Opened trail={trail} onOpenRun={openRun} />
        </View>
      )}
    </TimetableGate>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.md },
  gone: { display: 'none' },
});
