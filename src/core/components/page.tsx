import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '../shell/document';
import { size, space, themedStyles } from '../theme';
import { Scroll } from './scrolling';

interface Props {
  /** For the browser's tab. */
  readonly title: string;
  /** Scrolls as a whole. Otherwise a `List` or `Scroll` fills what is left. */
  readonly scrolls?: boolean;
  readonly children: ReactNode;
}

/** A screen's column, with gutters and with gaps between its children. */
export function Page({ title, scrolls, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // Edge to edge, Android's keyboard does not resize the window.
      enabled={Platform.OS === 'android'}
      style={[
        styles.page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {scrolls ? (
        <Scroll style={styles.whole} contentContainerStyle={styles.column}>
          {children}
        </Scroll>
      ) : (
        <View style={[styles.column, styles.whole]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  whole: { flex: 1, marginHorizontal: 0 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.page,
    gap: space.md,
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
  },
}));
