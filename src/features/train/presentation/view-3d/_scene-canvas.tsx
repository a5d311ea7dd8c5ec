import { useEffect, useMemo, useRef, useState } from 'react';
import type { StoreApi } from 'zustand';

import { type CompassPoint, compassPoint } from '@/features/train-ui/domain';

import { useFrame, useThree } from './gl-canvas';
import type { Orbit } from './scene/orbit';
import { createTrainScene, type TrainSceneOptions } from './scene/train-scene';

interface Props {
  readonly options: TrainSceneOptions;
  readonly orbit: StoreApi<Orbit>;
  /** How far along the line the train is at this moment. */
  readonly readMetres: () => number;
  readonly onHeading: (point: CompassPoint) => void;
}

/** With a priority, fiber leaves the drawing to us, where we can catch it. */
const OWN_RENDER = 1;
/** A standing train is drawn only this often, which spares the battery. */
const IDLE_REDRAW_SEC = 1;

/** Draws each frame, and throws to the nearest error boundary once it cannot. */
export function SceneCanvas({
  options,
  orbit,
  readMetres,
  onHeading,
}: Props): null {
  const renderer = useThree(({ gl }) => gl);
  const [failure, setFailure] = useState<{ cause: unknown }>();
  const trainScene = useMemo(() => createTrainScene(options), [options]);
  useEffect(() => trainScene.dispose, [trainScene]);

  useEffect(() => {
    const fail = (cause: unknown): void => setFailure({ cause });
    const { debug, domElement } = renderer;
    Object.assign(debug, { onShaderError: () => fail('shader') });
    domElement.addEventListener('webglcontextlost', fail);
    return () => domElement.removeEventListener('webglcontextlost', fail);
  }, [renderer]);

  const drawn = useRef({ inputs: [] as unknown[], age: 0 });
  useFrame(({ size: { width, height } }, elapsed) => {
    try {
      const metres = readMetres();
      const view = orbit.getState();
      const inputs = [trainScene, metres, view, width, height];
      const last = drawn.current;
      last.age += elapsed;
      const isSame = inputs.every((input, i) => input === last.inputs[i]);
      if (isSame && last.age < IDLE_REDRAW_SEC) return;
      drawn.current = { inputs, age: 0 };
      trainScene.arrange(metres, view, width / height);
      renderer.render(trainScene.scene, trainScene.camera);
      onHeading(compassPoint(trainScene.heading()));
    } catch (cause) {
      setFailure({ cause });
    }
  }, OWN_RENDER);

  if (failure) throw new Error('3D rendering failed', failure);
  return null;
}
