import { fireEvent, screen } from '@testing-library/react-native';
import { errAsync, okAsync } from 'neverthrow';
import { View } from 'react-native';

import { Button } from '@/core/components';

import { renderScreen } from '../../../test/render';
import { AdSlot, AdsProvider, placeholderAds } from '.';

const show = (source) =>
  renderScreen(
    <AdsProvider value={source}>
      <View testID="place">
        <AdSlot placement="home" />
      </View>
    </AdsProvider>
  );

const expectCollapsed = () =>
  expect(screen.getByTestId('place')).toBeEmptyElement();

test('the local source shows an empty, labelled frame', async () => {
  await show(placeholderAds);
  expect(screen.getByText('Advertisement')).toBeOnTheScreen();
});

test('collapses when no ad loads', async () => {
  await show({ load: () => errAsync('no fill') });
  expectCollapsed();
});

test('collapses when the ad reports a failure', async () => {
  const Ad = ({ onFailure }) => <Button label="Ad" onPress={onFailure} />;
  await show({ load: () => okAsync(Ad) });
  fireEvent.press(screen.getByText('Ad'));
  expectCollapsed();
});

test('collapses when the ad throws', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Ad = () => {
    throw new Error('broken ad');
  };
  await show({ load: () => okAsync(Ad) });
  expectCollapsed();
  log.mockRestore();
});
