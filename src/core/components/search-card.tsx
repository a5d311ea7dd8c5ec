import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '../i18n';
import { radius, size, space, themedStyles } from '../theme';
import { BareInput, type InputProps } from './bare-input';
import { Icon } from './icon';
import { LoadingBar } from './loading-bar';
import { Press } from './press';
import { RoundButton } from './round-button';
import { Text } from './text';
import { useFocus } from './use-focus';

interface Common {
  readonly label: string;
  readonly loading?: boolean;
}

interface FieldProps extends Common, InputProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchCard({ label, loading, ...rest }: FieldProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [isFocused, focusHandlers] = useFocus(rest);
  return (
    <View style={[styles.card, isFocused && styles.focused]}>
      <SearchIcon loading={loading} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        {...rest}
        {...focusHandlers}
      />
      {rest.value !== '' && (
        <RoundButton
          icon="close"
          kind="bare"
          tone="muted"
          label={t('common.clear')}
          onPress={() => rest.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like the search card, and leads to it. */
export function SearchCardButton({
  label,
  loading,
  onPress,
}: Common & { readonly onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Press aria-label={label} onPress={onPress} style={styles.card}>
      <SearchIcon loading={loading} />
      <Text tone="muted" style={styles.prompt}>
        {label}
      </Text>
    </Press>
  );
}

function SearchIcon({ loading }: Pick<Common, 'loading'>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Icon name="search" tone="muted" />
      {loading && (
        <View style={styles.bar}>
          <LoadingBar />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: size.card,
    minHeight: size.target + space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 2px 10px -2px ${colors.shadow}`,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  prompt: { flex: 1, paddingVertical: space.sm },
  bar: { position: 'absolute', left: space.lg, right: space.lg, bottom: 0 },
}));
