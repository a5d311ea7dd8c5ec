import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../../../test/render';
import {
  createShownTime,
  readLinkTime,
  RealTime,
  ShownTimeContext,
  useFrameTime,
  useNow,
} from '.';

const Times = () => (
  <Text testID="times">{`${useNow(60)} ${useFrameTime(1 / 8)}`}</Text>
);
const times = () =>
  screen.getAllByTestId('times').map((it) => it.props.children);

test('frames follow a chosen time at once, text after a rest, and real time never', async () => {
  const shown = createShownTime();
  await renderScreen(
    <ShownTimeContext value={shown}>
      <Times />
      <RealTime>
        <Times />
      </RealTime>
    </ShownTimeContext>,
    { at: '1970-01-01T01:00:00Z' }
  );
  act(() => jest.advanceTimersByTime(125));
  expect(times()).toEqual(['3600 3600.125', '3600 3600.125']);
  act(() => shown.play(9000));
  act(() => shown.advance(1, Infinity));
  act(() => shown.advance(1, Infinity));
  expect(times()).toEqual(['9060 9120', '3600 3600.125']);
  act(() => jest.advanceTimersByTime(500));
  expect(times()[0]).toBe('9120 9120');
  act(() => shown.show(null));
  expect(times()[0]).toBe('3600 3600.625');
});

test('playback runs at its speed, and pauses at the end', () => {
  const shown = createShownTime();
  shown.setSpeed(600);
  shown.play(0);
  shown.advance(1, 1000);
  expect(shown.getState()).toMatchObject({ at: 600, isPlaying: true });
  shown.advance(1, 1000);
  expect(shown.getState()).toMatchObject({ at: 1000, isPlaying: false });
});

test.each([
  ['1799273640', 1799273640],
  ['2027-01-06T22:14:00.900Z', 1799273640],
  ['2027-01-06T17:14-05:00', 1799273640],
  ['2027-01-06T23:14:00 01:00', 1799273640],
  ['2027-01-06T17:14:00', null],
  ['2027-02-30T17:14:00Z', null],
  ['1799273640000', null],
  ['-5', null],
  [undefined, null],
])('reads the link time %s as %s', (text, at) => {
  expect(readLinkTime(text)).toBe(at);
});
