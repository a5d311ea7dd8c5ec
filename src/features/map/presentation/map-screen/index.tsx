import { Navigator } from 'expo-router';
import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet, type SheetInsets } from '@/core/components';
import { useT } from '@/core/i18n';
import { usePageTitle } from '@/core/shell';
import { size } from '@/core/theme';
import { useMarket } from '@/features/timetable';

import type { Frame } from '../../domain/camera';
import {
  type CameraController,
  createCameraController,
} from '../../domain/camera-controller';
import { prepareMapView } from '../map-view';
import { Controls } from './_controls';
import { LiveMap } from './_live-map';
import { Notices } from './_notices';
import { Panes } from './_panes';
import { ShownTimeProvider } from './_time';
import { useSelectionHistory } from './_use-selection-history';
import { useSheetLevel } from './_use-sheet-level';
import { TrainFilterContext, useTrainFilter } from './_use-train-filter';

/** The Map tab's layout: one map, under a stack of what has been opened. */
export function MapScreen(): ReactNode {
  useEffect(prepareMapView, []);
  return (
    <Navigator>
      <ShownTimeProvider>
        <MapWithSheet />
      </ShownTimeProvider>
    </Navigator>
  );
}

/** A step of the stack draws nothing: its query is all that there is to it. */
export const MapStep = (): ReactNode => null;

function MapWithSheet(): ReactNode {
  const history = useSelectionHistory();
  const { selection, close } = history;
  usePageTitle(useT()('common.tabs.map'));
  const insets = useSafeAreaInsets();
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const [sheetInsets, setSheetInsets] = useState<SheetInsets | null>(null);
  const [level, setLevel, raise] = useSheetLevel(history);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [isTimeOpen, setTimeOpen] = useState(false);

  // A board is painted first, and then the sheet makes room for it.
  const isTall = useDeferredValue(
    ['station', 'spot', 'nearby'].includes(selection.kind)
  );

  const top = insets.top + Math.max(noticesHeight, size.target);
  const frame = useMemo(
    () =>
      area &&
      sheetInsets && {
        width: area.width,
        height: area.height,
        top,
        ...sheetInsets,
      },
    [area, sheetInsets, top]
  );
  const controller = useCameraController(frame);
  const [filter, chooseFilter] = useTrainFilter(controller);
  const showAll = useCallback(() => {
    close();
    chooseFilter(null);
  }, [close, chooseFilter]);

  return (
    <TrainFilterContext value={filter}>
      <View
        testID="map-screen"
        style={styles.screen}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab measures zero.
          const isNew =
            layout.width !== area?.width || layout.height !== area.height;
          if (layout.height > 0 && isNew) setArea(layout);
        }}
      >
        <Navigator.Slot />
        {controller && frame && (
          <LiveMap
            controller={controller}
            frame={frame}
            selection={selection}
            onSelect={history.open}
          />
        )}
        <Notices
          top={insets.top}
          left={sheetInsets?.left ?? 0}
          isTimeOpen={isTimeOpen}
          onHeightChange={setNoticesHeight}
        />
        <Sheet
          level={level}
          tall={isTall}
          headroom={noticesHeight}
          onLevelChange={setLevel}
          onInsetsChange={setSheetInsets}
          floating={
            controller && (
              <Controls
                controller={controller}
                onOpen={history.open}
                onClose={showAll}
                isTimeOpen={isTimeOpen}
                onTimeOpenChange={setTimeOpen}
              />
            )
          }
        >
          <Panes
            history={history}
            controller={controller}
            onChooseFilter={chooseFilter}
            onNeedsRoom={raise}
          />
        </Sheet>
      </View>
    </TrainFilterContext>
  );
}

/** Made once the screen has been measured, showing the whole market. */
function useCameraController(frame: Frame | null): CameraController | null {
  const { bounds } = useMarket();
  const isMotionReduced = useReducedMotion();
  const [controller, setController] = useState<CameraController | null>(null);
  if (frame && !controller) {
    setController(
      createCameraController({ kind: 'area', bounds }, frame, isMotionReduced)
    );
  }
  return controller;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
