import { DAY } from '@train-timetable-map/timetable';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat, useT } from '../../i18n';
import { space } from '../../theme';
import { Dialog } from '../dialog';
import { Segments } from '../segments';
import { Text } from '../text';
import { TextField } from '../text-field';
import { MonthGrid } from './_month-grid';
import { entryOf, hoursOf, isWithin, MINUTES, secondsOf } from './_time-entry';

interface Props {
  readonly initial: number;
  readonly now: number;
  readonly hint?: string;
  readonly onPick: (wall: number | null) => void;
  readonly onClose: () => void;
}

export function PickerDialog({
  initial,
  now,
  hint,
  onPick,
  onClose,
}: Props): ReactNode {
  const t = useT();
  const { hour12 } = useFormat();
  const [midnight, setMidnight] = useState(initial - (initial % DAY));
  const [entry, setEntry] = useState(() => entryOf(initial, hour12));
  const seconds = secondsOf(entry);
  const ranges = { hour: hoursOf(entry), minute: MINUTES };
  const parts = ['hour', 'minute'] as const;
  const wrong = parts.find((part) => !isWithin(entry[part], ranges[part]));

  function confirm(): void {
    if (seconds !== null) onPick(midnight + seconds);
  }

  return (
    <Dialog
      title={t('common.picker.title')}
      message={hint}
      onClose={onClose}
      actions={[
        { label: t('common.now'), onPress: () => onPick(null) },
        {
          label: t('common.done'),
          kind: 'primary',
          disabled: seconds === null,
          onPress: confirm,
        },
      ]}
    >
      <View style={styles.time}>
        {parts.map((part) => (
          <View key={part} style={styles.part}>
            <TextField
              label={t(`common.picker.${part}`)}
              value={entry[part]}
              onChangeText={(text) => setEntry({ ...entry, [part]: text })}
              onSubmitEditing={confirm}
              inputMode="numeric"
              maxLength={2}
              selectTextOnFocus
            />
          </View>
        ))}
        {entry.half && (
          <Segments
            label={t('common.picker.halfOfDay')}
            options={(['am', 'pm'] as const).map((value) => ({
              value,
              label: t(`common.date.${value}`),
            }))}
            value={entry.half}
            onChange={(half) => setEntry({ ...entry, half })}
          />
        )}
      </View>
      {wrong && (
        <Text role="alert" variant="note" tone="danger">
          {t('common.picker.range', ranges[wrong])}
        </Text>
      )}
      <MonthGrid
        chosen={midnight}
        today={now - (now % DAY)}
        onChoose={setMidnight}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  part: { flex: 1 },
});
