import type { ReactNode } from 'react';

import { useHasSidePanel } from '../../theme';
import { DragSheet } from './_drag-sheet';
import { SidePanel } from './_side-panel';
import type { SheetProps } from './sheet-props';

/** Floats over its parent, and lays out its children as a `Page` does. */
export function Sheet(props: SheetProps): ReactNode {
  return useHasSidePanel() ? (
    <SidePanel {...props} />
  ) : (
    <DragSheet {...props} />
  );
}
