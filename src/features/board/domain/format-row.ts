import type { BoardKind, BoardRow } from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import {
  distinct,
  formatCountdown,
  formatTime,
  sectionsName,
  sentence,
  shortName,
  type TimeTexts,
} from '@/features/train-ui/domain';

export interface RowTexts {
  readonly time: TimeTexts;
  /** "in 12 min", when the train is near. */
  readonly countdown: string | null;
  /** The destinations, or "From" the origins. */
  readonly place: string;
  readonly name: string;
  readonly via: string | null;
  /** One for each section where their ends differ: "27 to Portland". */
  readonly sections: readonly { text: string; spoken: string }[];
  /** The whole row as one sentence. */
  readonly spoken: string;
}

export function formatRow(
  locale: Locale,
  row: BoardRow,
  kind: BoardKind,
  now: number
): RowTexts {
  const { t, format } = locale;
  const { sections, platform } = row;
  const time = formatTime(locale, row);
  const countdown = formatCountdown(locale, row, now);
  const ends = distinct(sections.map(({ end }) => end));
  const place =
    ends.length > 1 ? format.list(ends.map(shortName)) : ends[0]!.name;
  const name = sectionsName(sections.map(({ train }) => train));
  const via =
    row.via.length > 0
      ? t('board.via', { stops: row.via.map(shortName).join(', ') })
      : null;
  return {
    time,
    countdown: countdown?.text ?? null,
    place: kind === 'departures' ? place : t('board.from', { place }),
    name,
    via,
    sections: (ends.length > 1 ? sections : []).map(({ train, end }) => {
      const named = (label: string): string =>
        t(`board.section.${kind}`, { train: label, place: shortName(end) });
      return {
        text: named(train.number || train.fullName),
        spoken: named(train.fullName),
      };
    }),
    spoken: sentence(
      t(`board.spoken.${kind}`, { time: time.spoken, train: name, place }),
      countdown?.spoken,
      platform && t('train.platform', { platform }),
      via
    ),
  };
}
