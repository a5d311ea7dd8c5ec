import type { ReactNode } from 'react';

import { Page, Scroll, Section, TitleBlock } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { goBack } from '@/core/shell';

import { namedMarkets } from './market-names';
import { MarketSources } from './market-sources';
import { useDownloads } from './use-downloads';

export function SourcesScreen(): ReactNode {
  const locale = useLocale();
  const downloads = useDownloads();
  const title = locale.t('settings.sources.title');
  return (
    <Page title={title}>
      <TitleBlock title={title} onBack={goBack} />
      <Scroll>
        {namedMarkets(locale).map(({ value, label }) => (
          <Section key={value} title={label}>
            <MarketSources code={value} downloads={downloads} />
          </Section>
        ))}
      </Scroll>
    </Page>
  );
}
