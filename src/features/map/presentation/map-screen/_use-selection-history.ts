import type { MarketCode } from '@train-timetable-map/timetable';
import { Navigator, router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { afterPaint } from '@/core/after-paint';
import { usePreferences, useSetPreferences } from '@/features/preferences';
import { useLinkedMarket, useMarket } from '@/features/timetable';
import { RIDE_PARAMS } from '@/features/timetable/domain';

import {
  fromQuery,
  isSameSelection,
  type Selection,
  type SelectionQuery,
  toQuery,
} from '../../domain/selection';
import { useOpeningQuery } from './_time';

const NOTHING: Selection = { kind: 'none' };

/** Spelled out, or a reset takes back the query that first opened the tab. */
const NO_QUERY = Object.fromEntries(
  [
    'market',
    'at',
    'train',
    'date',
    'station',
    'choice',
    'nearby',
    'spot',
    ...RIDE_PARAMS,
  ].map((name) => [name, undefined])
);

export interface SelectionHistory {
  readonly selection: Selection;
  /** Names the present step among all that there have been. */
  readonly key: string;
  /** Each step's query, up to the present one; none for another market's. */
  readonly queries: readonly (SelectionQuery | undefined)[];
  /** The step that has just been opened, until the router has it too. */
  readonly pending: SelectionQuery | undefined;
  readonly open: (selection: Selection) => void;
  /** Opens something in the place of what is open, with no step for Back. */
  readonly swap: (selection: Selection) => void;
  readonly back: () => void;
  /** Straight to the list of trains, past all that was opened. */
  readonly close: () => void;
  /** Makes a market the user's own, and starts afresh at its nearest stations. */
  readonly switchMarket: (code: MarketCode) => void;
}

/** A push renders every navigator again, so the sheet shows the step first. */
function useDeferredPush(
  stepKey: string
): [SelectionQuery | undefined, (query: SelectionQuery) => void] {
  const [pending, setPending] = useState<SelectionQuery>();
  const [seenKey, setSeenKey] = useState(stepKey);
  if (seenKey !== stepKey) {
    setSeenKey(stepKey);
    setPending(undefined);
  }
  useEffect(() => {
    if (!pending) return undefined;
    return afterPaint(() => router.push({ pathname: '/map', params: pending }));
  }, [pending]);
  return [pending, setPending];
}

/**
 * What was opened is the Map tab's own stack of routes. So each step has a
 * link, and Android's Back and the browser's need no code here.
 */
export function useSelectionHistory(): SelectionHistory {
  const { state, navigation } = Navigator.useContext();
  const { code } = useMarket();
  const { marketCode } = usePreferences();
  const { key, name, params } = state.routes[state.index]!;
  const query = params as SelectionQuery | undefined;
  const linked = useLinkedMarket(query?.market);
  const isOurs = !query?.market || linked === code;
  const opened = useOpeningQuery(query);
  const selection = useMemo(
    () => (opened && isOurs ? fromQuery(opened) : NOTHING),
    [opened, isOurs]
  );
  const queries = useMemo(
    () =>
      state.routes.slice(0, state.index + 1).map((route) => {
        const query = route.params as SelectionQuery | undefined;
        return (query?.market || code) === code ? query : undefined;
      }),
    [state, code]
  );

  const latest = useRef({ selection, state, navigation, name });
  useEffect(() => {
    latest.current = { selection, state, navigation, name };
  });

  const restart = useCallback((first: Selection) => {
    const { navigation, name } = latest.current;
    const params = { ...NO_QUERY, ...toQuery(first) };
    navigation.reset({ index: 0, routes: [{ name, params }] });
  }, []);
  const close = useCallback(() => restart(NOTHING), [restart]);

  const setPreferences = useSetPreferences();
  const switchMarket = useCallback(
    (next: MarketCode) => {
      restart({ kind: 'nearby' });
      void setPreferences({ marketCode: next });
    },
    [restart, setPreferences]
  );

  // Choosing a new market leaves the old one's links.
  const chosen = useRef(marketCode);
  useEffect(() => {
    if (chosen.current === marketCode) return;
    chosen.current = marketCode;
    if (linked) close();
  }, [marketCode, linked, close]);

  const [pending, push] = useDeferredPush(key);
  const go = useCallback(
    (step: 'push' | 'replace', next: Selection) => {
      if (isSameSelection(next, latest.current.selection)) return;
      const params = { market: code, ...toQuery(next) };
      if (step === 'push') push(params);
      else router.replace({ pathname: '/map', params });
    },
    [code, push]
  );
  const open = useCallback((next: Selection) => go('push', next), [go]);
  const swap = useCallback((next: Selection) => go('replace', next), [go]);

  const back = useCallback(() => {
    const { state, navigation } = latest.current;
    if (state.index > 0) navigation.goBack();
    else close();
  }, [close]);

  return useMemo(
    () => ({
      selection,
      key,
      queries,
      pending,
      open,
      swap,
      back,
      close,
      switchMarket,
    }),
    [selection, key, queries, pending, open, swap, back, close, switchMarket]
  );
}
