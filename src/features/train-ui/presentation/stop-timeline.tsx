import type { Day, Station, StopTime } from '@train-timetable-map/timetable';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useAfterPaint } from '@/core/after-paint';
import { Icon, Text, TimelineStop } from '@/core/components';
import { useLocale } from '@/core/i18n';
import type { BoardStart } from '@/features/timetable/domain';

import { formatStops } from '../domain/format-stops';
import { type ByEnd, riddenStops, RIDE_ENDS } from '../domain/ride';
import { useTimeColumnWidth } from './call-time';
import { StopRow, type StopState } from './stop-row';

interface Props {
  readonly stops: readonly StopTime[];
  readonly color: string;
  /** Day marks count from it; by default from the first departure's date. */
  readonly baseDay?: Day;
  /** The stop that the train stands at or comes to next. */
  readonly current?: { readonly stop: number; readonly isAtStop: boolean };
  /** The user's stops. The part between them is marked. */
  readonly mine?: ByEnd<StopTime>;
  /** The sheet opens too low to show any stop, so they can follow a frame later. */
  readonly isBelowFold?: boolean;
  readonly onOpenStation?: (station: Station, board: BoardStart) => void;
}

/** Fewer passed stops than this are not worth a tap to unfold. */
const LEAST_FOLDED = 3;

/** The rest lie below the fold, and follow at once. */
const FIRST_PAINT_STOPS = 4;

/** Early stops are folded away, which keeps the next or the user's in view. */
export function StopTimeline({
  stops,
  color,
  baseDay,
  current,
  mine = {},
  isBelowFold,
  onOpenStation,
}: Props): ReactNode {
  const locale = useLocale();
  const currentStop = current?.stop;
  const texts = useMemo(
    () => formatStops(locale, stops, baseDay, currentStop),
    [locale, stops, baseDay, currentStop]
  );
  const limit = useAfterPaint(Infinity, isBelowFold ? 1 : FIRST_PAINT_STOPS);
  const timeColumnWidth = useTimeColumnWidth(
    texts.some(({ time }) => time.dayMark),
    texts.some(({ time }) => time.clock.startsWith('~'))
  );
  // Fixed at opening, so that no stop vanishes under the reader's eyes.
  const [folded, setFolded] = useState(() => {
    const own = mine.boarding ?? mine.alighting;
    const passed = (currentStop ?? 0) - 2;
    const beforeOwn = own && stops.indexOf(own) - 1;
    const count = currentStop
      ? Math.min(passed, beforeOwn ?? passed)
      : (beforeOwn ?? 0);
    return count >= LEAST_FOLDED ? count : 0;
  });

  const ridden = riddenStops(stops, mine);

  function ownLabel(stop: StopTime): string | undefined {
    const end = RIDE_ENDS.find((end) => mine[end] === stop);
    if (!end) return undefined;
    return locale.t(
      mine.boarding && mine.alighting ? `ride.end.${end}` : 'ride.myStop'
    );
  }

  function stateOf(index: number): StopState {
    if (!current || index > current.stop) return 'ahead';
    if (index < current.stop) return 'passed';
    if (current.isAtStop) return 'current';
    return index === 0 ? 'first' : 'next';
  }

  return (
    <View>
      {texts.map((stop, index) => {
        if (index > 1 && index <= folded) return null;
        if (index >= folded + limit) return null;
        if (index === 1 && folded > 0) {
          return (
            <TimelineStop
              key="folded"
              leading={<View style={{ width: timeColumnWidth }} />}
              mark={<Icon name="chevronDown" tone="accent" />}
              onPress={() => setFolded(0)}
            >
              <Text variant="detail" tone="accent" strong>
                {locale.t('train.stops.showEarlier', { count: folded })}
              </Text>
            </TimelineStop>
          );
        }
        return (
          <StopRow
            key={index}
            texts={stop}
            state={stateOf(index)}
            isRidden={ridden.includes(stops[index]!)}
            ownLabel={ownLabel(stops[index]!)}
            isFirst={index === 0}
            isLast={index === texts.length - 1}
            showsRide={index > 0 || folded === 0}
            color={color}
            timeColumnWidth={timeColumnWidth}
            onOpen={onOpenStation}
          />
        );
      })}
    </View>
  );
}
