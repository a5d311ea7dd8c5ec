import { DAY, formatDay } from '@train-timetable-map/timetable';
import { createContext, type ReactNode, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's entry would add its agenda and timeline to the bundle.
import Calendar from 'react-native-calendars/src/calendar';

import { firstWeekday, useFormat, useT } from '../../i18n';
import { radius, size, space, themedStyles, useColors } from '../../theme';
import { Press } from '../press';
import { RoundButton } from '../round-button';
import { Text } from '../text';

/** Days are given by their midnight, in wall-clock seconds. */
interface Props {
  readonly chosen: number;
  readonly today: number;
  readonly onChoose: (midnight: number) => void;
}

interface HeaderProps {
  readonly month: Pick<Date, 'getFullYear' | 'getMonth'>;
  readonly addMonth: (count: number) => void;
  /** 0 for Sunday. */
  readonly firstDay: number;
}

/** The calendar memoises its cells, so they learn of changes by context. */
const GridContext = createContext<Props | null>(null);

const A_SUNDAY = 3 * DAY;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

const BARE = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

export function MonthGrid(props: Props): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < size.dialog;
  return (
    <GridContext value={props}>
      <Calendar
        current={formatDay(props.chosen / DAY)}
        firstDay={firstWeekday()}
        hideExtraDays
        customHeader={Header}
        dayComponent={Cell}
        theme={BARE}
        style={[styles.calendar, isNarrow && styles.narrow]}
      />
    </GridContext>
  );
}

function Header({ month, addMonth, firstDay }: HeaderProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <>
      <View style={styles.line}>
        <RoundButton
          icon="chevronLeft"
          kind="bare"
          label={t('common.picker.previousMonth')}
          repeats
          onPress={() => addMonth(-1)}
        />
        <Text
          variant="headline"
          centered
          aria-live="polite"
          style={styles.share}
        >
          {format.month(Date.UTC(month.getFullYear(), month.getMonth()) / 1000)}
        </Text>
        <RoundButton
          icon="chevronRight"
          kind="bare"
          label={t('common.picker.nextMonth')}
          repeats
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {WEEK.map((day) => (
          <Text
            key={day}
            variant="caption"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.share}
          >
            {format.weekdayShort(A_SUNDAY + (firstDay + day) * DAY)}
          </Text>
        ))}
      </View>
    </>
  );
}

function Cell({ date }: { readonly date?: DateData }): ReactNode {
  const grid = useContext(GridContext);
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { onPrimary } = useColors();
  if (!grid || !date) return null;
  const midnight = Date.UTC(date.year, date.month - 1, date.day) / 1000;
  const isChosen = midnight === grid.chosen;
  const isToday = midnight === grid.today;
  const day = format.date(midnight);
  return (
    <Press
      aria-label={isChosen ? t('common.picker.chosen', { day }) : day}
      onPress={() => grid.onChoose(midnight)}
      style={[styles.cell, isChosen && styles.chosen]}
    >
      <Text
        tone={isToday ? 'accent' : 'text'}
        strong={isChosen || isToday}
        maxFontSizeMultiplier={1.3}
        style={isChosen && { color: onPrimary }}
      >
        {date.day}
      </Text>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  // Six weeks high in every month, so that the arrows stay under the finger.
  calendar: {
    paddingLeft: 0,
    paddingRight: 0,
    minHeight: 7 * size.target + space.lg,
  },
  narrow: { marginHorizontal: -space.lg },
  line: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.primary },
}));
