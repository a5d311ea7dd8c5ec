import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Card, Page, SearchCardButton, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { AdSlot } from '@/features/ads';
import { StarredStations } from '@/features/board';
import { FollowedTrains } from '@/features/follow';
import { FindConnectionRow } from '@/features/search';
import {
  TimetableGate,
  TimetableNotices,
  useIsRefreshing,
  useMarket,
} from '@/features/timetable';
import { useOwnMarket } from '@/features/train-ui';

import { RunningCard } from './_running-card';
import { SavedRoutes } from './_saved-routes';

export function HomeScreen(): ReactNode {
  useOwnMarket();
  const t = useT();
  const { code } = useMarket();
  // A link's screen has Home behind it, and need not wait for Home's map.
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);
  return (
    <Page title={t('common.tabs.home')} scrolls>
      <TitleBlock
        title={t(`settings.markets.${code}`)}
        subtitle={t('common.appName')}
      />
      <SearchCardButton
        label={t('search.prompt')}
        loading={useIsRefreshing()}
        onPress={() => router.navigate('/search?focus=1')}
      />
      <TimetableNotices />
      <TimetableGate>
        {wasShown && <RunningCard />}
        <Card>
          <FindConnectionRow />
        </Card>
      </TimetableGate>
      <StarredStations />
      <SavedRoutes />
      <FollowedTrains />
      <AdSlot placement="home" />
    </Page>
  );
}
