import {
  coverageAt,
  type Dot,
  dotKey,
  incompleteEdgeIn,
  type RunName,
} from '@train-timetable-map/timetable';
import { memo, type ReactNode } from 'react';

import { EmptyState, List, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { useIsNow } from '@/core/time';
import { LocationPermissionRow, useLocationAccess } from '@/features/location';
import { useSnapshot } from '@/features/timetable';
import { IncompleteNotice } from '@/features/train-ui';

import { DotRow } from './_dot-row';
import { useDots } from './_use-dots';

interface Props {
  readonly onOpenRun: (run: RunName) => void;
  readonly onLocated: () => void;
}

const keyOf = (dot: Dot): string => String(dotKey(dot, true));

export const RunningTrains = memo(function RunningTrains({
  onOpenRun,
  onLocated,
}: Props): ReactNode {
  const t = useT();
  const { timetable, live } = useSnapshot();
  const { dots, namesakes, now } = useDots();
  const isNow = useIsNow();
  const scheduled = isNow ? 'map.trains.scheduled' : 'time.scheduled';
  const access = useLocationAccess();
  const count = dots.reduce((sum, dot) => sum + dot.length, 0);
  const coverage = coverageAt(timetable, now);
  const isKnown = count > 0 || coverage === 'current';
  const edge = isKnown ? incompleteEdgeIn(timetable, { from: now }) : null;
  return (
    <>
      <TitleBlock
        title={
          isKnown ? t('map.trains.count', { count }) : t('map.trains.title')
        }
        subtitle={
          isKnown ? t(live ? 'map.trains.running' : scheduled) : undefined
        }
      />
      <List
        data={dots}
        extraData={now}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <DotRow
            dot={item}
            hasNamesake={namesakes.has(item)}
            now={now}
            onOpen={onOpenRun}
          />
        )}
        ListHeaderComponent={
          <>
            <IncompleteNotice edge={edge} />
            {access && access !== 'granted' ? (
              <LocationPermissionRow onGranted={onLocated} />
            ) : null}
          </>
        }
        ListEmptyComponent={
          edge ? null : (
            <EmptyState
              icon={isKnown ? 'train' : 'calendar'}
              title={t(
                isKnown && !isNow
                  ? 'time.noTrains'
                  : `map.empty.${coverage}.title`
              )}
              message={t(`map.empty.${coverage}.message`)}
            />
          )
        }
      />
    </>
  );
});
