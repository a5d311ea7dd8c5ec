import type { FeedRepository } from '@train-timetable-map/feeds';
import type { MarketCode } from '@train-timetable-map/timetable';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Session,
  startSession,
  type TimetableStoreDeps,
} from './market-session';
import type { TimetableState } from './timetable-state';

export interface TimetableStore extends Omit<
  StoreApi<TimetableState>,
  'setState'
> {
  readonly repository: FeedRepository;
  /** Drops the market in memory and loads this one. Nothing loads before it. */
  readonly select: (code: MarketCode) => void;
  /** Shows this market in place of the selected one. Returns how to end that. */
  readonly visit: (code: MarketCode) => () => void;
  /** Asks the server for a newer timetable now. */
  readonly retry: () => void;
  /** Agrees to the large download that is being asked about. */
  readonly accept: () => void;
  /** Declines or stops the download. */
  readonly cancel: () => void;
  /** Deletes a market's timetable. The one on show then waits for `retry`. */
  readonly remove: (code: MarketCode) => Promise<void>;
  /** Ends all work and timers, until the next `select`. */
  readonly stop: () => void;
}

export function createTimetableStore(deps: TimetableStoreDeps): TimetableStore {
  const { setState, ...store } = createStore<TimetableState>(() => ({
    market: deps.repository.forMarket('US').market,
    status: 'loading',
    stage: 'opening',
    share: null,
  }));
  let session: Session | undefined;
  let selected: MarketCode | undefined;
  let visited: { readonly code: MarketCode } | undefined;

  function show(state: TimetableState): void {
    if (!shallow(state, store.getState())) setState(state, true);
  }
  function switchMarket(): void {
    const code = selected && (visited?.code ?? selected);
    if (session?.code === code) return;
    session?.end();
    session = code && startSession(deps, code, show);
  }
  function select(code: MarketCode | undefined): void {
    selected = code;
    switchMarket();
  }

  return {
    ...store,
    repository: deps.repository,
    select,
    visit(code) {
      const visit = (visited = { code });
      switchMarket();
      return () => {
        if (visited === visit) visited = undefined;
        switchMarket();
      };
    },
    retry: () => session?.refresher.retry(),
    accept: () => session?.refresher.accept(),
    cancel: () => session?.refresher.cancel(),
    async remove(code) {
      if (session?.code === code) session.refresher.forget();
      const removed = await deps.repository.forMarket(code).remove();
      if (removed.isErr())
        deps.toasts.show({ text: (t) => t('timetable.removed.failed') });
    },
    stop: () => select(undefined),
  };
}
