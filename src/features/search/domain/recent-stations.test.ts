import { memorySaving } from '../../../../test/memory-storage';
import { createRecentStations } from './recent-stations';

test('the last eight of each market outlive the app, once each', async () => {
  const saving = memorySaving();
  const recents = createRecentStations(saving);
  await recents.add('BE', 'A');
  for (const id of 'ABCDEFGHIE') await recents.add('US', id);

  const relaunched = createRecentStations(saving);
  await relaunched.loaded;
  expect(relaunched.getState().data).toEqual({
    BE: ['A'],
    US: [...'EIHGFDCB'],
  });
});
