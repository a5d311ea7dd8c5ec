import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import {
  Card,
  Divider,
  Heading,
  Page,
  Row,
  Section,
  Text,
  TitleBlock,
} from '@/core/components';
import { useLocale } from '@/core/i18n';
import { AccountBlock } from '@/features/account';
import { NotificationsHint, NotificationsRow } from '@/features/follow';
import { LocationPermissionRow } from '@/features/location';
import { usePreferences, useSetPreferences } from '@/features/preferences';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales';

import { namedMarkets } from '../market-names';
import { MarketSources } from '../market-sources';
import { useDownloads } from '../use-downloads';
import { ChoiceRow } from './_choice-row';
import { PrivacyStatement } from './_privacy-statement';
import { StorageSection } from './_storage-section';

const FROM_DEVICE = 'device' as const;

export function SettingsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { marketCode, language } = usePreferences();
  const set = useSetPreferences();
  const downloads = useDownloads();
  const markets = useMemo(() => namedMarkets(locale), [locale]);
  const version = Constants.expoConfig?.version;

  return (
    <Page title={t('common.tabs.settings')} scrolls>
      <TitleBlock title={t('common.tabs.settings')} />
      <Card>
        <ChoiceRow
          icon="globe"
          tone="primary"
          title={t('settings.market')}
          choices={markets}
          value={marketCode}
          onChange={(code) => set({ marketCode: code })}
        />
        <Divider />
        <ChoiceRow
          icon="language"
          tone="accent"
          title={t('settings.language')}
          choices={[
            { value: FROM_DEVICE, label: t('settings.deviceLanguage') },
            ...LANGUAGES.map((value) => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={language ?? FROM_DEVICE}
          onChange={(chosen) =>
            set({ language: chosen === FROM_DEVICE ? null : chosen })
          }
        />
      </Card>
      <Card>
        <NotificationsRow />
        <Divider />
        <LocationPermissionRow />
      </Card>
      <NotificationsHint />
      <Section title={t('settings.account')}>
        <AccountBlock />
      </Section>
      <Section title={t('settings.sources.title')}>
        <MarketSources code={marketCode} downloads={downloads} />
        <Divider />
        <Row
          title={t('settings.sources.all')}
          onPress={() => router.push('/sources')}
        />
      </Section>
      <StorageSection />
      <PrivacyStatement />
      <View>
        <Heading>{t('settings.about')}</Heading>
        <Text variant="detail">{t('settings.disclaimer')}</Text>
      </View>
      {version && (
        <Text variant="note" tone="muted">
          {t('settings.version', { version })}
        </Text>
      )}
    </Page>
  );
}
