import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Page, RoundButton } from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { useLinkParams } from '@/core/use-link-params';
import { useMarket, useSnapshot } from '@/features/timetable';
import { type BoardStart, mapPath, runPath } from '@/features/timetable/domain';
import { MarketGate } from '@/features/train-ui';

import { readStart } from '../domain/read-start';
import { BoardPanel } from './board-panel';

export function StationScreen(): ReactNode {
  const t = useT();
  const { market, id = '', kind, at } = useLinkParams();
  return (
    <MarketGate market={market} title={t('board.title')}>
      <StationPage
        key={`${id}:${kind}:${at}`}
        id={id}
        start={readStart(kind, at)}
      />
    </MarketGate>
  );
}

interface PageProps {
  readonly id: string;
  readonly start?: BoardStart;
}

function StationPage({ id, start }: PageProps): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const station = useSnapshot().timetable.findStation(id);
  return (
    <Page title={station?.name ?? t('board.unknown.title')}>
      <BoardPanel
        stationId={id}
        start={start}
        onBack={goBack}
        onOpenRun={(run) => router.push(runPath(code, run))}
        trailing={
          <RoundButton
            icon="map"
            label={t('train.showOnMap')}
            onPress={() => router.dismissTo(mapPath(code, { station: id }))}
          />
        }
      />
    </Page>
  );
}
