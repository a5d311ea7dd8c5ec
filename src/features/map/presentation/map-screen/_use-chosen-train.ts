import {
  namedRun,
  type Position,
  progressOf,
  type Station,
} from '@train-timetable-map/timetable';
import { useMemo } from 'react';

import { useSnapshotIfReady } from '@/features/timetable';

import { NO_FEATURES } from '../../domain/geojson-text';
import { pieceInUse, pieceText, routeOf, routeText } from '../../domain/route';
import type { Selection } from '../../domain/selection';
import { stopsPassed, stopsText } from '../../domain/stations';

interface ChosenTrain {
  readonly sources: Record<'route' | 'piece' | 'stops', string>;
  readonly stations: readonly Station[];
  /** Null unless it is under way. */
  readonly position: Position | null;
}

/** The highlight of the train that is open, or nothing. */
export function useChosenTrain(selection: Selection, now: number): ChosenTrain {
  const snapshot = useSnapshotIfReady();
  const chosen = useMemo(() => {
    if (!snapshot || selection.kind !== 'train') return undefined;
    const trainRun = namedRun(snapshot, selection.name);
    if (!trainRun) return undefined;
    const route = routeOf(snapshot.timetable, trainRun);
    const stations = trainRun.stops.map(({ station }) => station);
    return { snapshot, trainRun, route, stations };
  }, [snapshot, selection]);

  const moment = useMemo(() => {
    if (!chosen) return undefined;
    const progress = progressOf(chosen.snapshot, chosen.trainRun, now);
    return {
      position: progress.state === 'running' ? progress.position : null,
      inUse: pieceInUse(chosen.route, progress),
      passed: stopsPassed(chosen.trainRun, progress),
      piece: pieceText(chosen.route, progress),
    };
  }, [chosen, now]);

  const { inUse = 0, passed = 0 } = moment ?? {};
  const route = useMemo(
    () => (chosen ? routeText(chosen.route, inUse) : NO_FEATURES),
    [chosen, inUse]
  );
  const stops = useMemo(
    () => (chosen ? stopsText(chosen.trainRun, passed) : NO_FEATURES),
    [chosen, passed]
  );
  return {
    sources: { route, stops, piece: moment?.piece ?? NO_FEATURES },
    stations: chosen?.stations ?? [],
    position: moment?.position ?? null,
  };
}
