import {
  distinct,
  type Dot,
  firstDepartureClock,
  progressOf,
  type RunName,
  shortName,
  type Snapshot,
  type Train,
  trainRunOf,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import {
  currentCallOf,
  formatProgress,
  formatTime,
  sectionsName,
  sentence,
  servedStops,
  type TimeTexts,
} from '@/features/train-ui/domain';

export interface DotTexts {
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
  readonly next: TimeTexts;
  readonly spoken: string;
}

export function formatDot(
  locale: Locale,
  snapshot: Snapshot,
  dot: Dot,
  hasNamesake: boolean,
  now: number
): DotTexts {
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
  const progress = formatProgress(locale, snapshot, first, now);
  const next = formatTime(
    locale,
    currentCallOf(first, progressOf(snapshot, first, now))
  );
  const setOut = firstDepartureClock(snapshot.timetable, dot[0]!.run);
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
