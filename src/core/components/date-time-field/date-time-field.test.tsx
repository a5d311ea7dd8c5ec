import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/render';
import { DateTimeField } from '.';
import { entryOf, secondsOf } from './_time-entry';

const wall = (text) => Date.parse(`${text}Z`) / 1000;
const now = wall('2027-01-06T23:40:30');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function openPicker(value = null) {
  const onChange = jest.fn();
  await renderScreen(
    <DateTimeField value={value} now={now} onChange={onChange} />
  );
  press(/^Date and time/);
  return onChange;
}

test('picks a day in another month and a typed time', async () => {
  const onChange = await openPicker();
  press('Next month');
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  press('Thu, Feb 11');
  expect(screen.getByLabelText('Thu, Feb 11, selected')).toBeOnTheScreen();
  type('Hour', '11');
  type('Minute', '5');
  press('Done');
  expect(onChange).toHaveBeenCalledWith(wall('2027-02-11T11:05'));
});

test('"Now" clears the choice', async () => {
  const onChange = await openPicker(wall('2027-01-09T08:00'));
  press('Now');
  expect(onChange).toHaveBeenCalledWith(null);
});

test('refuses what is no time', async () => {
  const onChange = await openPicker();
  type('Minute', '60');
  expect(screen.getByText('Enter a number from 0 to 59.')).toBeOnTheScreen();
  press('Done');
  expect(onChange).not.toHaveBeenCalled();
});

test.each([true, false])(
  'every minute survives typing (12-hour: %s)',
  (hour12) => {
    for (let seconds = 0; seconds < 86_400; seconds += 60) {
      expect(
        secondsOf(entryOf(wall('2027-01-06T00:00') + seconds, hour12))
      ).toBe(seconds);
    }
  }
);
