import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, type Tone } from '../theme';
import type { Action } from './banner';
import { Button } from './button';
import { IconBadge } from './icon-badge';
import type { IconName } from './icon-paths';
import { Text } from './text';

interface Props {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  /** What to do next. */
  readonly message?: string;
  readonly action?: Action;
  readonly children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'muted',
  title,
  message,
  action,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconBadge icon={icon} tone={tone} />
      <View role="status" style={styles.texts}>
        <Text variant="headline" centered>
          {title}
        </Text>
        {message ? (
          <Text variant="detail" tone="muted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button kind="primary" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.card,
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  texts: { alignSelf: 'stretch', gap: space.xs },
});
