import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Divided, Row, Section } from '@/core/components';
import { useT } from '@/core/i18n';
import {
  SnapshotProvider,
  useMarket,
  useSnapshotIfReady,
} from '@/features/timetable';
import { runPath, stationPath } from '@/features/timetable/domain';

import type { StarredStation } from '../../domain/starred-stations';
import { NextDepartures } from '../next-departures';
import { StarButton } from '../star-button';
import { useStars } from '../use-stars';

const DEPARTURES = 3;

/** The active market's stations with their next departures, then the others. */
export function StarredStations(): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const stars = useStars();
  if (stars.length === 0) return null;
  const rank = (star: StarredStation): number =>
    Number(star.marketCode !== code);
  return (
    <Section title={t('board.star.heading')}>
      <Divided>
        {[...stars]
          .sort((a, b) => rank(a) - rank(b))
          .map((star) => (
            <Starred key={`${star.marketCode}:${star.stationId}`} {...star} />
          ))}
      </Divided>
    </Section>
  );
}

function Starred({ marketCode, stationId, name }: StarredStation): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const snapshot = useSnapshotIfReady();
  if (!snapshot || marketCode !== code) {
    return (
      <Row
        title={name}
        subtitle={t(`settings.markets.${marketCode}`)}
        onPress={() => router.push(stationPath(marketCode, stationId))}
      />
    );
  }
  const station = snapshot.timetable.findStation(stationId);
  return (
    <SnapshotProvider value={snapshot}>
      {station ? (
        <NextDepartures
          station={station}
          count={DEPARTURES}
          onPress={() => router.push(stationPath(code, station.id))}
          onOpenRun={(ride) => router.push(runPath(code, ride))}
        />
      ) : (
        <Row
          title={name}
          subtitle={t('board.unknown.title')}
          trailing={<StarButton station={{ id: stationId, name }} />}
        />
      )}
    </SnapshotProvider>
  );
}
