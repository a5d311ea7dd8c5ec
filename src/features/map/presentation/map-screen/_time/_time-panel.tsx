import { memo, type ReactNode, useContext, useMemo } from 'react';

import { BlurPanel } from '@/core/components';
import { size, space, themedStyles } from '@/core/theme';
import { ShownTimeContext, useIsNow } from '@/core/time';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';

import { clockStation } from '../../../domain/shown-day';
import { DateRow } from './_date-row';
import { SliderRow } from './_slider-row';

/** Chooses the shown time. Closed, it still names any time that is not now. */
export const TimePanel = memo(function TimePanel({
  isOpen,
}: {
  readonly isOpen: boolean;
}): ReactNode {
  const styles = useStyles();
  const shown = useContext(ShownTimeContext);
  const isNow = useIsNow();
  const market = useMarket();
  const timetable = useSnapshotIfReady()?.timetable;
  const place = useMemo(
    () => timetable && clockStation(timetable, market),
    [timetable, market]
  );
  if (!shown || !timetable || !place || (isNow && !isOpen)) return null;
  const shared = { shown, timetable, place };
  return (
    <BlurPanel
      testID="time-panel"
      style={[styles.panel, !isNow && styles.chosen]}
    >
      <DateRow {...shared} />
      {isOpen && <SliderRow {...shared} />}
    </BlurPanel>
  );
});

const useStyles = themedStyles((colors) => ({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.card,
    marginBottom: space.xs,
    padding: space.xs,
    borderWidth: space.hair,
  },
  chosen: { borderColor: colors.accent },
}));
