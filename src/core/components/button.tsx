import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, size, space, useColors } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Press } from './press';
import { Text } from './text';

interface Props extends Omit<ComponentProps<typeof Press>, 'children'> {
  readonly label: string;
  readonly icon?: IconName;
  /** `primary` is green, `quiet` grey and `link` bare blue text. */
  readonly kind?: 'primary' | 'quiet' | 'danger' | 'link';
}

export function Button({
  label,
  icon,
  kind = 'quiet',
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const [backgroundColor, color] = {
    primary: [colors.primary, colors.onPrimary],
    quiet: [colors.block, colors.foreground.text],
    danger: [colors.tint.danger, colors.foreground.danger],
    link: [undefined, colors.foreground.accent],
  }[kind];
  return (
    <Press
      {...rest}
      style={[
        styles.button,
        kind === 'link' && styles.link,
        { backgroundColor },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={size.iconMedium} color={color} />}
      <Text variant="detail" strong centered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  link: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
