import {
  isSearchable,
  SEARCH_KINDS,
  type SearchKind,
  type Station,
} from '@train-timetable-map/timetable';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import {
  Card,
  EmptyState,
  Page,
  Scroll,
  SearchCard,
  Segments,
  TitleBlock,
} from '@/core/components';
import { useT } from '@/core/i18n';
import { space } from '@/core/theme';
import { AdSlot } from '@/features/ads';
import {
  TimetableGate,
  TimetableNotices,
  useIsRefreshing,
  useMarket,
  useSnapshotIfReady,
} from '@/features/timetable';
import { stationPath } from '@/features/timetable/domain';
import { useOwnMarket } from '@/features/train-ui';

import { FindConnectionRow } from '../find-connection-row';
import { OfferedStations } from '../offered-stations';
import { usePreparedSearch } from '../use-prepared-search';
import { useRememberStation } from '../use-search';
import { BusiestStations } from './_busiest-stations';
import { Hits } from './_hits';
import { useDebounced } from './_use-debounced';

const DEBOUNCE_MS = 300;

export function SearchScreen(): ReactNode {
  useOwnMarket();
  const t = useT();
  const snapshot = useSnapshotIfReady();
  const [by, setBy] = useState<SearchKind>('station');
  const [text, setText] = useState('');
  const settled = useDebounced(text, DEBOUNCE_MS);
  const hasQuery = isSearchable(text) && isSearchable(settled);
  const prepared = usePreparedSearch(snapshot?.timetable, 'all');
  const { code } = useMarket();
  const remember = useRememberStation();

  function open(station: Station): void {
    router.push(stationPath(code, station.id));
    remember(station);
  }

  // Home's search card asks for the keyboard; the tab bar does not.
  const input = useRef<TextInput>(null);
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  useEffect(() => {
    if (!focus) return;
    input.current?.focus();
    router.setParams({ focus: undefined });
  }, [focus]);

  return (
    <Page title={t('search.title')}>
      <TitleBlock title={t('search.title')} />
      <SearchCard
        ref={input}
        label={t('search.prompt')}
        placeholder={t(`search.placeholder.${by}`)}
        loading={useIsRefreshing()}
        value={text}
        onChangeText={setText}
      />
      <Segments
        label={t('search.by.label')}
        options={SEARCH_KINDS.map((value) => ({
          value,
          label: t(`search.by.${value}`),
        }))}
        value={by}
        onChange={setBy}
      />
      {snapshot && hasQuery ? (
        <Hits
          key={`${by} ${settled}`}
          snapshot={snapshot}
          by={by}
          text={settled}
          {...prepared}
          onChangeKind={setBy}
          onPick={open}
        />
      ) : (
        <Scroll>
          <TimetableNotices />
          <TimetableGate>
            {text === '' && (
              <Card>
                <FindConnectionRow />
              </Card>
            )}
            {text === '' && by === 'station' && (
              <>
                <OfferedStations onPick={open} />
                <BusiestStations onPick={open} />
              </>
            )}
            {text !== '' && !isSearchable(text) && (
              <EmptyState
                icon="search"
                title={t('search.keepTyping')}
                message={
                  by === 'number' && /^[1-9]$/.test(text)
                    ? t('search.oneDigit', { digit: text })
                    : undefined
                }
              />
            )}
          </TimetableGate>
        </Scroll>
      )}
      <View style={styles.foot}>
        <AdSlot placement="search" />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ foot: { paddingBottom: space.sm } });
