import { type ReactNode, useState } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { useFormat, useT } from '../../i18n';
import { useIsNow } from '../../time/use-shown-time';
import { Button } from '../button';
import { PickerDialog } from './_picker-dialog';

/** All times are wall-clock seconds, in the zone that the caller means. */
interface Props {
  /** Null for "Now". */
  readonly value: number | null;
  readonly now: number;
  readonly onChange: (value: number | null) => void;
  /** Says in the dialog whose time is meant. */
  readonly hint?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** A button that shows the chosen time, and opens the picker. */
export function DateTimeField({
  value,
  now,
  onChange,
  hint,
  style,
}: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const shown = value ?? now;
  const label =
    useIsNow() && value === null
      ? t('common.now')
      : `${format.day(shown, now)}, ${format.time(shown)}`;
  return (
    <>
      <Button
        icon="clock"
        label={label}
        aria-label={t('common.picker.open', { value: label })}
        onPress={() => setOpen(true)}
        style={style}
      />
      {isOpen && (
        <PickerDialog
          initial={shown}
          now={now}
          hint={hint}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
