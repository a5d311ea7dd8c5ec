import type { Locale } from '@/core/i18n/locale';
import {
  progressOf,
  type RunName,
  type Snapshot,
  type Train,
  trainRunOf,
} from '@/features/timetable/domain';
import {
  distinct,
  focusOf,
  sectionsName,
  sentence,
  servedStops,
  shortName,
  type TimeWords,
  wordProgress,
  wordTime,
} from '@/features/train-look/domain';

import { type Dot, setsOutAt } from './dots';

export interface DotWords {
  /** The first section, which the row opens. */
  readonly run: RunName;
  readonly train: Train;
  readonly name: string;
  /** "Chicago to Seattle and Portland". */
  readonly journey: string;
  readonly progress: string;
  /** The day it set out, as on its dot, where another run has the same number. */
  readonly day: string | null;
  /** Its next call, for the delay. */
  readonly next: TimeWords;
  readonly spoken: string;
}

export function wordDot(
  locale: Locale,
  snapshot: Snapshot,
  dot: Dot,
  hasNamesake: boolean,
  now: number
): DotWords {
  const { t, format } = locale;
  const sections = dot.map(({ run }) => trainRunOf(snapshot, run));
  const first = sections[0]!;
  const ends = (index: 0 | -1): string =>
    format.list(
      distinct(sections.map((it) => servedStops(it).at(index)!.station)).map(
        shortName
      )
    );
  const name = sectionsName(sections.map(({ train }) => train));
  const journey = t('train.journey', { from: ends(0), to: ends(-1) });
  const progress = wordProgress(locale, snapshot, first, now);
  const next = wordTime(
    locale,
    focusOf(first, progressOf(snapshot, first, now))
  );
  const setOut = setsOutAt(snapshot.timetable, dot[0]!.run);
  const spokenDay =
    hasNamesake && t('map.trains.day', { weekday: format.weekday(setOut) });
  return {
    run: { trainId: first.trainId, serviceDate: first.serviceDate },
    train: first.train,
    name,
    journey,
    progress,
    day: hasNamesake ? format.weekdayShort(setOut) : null,
    next,
    spoken: sentence(name, spokenDay, journey, progress, next.status?.spoken),
  };
}
