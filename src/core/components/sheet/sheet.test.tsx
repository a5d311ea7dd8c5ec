import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import { renderScreen } from '../../../../test/render';
import { List, Sheet, Text } from '..';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

async function showSheet(width, tall = false, headroom = 0, height = 800) {
  const size = { width, height, scale: 1, fontScale: 1 };
  act(() => Dimensions.set({ window: size }));
  const onInsetsChange = jest.fn();
  function Screen() {
    const [level, setLevel] = useState('middle');
    return (
      <Sheet
        level={level}
        tall={tall}
        headroom={headroom}
        onLevelChange={setLevel}
        onInsetsChange={onInsetsChange}
      >
        <List data={['Alder']} renderItem={({ item }) => <Text>{item}</Text>} />
      </Sheet>
    );
  }
  await renderScreen(<Screen />);
  expect(screen.getByText('Alder')).toBeOnTheScreen();
  return onInsetsChange;
}

test('ticks at each height, and reports how much it covers', async () => {
  const onInsetsChange = await showSheet(390);
  const sheet = screen.UNSAFE_getByType(BottomSheet);
  fireEvent(sheet, 'layout', { nativeEvent: { layout: { height: 700 } } });
  const [low, middle, high] = sheet.props.snapPoints;
  expect(low < middle && middle < high && high < 700).toBe(true);

  fireEvent.press(screen.getByLabelText('Expand the panel'));
  fireEvent.press(screen.getByLabelText('Collapse the panel'));
  expect(onInsetsChange.mock.calls.map(([cover]) => cover.bottom)).toEqual([
    middle + 56,
    low + 56,
  ]);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

test('a tall sheet takes most of the height at its middle', async () => {
  const onInsetsChange = await showSheet(390, true);
  const sheet = screen.UNSAFE_getByType(BottomSheet);
  fireEvent(sheet, 'layout', { nativeEvent: { layout: { height: 700 } } });
  expect(onInsetsChange).toHaveBeenLastCalledWith({
    bottom: 448 + 56,
    left: 0,
  });
});

test('leaves its headroom clear, and at the middle a view under it', async () => {
  await showSheet(320, true, 100);
  const sheet = screen.UNSAFE_getByType(BottomSheet);
  fireEvent(sheet, 'layout', { nativeEvent: { layout: { height: 510 } } });
  expect(sheet.props.snapPoints).toEqual([152, 298, 402]);
});

test('is a side panel from 900 wide', async () => {
  const onInsetsChange = await showSheet(900);
  expect(onInsetsChange).toHaveBeenLastCalledWith({ bottom: 0, left: 416 });
  expect(screen.queryByLabelText('Expand the panel')).toBeNull();
});

test('on a phone on its side, is a side panel that leaves most to the map', async () => {
  const onInsetsChange = await showSheet(844, false, 0, 390);
  expect(onInsetsChange).toHaveBeenLastCalledWith({ bottom: 0, left: 346 });
});
