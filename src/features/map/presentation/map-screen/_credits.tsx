import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Dialog, Heading, Icon, Row } from '@/core/components';
import { useT } from '@/core/i18n';
import { useOpenLink } from '@/core/shell';
import { size } from '@/core/theme';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';

import { BASEMAP_CREDITS } from '../../basemap/credits';

export function Credits({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactNode {
  const t = useT();
  const openLink = useOpenLink();
  const { feeds } = useMarket();
  const isSample = useSnapshotIfReady()?.timetable.report.isSample;
  const row = (
    name: string,
    licence: string | null,
    url: string
  ): ReactNode => (
    <Row
      key={name}
      role="link"
      title={name}
      subtitle={licence ?? undefined}
      chevron={false}
      trailing={<Icon name="external" size={size.iconSmall} tone="muted" />}
      onPress={() => openLink(url)}
    />
  );
  return (
    <Dialog
      title={t('map.credits.title')}
      message={t('map.credits.message')}
      onClose={onClose}
    >
      <View>
        <Heading>{t('map.credits.timetable')}</Heading>
        {isSample ? (
          <Row title={t('timetable.notices.sample')} />
        ) : (
          feeds.map((feed) => row(feed.credit, feed.licence, feed.homepage))
        )}
        <Heading>{t('map.credits.map')}</Heading>
        {BASEMAP_CREDITS.map(({ name, licence, url }) =>
          row(name, licence, url)
        )}
      </View>
    </Dialog>
  );
}
