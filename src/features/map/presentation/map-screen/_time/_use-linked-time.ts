import { Navigator, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  createShownTime,
  LINK_TIME_NOW,
  readLinkTime,
  type ShownTime,
} from '@/core/time';
import { useToasts } from '@/core/toast';

import type { SelectionQuery } from '../../../domain/selection';

/** Browsers limit how often an address may change, so a drag must rest first. */
const REST_MS = 300;

/**
 * The shown time, which a link's `at` sets and which is written back to it.
 * It belongs to the whole stack: opening something, or going back, keeps it.
 */
export function useLinkedTime(): ShownTime {
  const { state, navigation } = Navigator.useContext();
  const { key, params } = state.routes[state.index]!;
  const query = (params ?? {}) as SelectionQuery;
  // With a `kind`, `at` is where a board starts, and the map keeps its time.
  const isBoardTime = !!query.station && !!query.kind;
  const text = isBoardTime ? undefined : [query.at].flat()[0];
  const isFocused = useIsFocused();
  const [shown] = useState(() => createShownTime(readLinkTime(text)));
  /** Each step's `at` as last read or written; any other comes from a new link. */
  const [known] = useState(() => new Map<string, string | undefined>());

  const toasts = useToasts();
  const follow = useEffectEvent((linked: string) => {
    const at = readLinkTime(linked);
    shown.show(at);
    if (at === null && linked !== LINK_TIME_NOW) {
      toasts.show({ text: (t) => t('time.badLink') });
    }
  });
  useEffect(() => {
    if (text && text !== known.get(key)) follow(text);
    known.set(key, text);
  }, [known, key, text]);

  useEffect(() => {
    if (isBoardTime || !isFocused) return undefined;
    function write(): void {
      const { at, isPlaying } = shown.getState();
      const whole = at === null ? null : Math.floor(at);
      const isWritten = whole === null ? !text : whole === readLinkTime(text);
      if (isPlaying || isWritten) return;
      known.set(key, whole?.toString());
      navigation.setParams({ at: whole?.toString() });
    }
    let timer = setTimeout(write, REST_MS);
    const unsubscribe = shown.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(write, REST_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [shown, known, navigation, key, text, isBoardTime, isFocused]);

  return shown;
}
