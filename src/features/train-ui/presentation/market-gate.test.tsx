import { act, fireEvent, screen } from '@testing-library/react-native';
import { MARKETS, systemClock } from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { okAsync } from 'neverthrow';
import { TextInput } from 'react-native';

import { useLinkParams } from '@/core/use-link-params';
import {
  createTimetableStore,
  TimetableProvider,
  useSnapshot,
} from '@/features/timetable';

import { importFixture } from '../../../../test/feed-builder';
import { renderScreen } from '../../../../test/render';
import { MarketGate } from './market-gate';

const Form = () => (
  <TextInput aria-label={useSnapshot().timetable.findStation('A').name} />
);
const Linked = () => (
  <MarketGate market={useLinkParams().market} title="Linked">
    <Form />
  </MarketGate>
);

test('Back from another market’s link finds the market and the screen as before', async () => {
  const readable = {};
  for (const name of ['US', 'PT']) {
    const timetable = await importFixture({
      stops: { A: { name: `Halt ${name}` } },
      trips: [{ calls: 'A 10:00, B 11:00' }],
    });
    readable[name] = [{ timetable, entry: { report: timetable.report } }];
  }
  const opened = [];
  const store = createTimetableStore({
    clock: systemClock,
    appStatus: {
      isForeground: () => true,
      isOnline: () => true,
      isMetered: () => false,
      subscribe: () => () => undefined,
    },
    repository: {
      forMarket: (code) => ({
        market: MARKETS[code],
        probe: () => okAsync(),
        lookForRail: async () => 'none',
        async open() {
          opened.push(code);
          return { readable: readable[code], checkedAt: systemClock() };
        },
      }),
    },
  });
  const { preferences } = await renderScreen(<Linked />, {
    at: '2026-06-10T12:00:00Z',
    routes: { linked: Linked },
    wrapper: ({ children }) => (
      <TimetableProvider value={store}>{children}</TimetableProvider>
    ),
  });
  async function step(action) {
    await act(async () => action());
    await act(async () => jest.advanceTimersByTime(1));
    return store.getState().market.code;
  }

  await step(() => store.select('US'));
  fireEvent.changeText(screen.getByLabelText('Halt US'), '15 January');
  expect(await step(() => router.push('/linked?market=pt'))).toBe('PT');
  expect(await step(() => router.push('/linked?market=PT&id=B'))).toBe('PT');
  expect(await step(router.back)).toBe('PT');
  expect(screen.getByLabelText('Halt PT')).toBeTruthy();
  expect(preferences.getState().data.marketCode).toBe('US');

  expect(await step(router.back)).toBe('US');
  expect(screen.getByLabelText('Halt US')).toHaveDisplayValue('15 January');
  expect(opened).toEqual(['US', 'PT', 'US']);
  store.stop();
});
