import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Activity, useState } from 'react';
import { AppState } from 'react-native';

import { renderScreen } from '../../../test/render';
import { Text } from '../components';
import { useNow } from '.';

const at = '2027-01-06T12:00:10Z';
const start = Date.parse(at) / 1000;

function Ticking() {
  return <Text testID="now">{useNow(15) - start}</Text>;
}

const shown = () => screen.getByTestId('now', { includeHiddenElements: true });
const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

function moveApp(state) {
  AppState.currentState = state;
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      if (event === 'change') listener(state);
    }
  });
}

test('ticks on multiples of the period', async () => {
  await renderScreen(<Ticking />, { at });
  wait(4);
  expect(shown()).toHaveTextContent('0');
  wait(1);
  expect(shown()).toHaveTextContent('5');
  wait(15);
  expect(shown()).toHaveTextContent('20');
});

test('rests in the background and is right at once on return', async () => {
  await renderScreen(<Ticking />, { at });
  moveApp('background');
  wait(601);
  expect(shown()).toHaveTextContent('0');
  moveApp('active');
  expect(shown()).toHaveTextContent('601');
});

test('rests behind another screen and is right at once on return', async () => {
  await renderScreen(<Ticking />, { at, routes: { other: () => null } });
  act(() => router.push('/other'));
  wait(601);
  expect(shown()).toHaveTextContent('0');
  act(() => router.back());
  expect(shown()).toHaveTextContent('601');
});

test('rests while React hides it and is right at once when shown', async () => {
  function Hideable() {
    const [isHidden, setIsHidden] = useState(false);
    return (
      <>
        <Text onPress={() => setIsHidden(!isHidden)}>Toggle</Text>
        <Activity mode={isHidden ? 'hidden' : 'visible'}>
          <Ticking />
        </Activity>
      </>
    );
  }
  await renderScreen(<Hideable />, { at });
  fireEvent.press(screen.getByText('Toggle'));
  wait(601);
  fireEvent.press(screen.getByText('Toggle'));
  expect(shown()).toHaveTextContent('601');
});
