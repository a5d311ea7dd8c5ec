import { memorySaving } from '../../../../test/memory-storage';
import { createStars } from './starred-stations';

test('stars outlive the app, once each and apart by market', async () => {
  const saving = memorySaving();
  const us = { marketCode: 'US', stationId: '1', name: 'Alder' } as const;
  const be = { ...us, marketCode: 'BE' } as const;
  const stars = createStars(saving);
  for (const star of [us, be, be]) await stars.add(star);
  await stars.remove(us);

  const relaunched = createStars(saving);
  await relaunched.loaded;
  expect(relaunched.getState().data).toEqual([be]);
});
