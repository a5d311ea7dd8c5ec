import { Canvas } from '@react-three/fiber/native';
import type { ReactNode } from 'react';

import type { GlCanvasProps } from './gl-canvas-props';

export { useFrame, useThree } from '@react-three/fiber/native';

export function GlCanvas({ isRunning, children }: GlCanvasProps): ReactNode {
  // Its own touch responder would take the touches from the gestures.
  return (
    <Canvas
      flat
      frameloop={isRunning ? 'always' : 'never'}
      pointerEvents="none"
    >
      {children}
    </Canvas>
  );
}
