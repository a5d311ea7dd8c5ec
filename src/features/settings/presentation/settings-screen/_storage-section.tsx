import { type MarketCode, MEGABYTE } from '@train-timetable-map/timetable';
import { type ReactNode, useState } from 'react';

import { Dialog, Divided, RoundButton, Row, Section } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { usePreferences } from '@/features/preferences';

import { namedMarkets } from '../market-names';
import { useStorage } from './_use-storage';

/** The markets that take room on the device, each with a button to remove it. */
export function StorageSection(): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { marketCode } = usePreferences();
  const { stored, remove } = useStorage();
  const [asked, setAsked] = useState<MarketCode | null>(null);
  const markets = namedMarkets(locale).filter(({ value }) => stored[value]);
  if (markets.length === 0) return null;

  function sizeOf(code: MarketCode): string {
    const size = Math.max(0.1, (stored[code] ?? 0) / MEGABYTE);
    return t('settings.storage.size', {
      megabytes: format.number(size, size < 10 ? 1 : 0),
    });
  }
  const removalOf = (code: MarketCode): string =>
    t('settings.storage.removeMarket', {
      market: t(`settings.markets.${code}`),
    });

  return (
    <Section title={t('settings.storage.title')}>
      <Divided>
        {markets.map(({ value, label }) => (
          <Row
            key={value}
            testID="stored-market"
            title={label}
            subtitle={sizeOf(value)}
            trailing={
              <RoundButton
                icon="trash"
                tone="danger"
                label={removalOf(value)}
                onPress={() => setAsked(value)}
              />
            }
          />
        ))}
      </Divided>
      {asked && (
        <Dialog
          title={removalOf(asked)}
          message={[
            t('settings.storage.frees', { size: sizeOf(asked) }),
            t(`settings.storage.${asked === marketCode ? 'inUse' : 'returns'}`),
          ].join('\n\n')}
          onClose={() => setAsked(null)}
          actions={[
            { label: t('common.cancel'), onPress: () => setAsked(null) },
            {
              kind: 'danger',
              label: t('settings.storage.remove'),
              onPress() {
                setAsked(null);
                void remove(asked);
              },
            },
          ]}
        />
      )}
    </Section>
  );
}
