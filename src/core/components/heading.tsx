import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme';
import { Text } from './text';

/** Heads a group of rows: a section of a page, or a day on a board. */
export function Heading({
  children,
}: {
  readonly children: string;
}): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="detail"
      tone="muted"
      strong
      style={styles.heading}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.xs },
});
