import type { PropsWithChildren, ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { acceptTap } from './double-tap';
import { tapOf } from './tap-of';

const intercepts = ({ nativeEvent }: GestureResponderEvent): boolean =>
  !acceptTap(tapOf(nativeEvent));

/** Makes a double tap one action on a library's controls. It must hold no `Press`. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  return <View onStartShouldSetResponderCapture={intercepts}>{children}</View>;
}
