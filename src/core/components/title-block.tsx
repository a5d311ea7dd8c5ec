import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '../i18n';
import { radius, size, space, themedStyles } from '../theme';
import { RoundButton } from './round-button';
import { Text } from './text';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  /** Shows the round back button. */
  readonly onBack?: () => void;
  readonly trailing?: ReactNode;
  /** Further lines under the subtitle. */
  readonly children?: ReactNode;
}

/** Longer titles take the smaller size, to stay within about two lines. */
const SHORT_TITLE = 14;

export function TitleBlock({
  title,
  subtitle,
  onBack,
  trailing,
  children,
}: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.block}>
      {onBack && (
        <RoundButton
          icon="chevronLeft"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={[styles.lines, !onBack && styles.first]}>
        <Text
          role="heading"
          aria-level={1}
          variant={title.length > SHORT_TITLE ? 'title' : 'display'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.block,
  },
  lines: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  first: { paddingLeft: space.xs },
}));
