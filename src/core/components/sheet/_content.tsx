import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export interface ContentProps extends ViewProps {
  /** Asks for the full height, at which alone the sheet's list scrolls. */
  readonly onExpand: () => void;
}

/** On a phone the drag that would scroll the list raises the sheet by itself. */
export function Content({ onExpand: _, ...rest }: ContentProps): ReactNode {
  return <View {...rest} />;
}
