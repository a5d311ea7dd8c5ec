import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, space } from '../theme';
import { Icon } from './icon';
import { Press } from './press';
import { Text } from './text';

interface Props extends Omit<ComponentProps<typeof Press>, 'children'> {
  /** Usually a `IconBadge`. */
  readonly leading?: ReactNode;
  readonly title: string;
  /** After the title and a dot. */
  readonly detail?: string;
  readonly subtitle?: string;
  /** Further lines under the subtitle. */
  readonly children?: ReactNode;
  /** Before the chevron. A control belongs here only without `onPress`. */
  readonly trailing?: ReactNode;
  readonly chevron?: boolean;
}

/** With `onPress` a button with a chevron; give its sentence as `aria-label`. */
export function Row({
  leading,
  title,
  detail,
  subtitle,
  children,
  trailing,
  onPress,
  chevron = Boolean(onPress),
  style,
  ...rest
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <Text variant="headline">
          {title}
          {detail ? <Text tone="muted">{`\u00A0· ${detail}`}</Text> : null}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {chevron && (
        <Icon name="chevronRight" size={size.iconSmall} tone="muted" />
      )}
    </>
  );
  return onPress ? (
    <Press {...rest} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Press>
  ) : (
    <View testID={rest.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  lines: { flex: 1, gap: space.hair },
});
