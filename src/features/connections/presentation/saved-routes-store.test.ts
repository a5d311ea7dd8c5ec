import type { Station } from '@train-timetable-map/timetable';

import { memorySaving } from '../../../../test/memory-storage';
import { createSavedRoutes } from '../domain/saved-routes-store';

const A = { id: 'A', name: 'Alder' } as Station;
const B = { id: 'B', name: 'Birch' } as Station;

let count = 0;
async function launch(saving = memorySaving()) {
  const store = createSavedRoutes({
    ...saving,
    clock: () => ++count,
    newId: () => `id${++count}`,
  });
  await store.loaded;
  const routes = () => store.getState().data;
  const directions = () =>
    routes().map((r) => `${r.marketCode} ${r.fromStationId}${r.toStationId}`);
  return { store, saving, routes, directions };
}

test('a swap or another market is another route, and a duplicate is not added', async () => {
  const { store, saving } = await launch();
  await Promise.all([store.add('US', A, B), store.add('US', A, B)]);
  await store.add('US', B, A);
  await store.add('BE', A, B);
  expect((await launch(saving)).directions()).toEqual([
    'US AB',
    'US BA',
    'BE AB',
  ]);
});

test('undoing a deletion brings the route back with its name and place', async () => {
  const { store, saving, routes, directions } = await launch();
  await store.add('US', A, B);
  await store.add('US', B, A);
  await store.rename(routes()[0]!.id, ' To work ');
  await store.remove(routes()[0]!);
  expect(directions()).toEqual(['US BA']);
  await saving.toasts.getState().toast!.action!.run();
  expect((await launch(saving)).routes()).toMatchObject([
    { label: 'To work', fromName: 'Alder', toName: 'Birch' },
    { label: '' },
  ]);
});
