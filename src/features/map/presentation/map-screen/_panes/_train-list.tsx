import {
  type coverageAt,
  type Dot,
  dotKey,
  incompleteEdgeIn,
  type RunName,
} from '@train-timetable-map/timetable';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, EmptyState, List } from '@/core/components';
import { useT } from '@/core/i18n';
import { useIsNow } from '@/core/time';
import { LocationPermissionRow, useLocationAccess } from '@/features/location';
import { useSnapshot } from '@/features/timetable';
import { IncompleteNotice } from '@/features/train-ui';

import { DotRow } from './_dot-row';
import type { ListedDots } from './_use-listed-dots';

interface Props {
  readonly listed: ListedDots;
  readonly coverage: ReturnType<typeof coverageAt>;
  readonly onOpenRun: (run: RunName) => void;
  readonly onLocated: () => void;
}

/** The row between the trains in view and the others. */
const TOGGLE = 'toggle';
type Item = Dot | typeof TOGGLE;

const keyOf = (item: Item): string =>
  item === TOGGLE ? item : String(dotKey(item, true));

/** The trains in view. The rest follow on request, for those who cannot pan. */
export function TrainList({
  listed: { dots, inView, outside, namesakes, now },
  coverage,
  onOpenRun,
  onLocated,
}: Props): ReactNode {
  const t = useT();
  const { timetable } = useSnapshot();
  const isNow = useIsNow();
  const access = useLocationAccess();
  const [showsOutside, setShowsOutside] = useState(false);
  const isKnown = coverage === 'current';
  const edge = isKnown ? incompleteEdgeIn(timetable, { from: now }) : null;

  const toggle = (
    <Button
      kind="link"
      label={t(
        showsOutside ? 'map.trains.hideOutside' : 'map.trains.showOutside'
      )}
      onPress={() => setShowsOutside(!showsOutside)}
    />
  );

  function empty(): ReactElement | null {
    if (dots.length > 0) {
      return <EmptyState icon="train" title={t('map.legend.none')} />;
    }
    return edge ? null : (
      <EmptyState
        icon={isKnown ? 'train' : 'calendar'}
        title={t(
          isKnown && !isNow ? 'time.noTrains' : `map.empty.${coverage}.title`
        )}
        message={t(`map.empty.${coverage}.message`)}
      />
    );
  }

  return (
    <List<Item>
      data={
        outside.length > 0
          ? [...inView, TOGGLE, ...(showsOutside ? outside : [])]
          : inView
      }
      extraData={now}
      keyExtractor={keyOf}
      renderItem={({ item }) =>
        item === TOGGLE ? (
          toggle
        ) : (
          <DotRow
            dot={item}
            hasNamesake={namesakes.has(item)}
            now={now}
            onOpen={onOpenRun}
          />
        )
      }
      ListHeaderComponent={
        <>
          <IncompleteNotice edge={edge} />
          {access && access !== 'granted' ? (
            <LocationPermissionRow onGranted={onLocated} />
          ) : null}
        </>
      }
      ListEmptyComponent={empty()}
    />
  );
}
