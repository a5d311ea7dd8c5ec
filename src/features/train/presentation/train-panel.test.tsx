import { fireEvent, screen, within } from '@testing-library/react-native';

import { TODAY } from '../../../../test/map-feed';
import { showOnPhone } from '../../../../test/train-screens';
import { TrainPanel } from './train-panel';

jest.mock('@/features/follow', () => ({
  FollowControls: () => null,
  useFollows: () => ({}),
  useFollowOf: () => undefined,
}));

async function showSeven(fontScale, serviceDate = TODAY) {
  const onOpenStation = jest.fn();
  await showOnPhone(
    <TrainPanel
      run={{ trainId: '7', serviceDate }}
      onOpenStation={onOpenStation}
      onOpenRun={jest.fn()}
      onBack={jest.fn()}
    />,
    fontScale
  );
  return onOpenStation;
}

test('says where the train is scheduled, and a stop opens its board', async () => {
  const onOpenStation = await showSeven();
  expect(screen.getByTestId('train-status')).toHaveAccessibleName(
    /^Scheduled between Alder and Birch/
  );
  expect(screen.getAllByTestId('stop')).toHaveLength(4);
  fireEvent.press(screen.getByLabelText(/^Next stop, Birch.*arrives 12:30/));
  expect(onOpenStation).toHaveBeenCalledWith('B', undefined);
});

test('a stop of a future run opens that day’s board, with the train on it', async () => {
  const onOpenStation = await showSeven(1, '2027-01-15');
  fireEvent.press(screen.getByLabelText(/^Birch/));
  fireEvent.press(screen.getByLabelText(/^Dogwood/));
  const at = (time) => Date.parse(`2027-01-15T${time}-05:00`) / 1000;
  expect(onOpenStation.mock.calls).toEqual([
    ['B', { kind: 'departures', at: at('12:40') }],
    ['D', { kind: 'arrivals', at: at('15:00') }],
  ]);
});

test('large text puts the times above the names, and spares the title', async () => {
  await showSeven(2);
  const [, texts] = screen.getAllByTestId('stop')[0].children;
  expect(within(texts).getByText(/^11:30/)).toBeOnTheScreen();
  expect(within(texts).getByText('Alder')).toBeOnTheScreen();
  expect(screen.getByText('Alder to Dogwood')).toHaveProp(
    'maxFontSizeMultiplier',
    1.4
  );
});
