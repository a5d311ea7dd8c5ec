import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import {
  DoubleTapGuard,
  Icon,
  IconBadge,
  type IconName,
  Row,
  Text,
} from '@/core/components';
import { nameDialogAround } from '@/core/shell';
import {
  radius,
  size,
  space,
  themedStyles,
  type Tone,
  useColors,
} from '@/core/theme';

interface Choice<T> {
  readonly value: T;
  readonly label: string;
}

interface Props<T> {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly title: string;
  readonly choices: Choice<T>[];
  readonly value: T;
  readonly onChange: (value: T) => void;
}

/** Half of the last row shows, as a hint that the list scrolls. */
const LIST_HEIGHT = 9.5 * size.target;

export function ChoiceRow<T extends string>({
  icon,
  tone,
  title,
  choices,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const dropdown = useRef<IDropdownRef>(null);
  return (
    <View>
      <Row
        leading={<IconBadge icon={icon} tone={tone} />}
        title={title}
        subtitle={choices.find((choice) => choice.value === value)?.label}
        trailing={
          <Icon name="chevronDown" size={size.iconSmall} tone="muted" />
        }
        chevron={false}
        onPress={() => dropdown.current?.open()}
      />
      <DoubleTapGuard>
        <Dropdown
          ref={dropdown}
          data={choices}
          labelField="label"
          valueField="value"
          value={value}
          onChange={(choice: Choice<T>) => onChange(choice.value)}
          autoScroll={false}
          dropdownPosition="bottom"
          maxHeight={LIST_HEIGHT}
          activeColor={colors.tint.primary}
          flatListProps={{
            role: 'radiogroup',
            accessibilityLabel: title,
            initialNumToRender: choices.length,
          }}
          style={styles.anchor}
          containerStyle={styles.list}
          renderItem={(choice: Choice<T>, isChosen = false) => (
            <View
              ref={(view) => nameDialogAround(view, title)}
              accessible
              role="radio"
              aria-checked={isChosen}
              style={styles.choice}
            >
              <Text strong={isChosen} style={styles.label}>
                {choice.label}
              </Text>
              {isChosen && <Icon name="check" tone="primary" />}
            </View>
          )}
        />
      </DoubleTapGuard>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The library's own button has no role, so it only marks where the list opens.
  anchor: { height: 0, overflow: 'hidden', visibility: 'hidden' },
  list: {
    marginBottom: space.xxl,
    borderRadius: radius.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 32px ${colors.shadow}`,
    overflow: 'hidden',
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingHorizontal: space.lg,
  },
  label: { flex: 1, paddingVertical: space.sm },
}));
