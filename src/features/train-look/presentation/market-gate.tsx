import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Page, Scroll, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { usePreferences, useSetPreferences } from '@/features/preferences';
import {
  TimetableGate,
  useMarket,
  useSnapshotIfReady,
} from '@/features/timetable';
import { MARKET_CODES } from '@/features/timetable/domain';

import { NotFound } from './not-found';

interface Props {
  /** As the link has it. A link without one means the active market. */
  readonly market: string | undefined;
  /** Heads the page until `children` can be shown. */
  readonly title: string;
  readonly children: ReactNode;
}

/** Switches to a link's market, and shows `children` only in its timetable. */
export function MarketGate({ market, title, children }: Props): ReactNode {
  const t = useT();
  const { marketCode } = usePreferences();
  const setPreferences = useSetPreferences();
  const isFocused = useIsFocused();
  const active = useMarket().code;
  const isReady = useSnapshotIfReady() !== null;
  const wanted = market
    ? MARKET_CODES.find((code) => code === market.toUpperCase())
    : marketCode;

  const mustSwitch = isFocused && wanted !== undefined && wanted !== marketCode;
  useEffect(() => {
    if (mustSwitch) setPreferences({ marketCode: wanted });
    // Once per switch: a change that cannot be saved must not be tried forever.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [mustSwitch, wanted]);

  if (wanted === active && isReady) {
    return <TimetableGate>{children}</TimetableGate>;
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
