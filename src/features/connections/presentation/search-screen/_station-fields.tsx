import {
  isSearchable,
  searchPlaces,
  type Station,
} from '@train-timetable-map/timetable';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import {
  AboveKeyboard,
  Card,
  RoundButton,
  Text,
  TextField,
} from '@/core/components';
import { useT } from '@/core/i18n';
import { space } from '@/core/theme';
import {
  OfferedStations,
  StationHitRow,
  usePreparedSearch,
  useRememberStation,
} from '@/features/search';
import { useMarket, useSnapshot } from '@/features/timetable';

type Side = 'from' | 'to';

/** The chosen stations' ids. */
export type Ends = Readonly<Record<Side, string | undefined>>;

const SIDES = ['from', 'to'] as const;
const OTHER = { from: 'to', to: 'from' } as const;
const SUGGESTIONS = 6;

interface Props {
  readonly ends: Ends;
  readonly onChange: (ends: Ends) => void;
}

/** Suggestions stand under their field: above the keyboard, and next in tab order. */
export function StationFields({ ends, onChange }: Props): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const { timetable } = useSnapshot();
  const remember = useRememberStation();
  /** What is typed in a field, until a station is picked for it. */
  const [drafts, setDrafts] = useState<Partial<Ends>>({});
  const [active, setActive] = useState<Side | null>(null);
  const { readyKinds, towns } = usePreparedSearch(
    active ? timetable : undefined,
    'stations'
  );
  const inputs = useRef<Partial<Record<Side, TextInput | null>>>({});

  const stationOf = (side: Side): Station | undefined =>
    ends[side] === undefined ? undefined : timetable.findStation(ends[side]);
  const typed = (active && drafts[active]) ?? '';
  const suggestions = searchPlaces(timetable, {
    text: typed,
    towns,
    limit: SUGGESTIONS,
  });
  const isOpen = (side: Side): boolean =>
    side === active && (typed !== '' || !stationOf(side));

  function type(side: Side, text: string): void {
    setDrafts({ ...drafts, [side]: text });
    setActive(side);
    if (ends[side] !== undefined) onChange({ ...ends, [side]: undefined });
  }

  function pick(side: Side, station: Station): void {
    setDrafts({ ...drafts, [side]: undefined });
    onChange({ ...ends, [side]: station.id });
    remember(station);
    const other = OTHER[side];
    if (stationOf(other)) inputs.current[side]?.blur();
    else inputs.current[other]?.focus();
  }

  function swap(): void {
    setDrafts({ from: drafts.to, to: drafts.from });
    setActive(null);
    onChange({ from: ends.to, to: ends.from });
  }

  function errorOf(side: Side): string | undefined {
    const station = stationOf(side);
    if (station) {
      const isSame = side === 'to' && station === stationOf('from');
      return isSame ? t('connections.sameStation') : undefined;
    }
    if (ends[side] !== undefined) return t('connections.unknownStation');
    return drafts[side] && side !== active
      ? t('connections.chooseFromList')
      : undefined;
  }

  const list = (side: Side): ReactNode =>
    typed === '' ? (
      <OfferedStations
        small
        except={stationOf(OTHER[side])}
        onPick={(station) => pick(side, station)}
      />
    ) : suggestions.length > 0 ? (
      <Card>
        {suggestions.map((hit) => (
          <StationHitRow
            key={hit.station.id}
            {...hit}
            small
            onPick={(station) => pick(side, station)}
          />
        ))}
      </Card>
    ) : (
      readyKinds.includes('station') && (
        <Text role="status" variant="note" tone="muted">
          {isSearchable(typed)
            ? t('search.noMatches', { market: t(`settings.markets.${code}`) })
            : t('search.keepTyping')}
        </Text>
      )
    );

  return (
    <View style={styles.fields}>
      {SIDES.map((side) => (
        <AboveKeyboard key={side} isOpen={isOpen(side)} style={styles.fields}>
          <TextField
            ref={(input) => void (inputs.current[side] = input)}
            label={t(`connections.${side}`)}
            placeholder={t('search.placeholder.station')}
            value={drafts[side] ?? stationOf(side)?.name ?? ''}
            error={errorOf(side)}
            autoFocus={side === 'from' && !ends.from && !ends.to}
            selectTextOnFocus
            submitBehavior="submit"
            blurOnSubmit={false}
            onFocus={() => setActive(side)}
            onChangeText={(text) => type(side, text)}
            onSubmitEditing={() =>
              suggestions[0] && pick(side, suggestions[0].station)
            }
            trailing={
              side === 'from' && (
                <RoundButton
                  icon="swap"
                  kind="bare"
                  tone="accent"
                  label={t('connections.swap')}
                  onPress={swap}
                />
              )
            }
          />
          {isOpen(side) && list(side)}
        </AboveKeyboard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.sm } });
