import { buildFeed } from '../../../../test/feed-builder';
import { file, setUpPublisher } from '../../../../test/publisher';
import {
  launchRepository,
  memoryFiles,
  NOW,
  quietJob,
} from '../../../../test/repository-fixture';
import { path, railOf } from '../../../../test/track-fixtures';
import { createRefresher } from './refresher';

const publisher = setUpPublisher();
const LINES = { id: '1', source: 'europe.osm.pbf' };
const READY = { regions: { europe: LINES }, isPending: false };
const FEED = buildFeed({
  stops: { A: { km: 1 }, B: { km: 21 } },
  trips: [{ calls: 'A 10:00, B 11:00' }],
});

function launch(surveyedRail, clock = () => NOW) {
  publisher.routes['/FI.zip'] = file(FEED);
  return launchRepository({
    files: memoryFiles(new Map()),
    feedBase: publisher.url,
    surveyedRail,
    clock,
  });
}

test('lays a cached timetable again when surveyed lines arrive', async () => {
  let now = NOW;
  let index = { regions: {}, isPending: true };
  const repository = launch(
    {
      list: async () => index,
      load: async () => railOf([path('1,0 11,3 21,0')]),
    },
    () => now
  );
  let onChange;
  const refresher = createRefresher({
    marketRepository: repository.forMarket('FI'),
    clock: () => now,
    onChange: () => onChange(),
    onFailure: () => undefined,
  });
  const runUntilDue = (holds) =>
    new Promise((resolve) => {
      onChange = () => holds(refresher.dueAt() - now) && resolve(null);
      refresher.run();
    });

  await runUntilDue((seconds) => seconds === 15);
  expect((await repository.summaries()).FI).toMatchObject({
    railLines: { europe: null },
    report: { hops: { routed: 0 } },
  });
  index = READY;
  now += 15;
  await runUntilDue((seconds) => seconds <= 0);
  await runUntilDue((seconds) => seconds > 15 && seconds < Infinity);
  expect((await repository.summaries()).FI).toMatchObject({
    downloadedAt: NOW,
    railLines: { europe: LINES },
    report: { hops: { routed: 1 } },
  });
});

test.each([
  ['are not listed', { list: () => Promise.reject(new Error('down')) }],
  ['do not load', { load: () => Promise.reject(new Error('down')) }],
  ['are damaged', { load: async () => new Uint8Array(99) }],
])('takes the bundled lines if the surveyed ones %s', async (_, fault) => {
  const market = launch({ list: async () => READY, ...fault }).forMarket('FI');
  const cached = (await market.update(quietJob()))._unsafeUnwrap();
  expect(cached).toMatchObject({
    needsRebuild: false,
    readable: [{ entry: { railLines: { europe: null } } }],
  });
  expect(await market.lookForRail(cached)).toBe('none');
});
