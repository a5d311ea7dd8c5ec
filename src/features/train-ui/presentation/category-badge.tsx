import type { Train } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import {
  font,
  radius,
  size,
  space,
  textColorOn,
  textGrowth,
  typeScale,
} from '@/core/theme';

import { routeColor } from '../domain';
import { TrainBadge } from './train-badge';

const byRoute = new Map<string, TextStyle>();

function colorsOf(train: Train): TextStyle {
  const key = train.colour || train.routeName;
  if (!byRoute.has(key)) {
    const backgroundColor = routeColor(train);
    byRoute.set(key, { backgroundColor, color: textColorOn(backgroundColor) });
  }
  return byRoute.get(key)!;
}

/** "IC" or "S1" in the route's colour, as high as a line; else the train icon. */
export function CategoryBadge({ train }: { readonly train: Train }): ReactNode {
  if (!train.category) return <TrainBadge train={train} tiny />;
  return (
    <Text
      maxFontSizeMultiplier={textGrowth.most}
      style={[styles.badge, colorsOf(train)]}
    >
      {train.category}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...typeScale.caption,
    fontFamily: font.strong,
    flexShrink: 0,
    minWidth: size.badgeSmall,
    paddingHorizontal: space.xs,
    paddingVertical: space.hair / 2,
    borderRadius: radius.tag,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
