import { Navigator } from 'expo-router';
import {
  memo,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet, type SheetCover, type SheetLevel } from '@/core/components';
import { useT } from '@/core/i18n';
import { usePageTitle } from '@/core/shell';
import { size, space } from '@/core/theme';
import { TimetableNotices, useMarket } from '@/features/timetable';

import type { Frame } from '../../domain/camera';
import { createDirector, type Director } from '../../domain/director';
import { prepareMapView } from '../map-view';
import { Controls } from './_controls';
import { LiveMap } from './_live-map';
import { Panes } from './_panes';
import { useTrail } from './_use-trail';

/** Past this share of the height, the sheet is being read and not the map. */
const MOST_COVER = 0.65;

/** The Map tab's layout: one map, under a stack of what has been opened. */
export function MapScreen(): ReactNode {
  useEffect(prepareMapView, []);
  return (
    <Navigator>
      <Stage />
    </Navigator>
  );
}

/** A step of the stack draws nothing: its query is all that there is to it. */
export const MapStep = (): ReactNode => null;

function Stage(): ReactNode {
  const trail = useTrail();
  const { selection } = trail;
  usePageTitle(useT()('common.tabs.map'));
  const insets = useSafeAreaInsets();
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const [cover, setCover] = useState<SheetCover | null>(null);
  const [level, setLevel] = useState<SheetLevel>('middle');

  const [shown, setShown] = useState(selection);
  if (shown !== selection) {
    setShown(selection);
    if (selection.kind !== 'none') setLevel('middle');
  }

  // A board is painted first, and then the sheet makes room for it.
  const isTall = useDeferredValue(selection.kind === 'station');

  const top = insets.top + size.target;
  const frame = useMemo(
    () =>
      area &&
      cover && {
        width: area.width,
        height: area.height,
        top,
        bottom: Math.min(cover.bottom, area.height * MOST_COVER),
        left: cover.left,
      },
    [area, cover, top]
  );
  const director = useDirector(frame);

  return (
    <View
      testID="map-screen"
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab measures zero.
        const isNew =
          layout.width !== area?.width || layout.height !== area.height;
        if (layout.height > 0 && isNew) setArea(layout);
      }}
    >
      <Navigator.Slot />
      {director && frame && (
        <LiveMap
          director={director}
          frame={frame}
          selection={selection}
          onSelect={trail.open}
        />
      )}
      <Notices top={insets.top + space.md} left={cover?.left ?? 0} />
      <Sheet
        level={level}
        tall={isTall}
        onLevelChange={setLevel}
        onCoverChange={setCover}
        floating={
          director && (
            <Controls
              director={director}
              onOpen={trail.open}
              onClose={trail.close}
            />
          )
        }
      >
        <Panes trail={trail} />
      </Sheet>
    </View>
  );
}

const Notices = memo(function Notices(corner: {
  readonly top: number;
  readonly left: number;
}): ReactNode {
  return (
    <View style={[styles.notices, corner]}>
      <TimetableNotices positions floating />
    </View>
  );
});

/** Made once the screen has been measured, aimed at the market. */
function useDirector(frame: Frame | null): Director | null {
  const { bounds } = useMarket();
  const isMotionReduced = useReducedMotion();
  const [director, setDirector] = useState<Director | null>(null);
  if (frame && !director) {
    setDirector(
      createDirector({ kind: 'area', bounds }, frame, isMotionReduced)
    );
  }
  return director;
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  notices: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
});
