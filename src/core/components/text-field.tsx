import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '../theme';
import { BareInput, type InputProps } from './bare-input';
import { Text } from './text';
import { useFocus } from './use-focus';

interface Props extends InputProps {
  readonly label: string;
  readonly error?: string;
  /** Inside the frame, after the text. */
  readonly trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  trailing,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, focusHandlers] = useFocus(rest);
  return (
    <View style={styles.field}>
      <Text variant="note" tone="muted" strong aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.wrong,
        ]}
      >
        <BareInput
          aria-label={label}
          {...rest}
          {...focusHandlers}
          style={styles.input}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="note" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  input: { paddingHorizontal: space.md },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  wrong: { borderColor: colors.foreground.danger },
}));
