import { screen } from '@testing-library/react-native';

import { readyTimetableStore } from '../../../../test/ready-timetable';
import { renderScreen } from '../../../../test/render';
import { TimetableWait } from './timetable-wait';
import { TimetableProvider } from './use-timetable';

test.each([
  ['unreachable', 'Connect to load timetables'],
  ['storage', 'Not enough storage'],
  ['refused', 'The download failed'],
  ['badTable', 'This timetable cannot be used'],
  ['cancelled', 'No timetable yet'],
])('a first download that fails as %s is titled "%s"', async (code, title) => {
  const store = readyTimetableStore(null);
  store.setState({ status: 'failed', failure: { code, detail: '' } });
  await renderScreen(
    <TimetableProvider value={store}>
      <TimetableWait />
    </TimetableProvider>
  );
  expect(screen.getByText(title)).toBeTruthy();
});
