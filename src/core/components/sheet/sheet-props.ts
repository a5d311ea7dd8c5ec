import type { ReactNode } from 'react';

export const SHEET_LEVELS = ['low', 'middle', 'high'] as const;
export type SheetLevel = (typeof SHEET_LEVELS)[number];

/** How far the sheet and its buttons reach in from each edge, in points. */
export interface SheetInsets {
  readonly bottom: number;
  readonly left: number;
}

export interface SheetProps {
  readonly level: SheetLevel;
  /** Raises the middle height, for content that matters more than the map. */
  readonly tall?: boolean;
  /** Points under the status bar that the sheet and its buttons leave clear. */
  readonly headroom?: number;
  readonly onLevelChange: (level: SheetLevel) => void;
  /** Called as a move begins. Keep it stable, as a state setter is. */
  readonly onInsetsChange: (cover: SheetInsets) => void;
  /** A row of buttons on the top edge, or in the far corner. */
  readonly floating?: ReactNode;
  readonly children: ReactNode;
}
