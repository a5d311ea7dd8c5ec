import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, space, themedStyles } from '../theme';
import { Icon } from './icon';
import { Press } from './press';
import { onSpaceKey } from './press/space-key';
import { Text } from './text';

interface Props {
  readonly label: string;
  readonly isChosen: boolean;
  readonly leading?: ReactNode;
  readonly onPress: () => void;
}

/** A filter that a tap turns on, and the next one off. */
export function Chip({ label, isChosen, leading, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Press
      role="checkbox"
      aria-checked={isChosen}
      onPress={onPress}
      {...onSpaceKey(onPress)}
      style={styles.target}
    >
      <View style={[styles.pill, isChosen && styles.chosen]}>
        {leading}
        <Text variant="note" strong style={styles.label}>
          {label}
        </Text>
        {isChosen && <Icon name="close" size={size.iconTiny} />}
      </View>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radius.round,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - space.hair,
    minHeight: space.xxl,
    paddingHorizontal: space.md - space.hair,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: colors.foreground.primary,
    backgroundColor: colors.tint.primary,
  },
  label: { flexShrink: 1 },
}));
