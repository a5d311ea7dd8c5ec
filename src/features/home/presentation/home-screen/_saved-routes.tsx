import type { ReactNode } from 'react';

import { Divided, EmptyState, Section } from '@/core/components';
import { useT } from '@/core/i18n';
import { useSavedRoutes } from '@/features/connections';
import { useMarket } from '@/features/timetable';

import { RouteRow } from './_route-row';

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
    <Section title={t('home.routes.heading')}>
      <Divided>
        {routes.map((route) => (
          <RouteRow key={route.id} route={route} />
        ))}
      </Divided>
      {routes.length === 0 && (
        <EmptyState icon="star" title={t('home.routes.empty')} />
      )}
    </Section>
  );
}
