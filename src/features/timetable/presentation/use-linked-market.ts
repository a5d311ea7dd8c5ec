import { MARKET_CODES, type MarketCode } from '@train-timetable-map/timetable';
import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';

import { useTimetableStore } from './use-timetable';

/**
 * Shows the market that a link names for as long as its screen is in front,
 * and returns its code if there is such a market.
 */
export function useLinkedMarket(
  name: string | string[] | undefined
): MarketCode | undefined {
  const { visit } = useTimetableStore();
  const isFocused = useIsFocused();
  const code = MARKET_CODES.find((known) => known === `${name}`.toUpperCase());
  useLayoutEffect(() => {
    if (!code || !isFocused) return undefined;
    const leave = visit(code);
    // The next screen may want the same market, which then stays in memory.
    return () => void setTimeout(leave);
  }, [visit, code, isFocused]);
  return code;
}
