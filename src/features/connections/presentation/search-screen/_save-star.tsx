import type { Station } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { RoundButton } from '@/core/components';
import { useT } from '@/core/i18n';
import { useMarket } from '@/features/timetable';
import { sentence } from '@/features/train-ui/domain';

import { findRoute } from '../../domain/saved-routes';
import { useSavedRoutes, useSavedRoutesStore } from '../use-saved-routes';

interface Props {
  readonly from: Station;
  readonly to: Station;
  /** Tells it from the other stars of a page. */
  readonly name?: string;
}

export function SaveStar({ from, to, name }: Props): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const store = useSavedRoutesStore();
  const saved = findRoute(useSavedRoutes().data, {
    marketCode: code,
    fromStationId: from.id,
    toStationId: to.id,
  });
  return (
    <RoundButton
      icon="star"
      filled={Boolean(saved)}
      tone={saved && 'accent'}
      label={sentence(
        t(saved ? 'connections.route.remove' : 'connections.route.save'),
        name
      )}
      onPress={() => (saved ? store.remove(saved) : store.add(code, from, to))}
    />
  );
}
