import {
  type BoardFilter,
  type BoardKind,
  directStations,
  distinct,
  searchStations,
  type Station,
  trainsOnBoard,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip, Dialog, SwitchRow, Text, TextField } from '@/core/components';
import { useT } from '@/core/i18n';
import { wrappingRow } from '@/core/theme';
import { useSnapshot } from '@/features/timetable';
import { StationRow } from '@/features/train-ui';
import { kindLabel, kindsOf } from '@/features/train-ui/domain';

import { toggleKind } from '../../domain/filter';

interface Props {
  readonly station: Station;
  readonly kind: BoardKind;
  readonly initial: BoardFilter;
  readonly onClose: (filter: BoardFilter) => void;
}

const SUGGESTIONS = 5;
/** Enough for a direct station to be among them. */
const SEARCH_HITS = 40;

export function FilterDialog({
  station,
  kind,
  initial,
  onClose,
}: Props): ReactNode {
  const t = useT();
  const { timetable } = useSnapshot();
  const [filter, setFilter] = useState(initial);
  const [text, setText] = useState('');
  const { withThrough = false } = filter;
  const { kinds, direct } = useMemo(
    () => ({
      kinds: kindsOf(trainsOnBoard(timetable, station, kind, withThrough)),
      direct: new Set(directStations(timetable, station, kind)),
    }),
    [timetable, station, kind, withThrough]
  );
  const hits =
    text.trim().length < 2
      ? [...direct]
      : searchStations(timetable, text, SEARCH_HITS).filter(
          (hit) => hit !== station
        );
  const suggestions = distinct([
    ...hits.filter((hit) => direct.has(hit)),
    ...hits,
  ]).slice(0, SUGGESTIONS);
  const close = (): void => onClose(filter);

  return (
    <Dialog
      title={t('board.filter.title')}
      onClose={close}
      actions={[{ label: t('common.done'), kind: 'primary', onPress: close }]}
    >
      <SwitchRow
        title={t('board.filter.through')}
        isOn={withThrough}
        onChange={(isOn) => setFilter({ ...filter, withThrough: isOn })}
      />
      {kinds.length > 1 && (
        <View role="group" aria-label={t('board.filter.kinds')}>
          <Text variant="note" tone="muted" strong>
            {t('board.filter.kinds')}
          </Text>
          <View style={wrappingRow}>
            {kinds.map((trainKind) => (
              <Chip
                key={trainKind}
                label={kindLabel(trainKind, t)}
                isChosen={filter.trainKinds?.includes(trainKind) ?? false}
                onPress={() => setFilter(toggleKind(filter, trainKind))}
              />
            ))}
          </View>
        </View>
      )}
      <TextField
        label={t(`board.filter.field.${kind}`)}
        placeholder={filter.otherStation?.name ?? t('board.filter.placeholder')}
        error={text && hits.length === 0 ? t('board.unknown.title') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() =>
          text &&
          suggestions[0] &&
          onClose({ ...filter, otherStation: suggestions[0] })
        }
      />
      <View>
        {suggestions.map((otherStation) => (
          <StationRow
            key={otherStation.id}
            small
            station={otherStation}
            subtitle={
              direct.has(otherStation) ? undefined : t('board.filter.notDirect')
            }
            onPress={() => onClose({ ...filter, otherStation })}
          />
        ))}
      </View>
    </Dialog>
  );
}
