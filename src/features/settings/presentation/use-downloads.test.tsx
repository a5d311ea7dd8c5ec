import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { useDownloads } from './use-downloads';

const laid = (routed) => ({
  status: 'ready',
  downloadedAt: 1,
  snapshot: { timetable: { report: { hops: { routed } } } },
});
const mockStore = {
  ...createStore(() => laid(0)),
  repository: {
    summaries: async () => ({ PT: mockStore.getState().snapshot.timetable }),
  },
};
jest.mock('@/features/timetable', () => ({
  useTimetableStore: () => mockStore,
}));

test('follows a timetable that is laid again without a new download', async () => {
  const { result } = renderHook(useDownloads);
  await waitFor(() => expect(result.current?.PT.report.hops.routed).toBe(0));
  await act(async () => mockStore.setState(laid(5)));
  expect(result.current.PT.report.hops.routed).toBe(5);
});
