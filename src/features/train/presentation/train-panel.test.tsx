import { fireEvent, screen, within } from '@testing-library/react-native';

import { TODAY } from '../../../../test/map-feed';
import { showOnPhone } from '../../../../test/train-screens';
import { TrainPanel } from './train-panel';

jest.mock('@/features/follow', () => ({ FollowControls: () => null }));

async function showSeven(fontScale) {
  const onOpenStation = jest.fn();
  await showOnPhone(
    <TrainPanel
      run={{ trainId: '7', serviceDate: TODAY }}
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
  expect(onOpenStation).toHaveBeenCalledWith('B');
});

test('large text puts the times above the names, and spares the title', async () => {
  await showSeven(2);
  const [, words] = screen.getAllByTestId('stop')[0].children;
  expect(within(words).getByText(/^11:30/)).toBeOnTheScreen();
  expect(within(words).getByText('Alder')).toBeOnTheScreen();
  expect(screen.getByText('Alder to Dogwood')).toHaveProp(
    'maxFontSizeMultiplier',
    1.4
  );
});
