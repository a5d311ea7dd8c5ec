import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '../theme';
import { Press } from './press';
import { Text } from './text';

interface Props<T> {
  /** Spoken, not shown. */
  readonly label: string;
  readonly options: readonly { readonly value: T; readonly label: string }[];
  readonly value: T;
  readonly onChange: (value: T) => void;
}

export function Segments<T>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Press
            key={option.label}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isChosen && styles.chosen]}>
              <Text
                variant="detail"
                tone={isChosen ? 'text' : 'muted'}
                strong
                centered
              >
                {option.label}
              </Text>
            </View>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.block,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.hair,
    borderRadius: radius.control,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control - space.hair,
  },
  chosen: {
    backgroundColor: colors.raised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
