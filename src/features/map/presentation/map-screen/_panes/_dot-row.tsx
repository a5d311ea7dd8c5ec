import type { RunName } from '@train-timetable-map/timetable';
import { memo, type ReactNode } from 'react';

import { Row, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useSnapshot } from '@/features/timetable';
import { StatusTag, TrainGlyph } from '@/features/train-ui';

import type { Dot } from '../../../domain/dots';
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
  const words = formatDot(useLocale(), useSnapshot(), dot, hasNamesake, now);
  return (
    <Row
      testID="train-row"
      aria-label={words.spoken}
      leading={<TrainGlyph train={words.train} />}
      title={words.name}
      detail={words.day ?? undefined}
      subtitle={words.journey}
      trailing={<StatusTag words={words.next} />}
      onPress={() => onOpen(words.run)}
    >
      <Text variant="note" tone="muted">
        {words.progress}
      </Text>
    </Row>
  );
});
