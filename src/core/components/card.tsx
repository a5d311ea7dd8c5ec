import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, themedStyles } from '../theme';
import { Heading } from './heading';

/** A solid panel that groups rows on a page. */
export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().card, style]} />;
}

/** A card under its heading. */
export function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View style={useStyles().section}>
      <Heading>{title}</Heading>
      <Card>{children}</Card>
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Its children, with a divider between each two. */
export function Divided({ children }: PropsWithChildren): ReactNode {
  return Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider />}
      {row}
    </>
  ));
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.xs },
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.hairline,
  },
}));
