import {
  createTrackLocator,
  progressOf,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import { useT } from '@/core/i18n';
import { usePageTitle } from '@/core/shell';
import { useScheme } from '@/core/theme';
import { useClock, useIsActive } from '@/core/time';
import { useSnapshot } from '@/features/timetable';
import type { CompassPoint } from '@/features/train-ui/domain';
import { routeColor } from '@/features/train-ui/domain';

import { Overlay } from './_overlay';
import { SceneCanvas } from './_scene-canvas';
import { GlCanvas } from './gl-canvas';
import { dragged, FIRST_ORBIT, zoomed } from './scene/orbit';
import { SCENE_PALETTES } from './scene/palette';

/** The entry of the 3D code, which is loaded only when it is opened. */
export default function SceneView({
  trainRun,
}: {
  readonly trainRun: TrainRun;
}): ReactNode {
  const t = useT();
  const clock = useClock();
  const snapshot = useSnapshot();
  const palette = SCENE_PALETTES[useScheme()];
  const [orbit] = useState(() => createStore(() => FIRST_ORBIT));
  const [heading, setHeading] = useState<CompassPoint>();
  usePageTitle(t('three.title'));

  const options = useMemo(
    () => ({
      line: {
        length: trainRun.length,
        pointAt: createTrackLocator(snapshot.timetable, trainRun),
      },
      stops: trainRun.stops.map(({ shapeDist }) => shapeDist),
      livery: routeColor(trainRun.train),
      palette,
    }),
    [snapshot.timetable, trainRun, palette]
  );
  const readMetres = (): number => {
    const progress = progressOf(snapshot, trainRun, clock());
    if (progress.state === 'running') return progress.position.shapeDist;
    return progress.state === 'finished' ? trainRun.length : 0;
  };

  const { gestures, zoom } = useMemo(() => {
    const zoomBy = (scale: number): void =>
      orbit.setState((now) => zoomed(now, scale));
    const drag = Gesture.Pan()
      .withTestId('orbit-drag')
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) =>
        orbit.setState((now) => dragged(now, changeX, changeY))
      );
    const pinch = Gesture.Pinch()
      .withTestId('orbit-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomBy(scaleChange));
    return { gestures: Gesture.Simultaneous(drag, pinch), zoom: zoomBy };
  }, [orbit]);

  return (
    <View
      role="main"
      style={[styles.fill, { backgroundColor: palette.horizon }]}
    >
      <GestureDetector gesture={gestures}>
        <View
          accessible
          role="img"
          aria-label={t('three.model', { train: trainRun.train.fullName })}
          collapsable={false}
          style={styles.fill}
        >
          <GlCanvas isRunning={useIsActive()} onZoom={zoom}>
            <SceneCanvas
              options={options}
              orbit={orbit}
              readMetres={readMetres}
              onHeading={setHeading}
            />
          </GlCanvas>
        </View>
      </GestureDetector>
      <Overlay trainRun={trainRun} heading={heading} onZoom={zoom} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
