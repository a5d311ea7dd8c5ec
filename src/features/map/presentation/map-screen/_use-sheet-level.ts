import { useCallback, useState } from 'react';

import type { SheetLevel } from '@/core/components';

import { type Selection, toQuery } from '../../domain/selection';
import type { SelectionHistory } from './_use-selection-history';

interface Step {
  readonly id: string;
  readonly selection: Selection;
  readonly level: SheetLevel;
}

const isOtherDay = (from: Selection, to: Selection): boolean =>
  from.kind === 'train' &&
  to.kind === 'train' &&
  from.name.trainId === to.name.trainId &&
  from.name.serviceDate !== to.name.serviceDate;

/** The list leaves the screen to the map, and what is opened shares it. */
const firstLevel = (selection: Selection): SheetLevel =>
  selection.kind === 'none' ? 'low' : 'middle';

/** The sheet's height, which each step keeps for the way back. */
export function useSheetLevel({
  key,
  selection,
}: SelectionHistory): [
  level: SheetLevel,
  setLevel: (level: SheetLevel) => void,
  raiseIfLow: () => void,
] {
  // A link can give a step that is already there another query.
  const id = JSON.stringify([key, toQuery(selection)]);
  const [step, setStep] = useState<Step>({
    id,
    selection,
    level: firstLevel(selection),
  });
  const [left, setLeft] = useState<Readonly<Record<string, SheetLevel>>>({});
  if (step.id !== id) {
    setLeft({ ...left, [step.id]: step.level });
    const level = isOtherDay(step.selection, selection)
      ? step.level
      : firstLevel(selection);
    setStep({ id, selection, level: left[id] ?? level });
  }
  const setLevel = useCallback(
    (level: SheetLevel) =>
      setStep((now) => (now.level === level ? now : { ...now, level })),
    []
  );
  const raiseIfLow = useCallback(
    () =>
      setStep((now) =>
        now.level === 'low' ? { ...now, level: 'middle' } : now
      ),
    []
  );
  return [step.level, setLevel, raiseIfLow];
}
