import { type Dot, type RunName } from '@train-timetable-map/timetable';
import { memo, type ReactNode } from 'react';

import { Row, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useSnapshot } from '@/features/timetable';
import { StatusTag, TrainBadge } from '@/features/train-ui';

import { formatDot } from '../../../domain/format-dot';

interface Props {
  readonly dot: Dot;
  readonly hasNamesake: boolean;
  readonly now: number;
  readonly onOpen: (run: RunName) => void;
}

export const DotRow = memo(function DotRow({
  dot,
  hasNamesake,
  now,
  onOpen,
}: Props): ReactNode {
  const texts = formatDot(useLocale(), useSnapshot(), dot, hasNamesake, now);
  return (
    <Row
      testID="train-row"
      aria-label={texts.spoken}
      leading={<TrainBadge train={texts.train} />}
      title={texts.name}
      detail={texts.day ?? undefined}
      subtitle={texts.journey}
      trailing={<StatusTag texts={texts.next} />}
      onPress={() => onOpen(texts.run)}
    >
      <Text variant="note" tone="muted">
        {texts.progress}
      </Text>
    </Row>
  );
});
