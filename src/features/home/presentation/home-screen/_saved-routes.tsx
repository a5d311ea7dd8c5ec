import type { ReactNode } from 'react';

import { Card, EmptyState, Heading } from '@/core/components';
import { useT } from '@/core/i18n';
import { useSavedRoutes } from '@/features/connections';
import { useMarket } from '@/features/timetable';

import { RouteCard } from './_route-card';

/** The active market's routes, then those of the others. */
export function SavedRoutes(): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const { status, data } = useSavedRoutes();
  if (status === 'loading') return null;
  const routes = [
    ...data.filter(({ marketCode }) => marketCode === code),
    ...data.filter(({ marketCode }) => marketCode !== code),
  ];
  return (
    <>
      <Heading>{t('home.routes.heading')}</Heading>
      {routes.map((route) => (
        <RouteCard key={route.id} route={route} />
      ))}
      {routes.length === 0 && (
        <Card>
          <EmptyState icon="star" title={t('home.routes.empty')} />
        </Card>
      )}
    </>
  );
}
