import {
  type BoardFilter,
  type BoardKind,
  instantOf,
  MINUTE,
  shortName,
  type Station,
  wallClock,
  zoneLabel,
} from '@train-timetable-map/timetable';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DateTimeField,
  Segments,
  Tag,
  Text,
  TitleBlock,
} from '@/core/components';
import { useLocale } from '@/core/i18n';
import { space, wrappingRow } from '@/core/theme';
import { useNow } from '@/core/time';
import { differsFromDevice, startOfMinute } from '@/features/train-ui/domain';

import type { BoardPanelProps } from '.';
import { BoardList } from './_board-list';

interface Props extends Omit<BoardPanelProps, 'stationId'> {
  readonly station: Station;
}

const KINDS = ['departures', 'arrivals'] as const;

export function StationBoard({
  station,
  start,
  onOpenRun,
  onBack,
  trailing,
  besideMap,
}: Props): ReactNode {
  const { t, format } = useLocale();
  // A train stays listed throughout the minute in which it leaves.
  const now = startOfMinute(useNow(MINUTE));
  const [kind, setKind] = useState<BoardKind>(start?.kind ?? 'departures');
  const [filter, setFilter] = useState<BoardFilter>({});
  const [picked, setPicked] = useState(
    start ? wallClock(station, start.at) : null
  );
  // Each pick starts the list afresh, also one of the time already shown.
  const [picks, setPicks] = useState(0);
  const pick = (wall: number | null): void => {
    setPicked(wall);
    setPicks(picks + 1);
  };
  const at = picked === null ? now : instantOf(station, picked);
  const zone = zoneLabel(station, at);
  const isAbroad = differsFromDevice(station, at);

  return (
    <>
      <TitleBlock title={station.name} onBack={onBack} trailing={trailing}>
        {(station.code !== '' || isAbroad) && (
          <View style={styles.facts}>
            {station.code ? (
              <Text variant="note" tone="muted" strong>
                {station.code}
              </Text>
            ) : null}
            {isAbroad && (
              <>
                <Text variant="note" tone="muted" tabular>
                  {t('board.localTime', {
                    time: format.time(wallClock(station, now)),
                  })}
                </Text>
                <Tag label={zone} tone="accent" />
              </>
            )}
          </View>
        )}
      </TitleBlock>
      <View style={styles.controls}>
        <View style={styles.kinds}>
          <Segments
            label={t('board.kind')}
            options={KINDS.map((value) => ({
              value,
              label: t(`board.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        </View>
        <DateTimeField
          value={picked}
          now={wallClock(station, now)}
          onChange={pick}
          hint={t('board.pickerHint', { station: shortName(station), zone })}
          style={styles.picker}
        />
      </View>
      <BoardList
        key={`${kind}:${picks}`}
        station={station}
        kind={kind}
        filter={filter}
        onFilter={setFilter}
        at={at}
        now={now}
        showsNotices={!besideMap}
        onOpenRun={onOpenRun}
        onNow={picked === null ? undefined : () => pick(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  facts: { ...wrappingRow, paddingTop: space.hair },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // The picker gets the spare room only once it has a line of its own.
  kinds: { flexGrow: 1000, flexShrink: 1 },
  picker: { flexGrow: 1, flexShrink: 1 },
});
