import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, space, type Tone, useColors } from '../theme';
import { BlurPanel } from './blur-panel';
import { Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Text } from './text';

export interface Action {
  readonly label: string;
  readonly onPress: () => void;
}

interface Props {
  readonly text: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Blurred and only as large as its text, for use over the map. */
  readonly floating?: boolean;
  readonly action?: Action;
}

/** A notice that stays. One that disappears by itself is a toast. */
export function Banner({
  text,
  icon = 'info',
  tone = 'muted',
  floating,
  action,
}: Props): ReactNode {
  const tinted = { backgroundColor: useColors().tint[tone] };
  const Panel = floating ? BlurPanel : View;
  return (
    <Panel
      role="status"
      style={[styles.banner, floating ? styles.floating : tinted]}
    >
      <Icon name={icon} size={size.iconSmall} tone={tone} />
      <Text
        variant="note"
        tone={tone === 'muted' ? 'text' : tone}
        style={[styles.text, floating && styles.slim]}
      >
        {text}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  floating: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radius.panel,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  slim: { paddingVertical: space.hair },
});
