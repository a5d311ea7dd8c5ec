import type { MarketCode, Snapshot } from '@train-timetable-map/timetable';
import { type ReactNode, useState } from 'react';

import { Page, Scroll, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { usePreferences } from '@/features/preferences';
import {
  SnapshotProvider,
  TimetableGate,
  useLinkedMarket,
  useMarket,
  useSnapshotIfReady,
} from '@/features/timetable';

import { NotFound } from './not-found';

interface Props {
  /** As the link has it. A link without one means the active market. */
  readonly market: string | undefined;
  /** Heads the page until `children` can be shown. */
  readonly title: string;
  readonly children: ReactNode;
}

/**
 * The market's snapshot. While another market is in front, its timetable stays,
 * so that Back finds the screen as it was left.
 */
function useMarketSnapshot(code: MarketCode | undefined): Snapshot | null {
  const shown = useSnapshotIfReady();
  const own = useMarket().code === code ? shown : null;
  const [kept, setKept] = useState<{ code?: MarketCode; snapshot: Snapshot }>();
  if (own && own.timetable !== kept?.snapshot.timetable) {
    setKept({ code, snapshot: { timetable: own.timetable, live: null } });
  }
  return own ?? (kept && kept.code === code ? kept.snapshot : null);
}

/** Shows `children` in a link's market, once its timetable is there. */
export function MarketGate({ market, title, children }: Props): ReactNode {
  const t = useT();
  const { marketCode } = usePreferences();
  const linked = useLinkedMarket(market);
  const wanted = market ? linked : marketCode;
  const active = useMarket().code;
  const snapshot = useMarketSnapshot(wanted);

  if (snapshot) {
    return <SnapshotProvider value={snapshot}>{children}</SnapshotProvider>;
  }
  return (
    <Page title={title}>
      <TitleBlock title={title} onBack={goBack} />
      {wanted === undefined && (
        <NotFound
          title={t('train.unknownMarket.title')}
          message={t('train.unknownMarket.message', { code: market ?? '' })}
        />
      )}
      {wanted === active && (
        <Scroll>
          <TimetableGate>{null}</TimetableGate>
        </Scroll>
      )}
    </Page>
  );
}
