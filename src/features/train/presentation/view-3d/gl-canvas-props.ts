import type { ReactNode } from 'react';

export interface GlCanvasProps {
  /** Draws frames only while true. */
  readonly isRunning: boolean;
  /** From a mouse wheel, where there is one; above 1 means closer. */
  readonly onZoom: (scale: number) => void;
  readonly children: ReactNode;
}
