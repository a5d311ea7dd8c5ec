import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, useColors } from '../theme';
import { Text } from './text';

interface Props {
  readonly label: string;
  readonly tone?: Tone;
}

/** A short fact on a pale background, such as "ET" or "+1". */
export function Tag({ label, tone = 'muted' }: Props): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: useColors().tint[tone] }]}>
      <Text variant="caption" tone={tone} strong>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.tag,
  },
});
