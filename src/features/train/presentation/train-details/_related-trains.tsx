import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Row } from '@/core/components';
import { useT } from '@/core/i18n';
import { useSnapshot } from '@/features/timetable';
import type { RunName, TrainRun } from '@/features/timetable/domain';
import { TrainGlyph } from '@/features/train-look';
import { sentence, shortName } from '@/features/train-look/domain';

import { relatedRuns } from '../../domain/related-runs';

interface Props {
  readonly trainRun: TrainRun;
  readonly onOpenRun: (run: RunName) => void;
}

/** The sections coupled to the train, and the trains it turns into or from. */
export function RelatedTrains({ trainRun, onOpenRun }: Props): ReactNode {
  const t = useT();
  const snapshot = useSnapshot();
  const related = useMemo(
    () => relatedRuns(snapshot, trainRun),
    [snapshot, trainRun]
  );
  if (related.length === 0) return null;
  return (
    <View>
      {related.map(({ relation, trainRun: other, from, to }, index) => {
        const { train, trainId, serviceDate } = other;
        const title = t(`train.related.${relation}`, { train: train.fullName });
        const stretch = t('train.journey', {
          from: shortName(from),
          to: shortName(to),
        });
        return (
          <Row
            key={index}
            leading={<TrainGlyph train={train} small />}
            title={title}
            subtitle={stretch}
            aria-label={sentence(title, stretch)}
            onPress={() => onOpenRun({ trainId, serviceDate })}
          />
        );
      })}
    </View>
  );
}
