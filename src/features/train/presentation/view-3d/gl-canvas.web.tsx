import { Canvas } from '@react-three/fiber';
import type { ReactNode } from 'react';

import type { GlCanvasProps } from './gl-canvas-props';

export { useFrame, useThree } from '@react-three/fiber';

const WHEEL_PIXELS_TO_DOUBLE = 400;

export function GlCanvas({
  isRunning,
  onZoom,
  children,
}: GlCanvasProps): ReactNode {
  return (
    <Canvas
      flat
      frameloop={isRunning ? 'always' : 'never'}
      style={{ position: 'absolute' }}
      onWheel={({ deltaY }) => onZoom(2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE))}
    >
      {children}
    </Canvas>
  );
}
