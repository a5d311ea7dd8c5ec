import { bundleFeeds } from '../../../../test/feed-builder';
import {
  file,
  hangUp,
  setUpPublisher,
  status,
} from '../../../../test/publisher';
import {
  feedNamed,
  launchRepository,
  marketAt,
  memoryFiles,
  outcomeOf,
  quietJob,
  secondFeed,
  UNREADABLE,
} from '../../../../test/repository-fixture';

const publisher = setUpPublisher();
let disk;
beforeEach(() => (disk = new Map()));

const forMarket = (deps = {}) =>
  launchRepository({
    files: memoryFiles(disk),
    feedBase: null,
    markets: { PT: marketAt(publisher.url) },
    ...deps,
  }).forMarket('PT');

async function update(cp, fertagus) {
  publisher.routes = { '/cp': cp, '/fertagus': fertagus };
  return outcomeOf(await forMarket().update(quietJob()));
}

describe.each([
  ['unreachable', hangUp],
  ['refused', status(404)],
  ['missingTable', file(UNREADABLE)],
])('a feed that fails as %s', (code, failing) => {
  test('is named as missing, and the others keep their station ids', async () => {
    expect(await update(failing, file(secondFeed('One')))).toEqual({
      stations: { 'fertagus:X': 'One' },
      missing: ['CP'],
      outdated: [],
    });
    expect(
      await update(file(feedNamed('Old')), file(secondFeed('One')))
    ).toEqual({
      stations: { A: 'Old', 'fertagus:X': 'One' },
      missing: [],
      outdated: [],
    });
  });

  test('keeps its last good copy while the others move on', async () => {
    await update(file(feedNamed('Old')), file(secondFeed('One')));
    const withOld = (name) => ({
      stations: { A: 'Old', 'fertagus:X': name },
      missing: [],
      outdated: ['CP'],
    });
    for (const name of ['One', 'Two', 'Three']) {
      expect(await update(failing, file(secondFeed(name)))).toEqual(
        withOld(name)
      );
    }
    const rebuilt = await forMarket({ revision: '2' }).rebuild(quietJob());
    expect(outcomeOf(rebuilt)).toEqual(withOld('Three'));
    expect(
      await update(file(feedNamed('New')), file(secondFeed('Three')))
    ).toMatchObject({ stations: { A: 'New' }, outdated: [] });
    expect([...disk.keys()].filter((name) => /zip/.test(name))).toHaveLength(2);
  });

  test('fails the update if all the others do too', async () => {
    await update(file(feedNamed('Old')), file(secondFeed('One')));
    expect(await update(failing, failing)).toBe(code);
  });
});

test('a refused member of one zip comes from the last zip that had it whole', async () => {
  const update = async (cp, name) => {
    publisher.routes['/PT.zip'] = file(
      bundleFeeds({ cp, fertagus: secondFeed(name) })
    );
    return outcomeOf(
      await forMarket({ feedBase: publisher.url }).update(quietJob())
    );
  };
  expect(await update(UNREADABLE, 'One')).toMatchObject({ missing: ['CP'] });
  await update(feedNamed('Old'), 'One');
  await update(UNREADABLE, 'Two');
  expect(await update(Buffer.from('<html>'), 'Three')).toEqual({
    stations: { A: 'Old', 'fertagus:X': 'Three' },
    missing: [],
    outdated: ['CP'],
  });
});

test('a station saved while the first feed was missing is found afterwards', async () => {
  const both = file(feedNamed('Shared'));
  expect((await update(hangUp, both)).stations).toEqual({
    'fertagus:A': 'Shared',
  });
  await update(both, both);
  const [{ timetable }] = (await forMarket().open()).readable;
  expect(timetable.findStation('fertagus:A').id).toBe('A');
});
