import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { TimetableNotices } from '@/features/timetable';

import { TimePanel } from './_time';

interface Props {
  readonly top: number;
  readonly left: number;
  readonly isTimeOpen: boolean;
  readonly onHeightChange: (height: number) => void;
}

/** The banners over the map, measured so that all else can keep clear. */
export const Notices = memo(function Notices({
  isTimeOpen,
  onHeightChange,
  ...corner
}: Props): ReactNode {
  return (
    <View
      testID="map-notices"
      style={[styles.notices, corner]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab measures zero.
        if (layout.height > 0) onHeightChange(Math.round(layout.height));
      }}
    >
      <TimePanel isOpen={isTimeOpen} />
      <TimetableNotices positions floating />
    </View>
  );
});

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    right: 0,
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
});
