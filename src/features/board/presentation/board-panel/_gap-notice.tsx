import { type BoardKind, DAY } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useSnapshot } from '@/features/timetable';

import type { Gap } from '../../domain/board-lines';

interface Props {
  readonly gap: Gap;
  readonly kind: BoardKind;
  readonly onNow?: () => void;
  readonly children?: ReactNode;
}

export function GapNotice({ gap, kind, onNow, children }: Props): ReactNode {
  const { t, format } = useLocale();
  const { firstFullDay, lastDay } = useSnapshot().timetable;
  const date = format.dateWithYear(
    (gap === 'before' ? firstFullDay : lastDay) * DAY
  );
  return (
    <EmptyState
      icon={gap === 'noTrains' ? 'train' : 'calendar'}
      tone={gap === 'ended' ? 'warning' : 'muted'}
      title={t(`board.${gap}.title`)}
      message={
        gap === 'noTrains'
          ? t(`board.noTrains.${kind}`, { date })
          : t(`board.${gap}.message`, { date })
      }
      action={onNow && { label: t('board.backToNow'), onPress: onNow }}
    >
      {children}
    </EmptyState>
  );
}
