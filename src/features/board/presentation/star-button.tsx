import type { Station } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { RoundButton } from '@/core/components';
import { useT } from '@/core/i18n';
import { useMarket, useSnapshot } from '@/features/timetable';

import { useStars, useStarsStore } from './use-stars';

interface Props {
  readonly station: Pick<Station, 'id' | 'name'>;
}

export function StarButton({ station: { id, name } }: Props): ReactNode {
  const t = useT();
  const store = useStarsStore();
  const { code } = useMarket();
  const { timetable } = useSnapshot();
  // An update can make the starred id that of a platform.
  const star = useStars().find(
    ({ marketCode, stationId }) =>
      marketCode === code &&
      (timetable.findStation(stationId)?.id ?? stationId) === id
  );
  return (
    <RoundButton
      kind="bare"
      icon="star"
      tone="accent"
      filled={Boolean(star)}
      label={t(star ? 'board.star.remove' : 'board.star.add')}
      onPress={() =>
        void (star
          ? store.remove(star)
          : store.add({ marketCode: code, stationId: id, name }))
      }
    />
  );
}
