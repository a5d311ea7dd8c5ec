import type { ReactNode } from 'react';

import { Tag, Text } from '@/core/components';
import { useFormat } from '@/core/i18n';
import { type Tone, useTextScale } from '@/core/theme';

import type { Status, TimeTexts } from '../domain/format-time';

const TONES: Readonly<Record<Status['kind'], Tone>> = {
  onTime: 'primary',
  early: 'accent',
  late: 'warning',
  withdrawn: 'danger',
};

/** The widths of "00:00", and of what may go with it, at normal text size. */
const WIDTH = { digits: 56, tilde: 12, half: 18, dayMark: 14 } as const;

/** The width that keeps a column of `CallTime`s in line. */
export function useTimeColumnWidth(
  hasDayMarks: boolean,
  hasEstimates: boolean
): number {
  const { hour12 } = useFormat();
  const scale = useTextScale();
  return (
    (WIDTH.digits +
      (hasEstimates ? WIDTH.tilde : 0) +
      (hour12 ? WIDTH.half : 0) +
      (hasDayMarks ? WIDTH.dayMark : 0)) *
    scale
  );
}

interface Props {
  readonly texts: TimeTexts;
  /** Grey, for a time that is past or of second rank. */
  readonly quiet?: boolean;
}

/** The expected time with its day mark, over the planned one if that differs. */
export function CallTime({ texts, quiet }: Props): ReactNode {
  const { parts, dayMark, planned, status } = texts;
  const isWithdrawn = status?.kind === 'withdrawn';
  const tone =
    quiet || isWithdrawn
      ? 'muted'
      : status && planned
        ? TONES[status.kind]
        : 'text';
  return (
    <>
      <Text
        variant={quiet ? 'body' : 'headline'}
        tone={tone}
        tabular
        struck={isWithdrawn}
      >
        {parts[0]}
        {parts[1] ? (
          <Text variant="caption" tone={tone}>{` ${parts[1]}`}</Text>
        ) : null}
        {dayMark ? (
          <Text variant="caption" tone="accent" strong>{` ${dayMark}`}</Text>
        ) : null}
      </Text>
      {planned ? (
        <Text variant="note" tone="muted" tabular struck>
          {planned}
        </Text>
      ) : null}
    </>
  );
}

/** "+5 min", "On time" or "Cancelled"; nothing without live data. */
export function StatusTag({
  texts: { status },
}: {
  readonly texts: Pick<TimeTexts, 'status'>;
}): ReactNode {
  return status && <Tag label={status.text} tone={TONES[status.kind]} />;
}
