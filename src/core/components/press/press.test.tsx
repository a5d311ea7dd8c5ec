import { fireEvent, render, screen } from '@testing-library/react-native';

import { Press } from '.';

let timestamp = 0;

/** Each tap is a control, the time since the tap before, and where it lands. */
function actionsOf(taps) {
  const actions = [];
  render(
    <>
      {['row', 'follow', 'next'].map((name) => (
        <Press
          key={name}
          testID={name}
          repeats={name === 'next'}
          onPress={() => actions.push(name)}
        />
      ))}
    </>
  );
  for (const [name, afterMs = 5000, pageX = 100] of taps) {
    timestamp += afterMs;
    const nativeEvent = pageX ? { pageX, pageY: 300, timestamp } : {};
    fireEvent.press(screen.getByTestId(name), { nativeEvent });
  }
  return actions.join(' ');
}

test.each(['row', 'follow', 'next'])(
  'a double tap is one action when its second half lands on “%s”',
  (second) => {
    expect(actionsOf([['row'], [second, 200, 108]])).toBe('row');
  }
);

test('a control that repeats takes every quick tap', () => {
  expect(actionsOf([['next'], ['next', 120], ['next', 120]])).toBe(
    'next next next'
  );
});

test('a row that takes the place of a repeating control is not opened', () => {
  expect(actionsOf([['next'], ['row', 200]])).toBe('next');
});

test('a tap elsewhere, or after a pause, is a new action', () => {
  expect(actionsOf([['row'], ['follow', 100, 150], ['follow', 450, 150]])).toBe(
    'row follow follow'
  );
});

test('a screen reader’s presses all act', () => {
  expect(actionsOf([['row'], ['row', 0, null], ['row', 0, null]])).toBe(
    'row row row'
  );
});
