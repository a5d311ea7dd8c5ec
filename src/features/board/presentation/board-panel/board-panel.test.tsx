import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { showOnPhone } from '../../../../../test/train-screens';
import { BoardPanel } from '.';

async function showBirch(fontScale) {
  const onOpenRun = jest.fn();
  await showOnPhone(
    <BoardPanel stationId="B" onOpenRun={onOpenRun} onBack={jest.fn()} />,
    fontScale
  );
  return onOpenRun;
}

const firstRow = () => screen.getAllByTestId('board-row')[0];

test('a splitting train is one spoken row, and opens either section', async () => {
  const onOpenRun = await showBirch();
  expect(firstRow()).toHaveAccessibleName(
    /^12:40.*Plains 7\/27 to Dogwood and Hazel.*in 40 minutes/
  );
  fireEvent.press(firstRow());
  fireEvent.press(screen.getAllByLabelText('Plains 27 to Hazel')[0]);
  const time = Date.parse('2027-01-06T12:40-05:00') / 1000;
  const boarding = { stationId: 'B', time };
  expect(onOpenRun.mock.calls).toEqual([
    [{ trainId: '7', serviceDate: '2027-01-06', boarding }],
    [{ trainId: '27', serviceDate: '2027-01-06', boarding }],
  ]);
});

test('a departed row rolls off by itself', async () => {
  await showBirch();
  await act(async () => jest.advanceTimersByTime(40 * 60_000));
  expect(within(firstRow()).getByText('now')).toBeOnTheScreen();
  await act(async () => jest.advanceTimersByTime(60_000));
  expect(screen.getByText('No more departures on this day.')).toBeOnTheScreen();
});

test.each([
  [1, 'row'],
  [2, 'column'],
])('at text size %d the time and the text form a %s', async (scale, flow) => {
  await showBirch(scale);
  expect(firstRow()).toHaveStyle({ flexDirection: flow });
});
