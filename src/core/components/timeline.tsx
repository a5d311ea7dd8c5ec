import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { radius, size, space, useColors, useHasLargeText } from '../theme';
import { Press } from './press';

interface Props extends Omit<ComponentProps<typeof Press>, 'children'> {
  /** Left of the line, or above large text. Give it one width in all stops. */
  readonly leading?: ReactNode;
  /** On the line: a small `IconBadge` or a `TimelineDot`. */
  readonly mark: ReactNode;
  readonly children: ReactNode;
  /** Beside the dots that lead on, such as the minutes to the next stop. */
  readonly onward?: ReactNode;
  readonly isLast?: boolean;
  readonly lineColor?: string;
}

const DOT = 3;

/** One stop, and the dotted line from it to the next. */
export function TimelineStop({
  leading,
  mark,
  children,
  onward,
  isLast,
  lineColor,
  style,
  ...rest
}: Props): ReactNode {
  const { outline } = useColors();
  const isStacked = useHasLargeText();
  const content = (
    <>
      {leading && !isStacked ? (
        <View style={styles.beside}>{leading}</View>
      ) : null}
      <View style={styles.rail}>
        <View style={styles.mark}>{mark}</View>
        {!isLast && (
          <View style={styles.line}>
            <Svg
              width="100%"
              height="100%"
              style={StyleSheet.absoluteFill}
              aria-hidden
            >
              <Line
                x1="50%"
                x2="50%"
                y1={DOT}
                y2="100%"
                stroke={lineColor ?? outline}
                strokeWidth={DOT}
                strokeLinecap="round"
                strokeDasharray={[1, 7]}
              />
            </Svg>
          </View>
        )}
      </View>
      <View style={[styles.beside, styles.texts]}>
        <View>
          {isStacked && leading}
          {children}
        </View>
        {onward}
      </View>
    </>
  );
  const Stop = rest.onPress ? Press : View;
  return (
    <Stop {...rest} style={[styles.stop, style]}>
      {content}
    </Stop>
  );
}

/** The mark of an ordinary stop: a ring, or a disc once `filled`. */
export function TimelineDot({
  color,
  filled,
}: {
  readonly color: string;
  readonly filled?: boolean;
}): ReactNode {
  return (
    <View
      style={[
        styles.dot,
        { borderColor: color },
        filled && { backgroundColor: color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.md, minHeight: size.target },
  rail: { minWidth: size.badgeSmall },
  mark: {
    minHeight: size.badgeSmall,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, marginVertical: space.hair },
  // Level with the middle of the mark.
  beside: { paddingVertical: DOT },
  texts: { flex: 1, gap: space.sm, paddingBottom: space.md },
  dot: {
    width: size.iconSmall,
    height: size.iconSmall,
    borderRadius: radius.round,
    borderWidth: DOT,
  },
});
