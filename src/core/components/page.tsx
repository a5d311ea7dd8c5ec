import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '../shell/document';
import { size, space, themedStyles } from '../theme';

interface Props {
  /** For the browser's tab. */
  readonly title: string;
  readonly children: ReactNode;
}

/** A screen's column, with gutters. A `List` or `Scroll` fills the rest of it. */
export function Page({ title, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View
      role="main"
      style={[
        styles.page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.page,
    gap: space.md,
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
  },
}));
