import {
  findRun,
  formatDay,
  incompleteStart,
  linkedRuns,
  nameOfRun,
  positionsAt,
  SAMPLE_FEED_ID,
} from '@train-timetable-map/timetable';

import { atKm, buildFeed } from '../../../../test/feed-builder';
import { file, setUpPublisher } from '../../../../test/publisher';
import { boardAt, planned } from '../../../../test/queries';
import {
  epoch,
  launchRepository,
  marketAt,
  memoryFiles,
  quietJob,
} from '../../../../test/repository-fixture';

const publisher = setUpPublisher();
let disk;
beforeEach(() => (disk = new Map()));

const june = (day, time = '06:00') => `2026-06-${day}T${time}:00Z`;
const launch = (at, deps = {}) =>
  launchRepository({
    files: memoryFiles(disk),
    feedBase: publisher.url,
    clock: () => epoch(at),
    ...deps,
  });

/** Takes two days and a half, on track that bends away from the stations. */
const LONG = { number: '5', calls: 'A 20:00, B 58:00, C 80:00', shape: 'bent' };

const edition = (from, trips: object[] = [LONG], spec = {}) =>
  buildFeed({
    zone: 'Etc/UTC',
    services: { s: { from: `2026-06-${from}`, to: '2026-06-30' } },
    shapes: { bent: [atKm(0), atKm(5, 3), atKm(10), atKm(15, -3), atKm(20)] },
    trips: trips.map((trip) => ({ service: 's', ...trip })) as never,
    ...spec,
  });

async function update(at, zip, deps = {}) {
  publisher.routes['/PT.zip'] = file(zip);
  (await launch(at, deps).forMarket('PT').update(quietJob()))._unsafeUnwrap();
}

const shown = (at, deps = {}) => launch(at, deps).readCached('PT');

async function running(at, deps = {}) {
  const timetable = await shown(at, deps);
  return positionsAt(planned(timetable), epoch(at))
    .map((position) => ({
      ...nameOfRun(timetable, position.run),
      place: [position.lat, position.lon],
    }))
    .sort((a, b) => a.serviceDate.localeCompare(b.serviceDate));
}
const leftOn = async (at) =>
  (await running(at)).map(({ serviceDate }) => Number(serviceDate.slice(8)));

describe('an update in mid-run', () => {
  test('keeps the runs on their track, on the boards and under their names', async () => {
    await update(june(10), edition(10));
    const before = await running(june(15));
    await update(june(15), edition(15));
    expect(await leftOn(june(15))).toEqual([12, 13, 14]);
    expect(await running(june(15))).toEqual(before);
    const timetable = await shown(june(15));
    expect(boardAt(planned(timetable), 'B', june(15))).toMatchObject([
      { local: '2026-06-15T10:00' },
    ]);
    expect(findRun(timetable, before[0])).toBeDefined();
    expect(incompleteStart(timetable).at).toBe(epoch(june(15, '00:00')));
    expect(timetable.stationCount).toBe(3);
    expect(formatDay(timetable.firstFullDay)).toBe('2026-06-15');
  });

  test('keeps them through updates in a row, and no longer than needed', async () => {
    await update(june(10), edition(10));
    for (const day of [15, 16, 17, 18]) {
      await update(june(day), edition(day));
      expect(await leftOn(june(day))).toEqual([day - 3, day - 2, day - 1]);
    }
    await update(june(25), edition(19));
    expect(formatDay((await shown(june(25))).firstDay)).toBe('2026-06-19');
    expect(disk.size).toBe(4);
  });

  test('keeps them when a timetable that came early takes over', async () => {
    await update(june(10), edition(10, [LONG, { calls: 'A 05:00, B 07:00' }]));
    await update(june(11), edition(15));
    expect(await leftOn(june(14))).toEqual([11, 12, 13, 14]);
    expect(await leftOn(june(15))).toEqual([12, 13, 14]);
  });

  test.each(['new rules', 'damage'])(
    'keeps them when %s makes it pack again',
    async (cause) => {
      await update(june(10), edition(10));
      const before = await running(june(15));
      await update(june(15), edition(15));
      for (const revision of ['2', '3']) {
        for (const name of disk.keys()) {
          if (cause === 'damage' && name.endsWith('packed')) disk.delete(name);
        }
        const marketRepository = launch(june(15), { revision }).forMarket('PT');
        await marketRepository.rebuild(quietJob());
        expect((await marketRepository.open()).needsRebuild).toBe(false);
        expect(await running(june(15), { revision })).toEqual(before);
      }
    }
  );

  test('does not repeat a run that the new timetable dates otherwise', async () => {
    const stops = { A: { km: 0 }, B: { km: 10 }, C: { km: 20 } };
    const train = (calls) => [{ number: '7', calls }];
    await update(june(10), edition(10, train('A 23:00, B 24:30, C 31:00')));
    await update(june(15), edition(15, train('B 00:32, C 07:00'), { stops }));
    expect(await leftOn(june(15))).toEqual([15]);
  });

  test('drops a run that the new timetable withdraws', async () => {
    await update(june(10), edition(10));
    await update(june(15), edition(11, [{ calls: 'A 10:00, B 11:00' }]));
    expect(await leftOn(june(15))).toEqual([]);
  });

  test('keeps a run that a thin first day lacks, and repeats none that it has', async () => {
    const other = (time) => ({ number: '6', calls: `A ${time}, B 40:00` });
    await update(june(10), edition(10, [LONG, other('10:00')]));
    const services = {
      s: { from: '2026-06-14', to: '2026-06-30' },
      later: { from: '2026-06-15', to: '2026-06-30' },
    };
    const trips = [{ ...LONG, service: 'later' }, other('10:30')];
    await update(june(15), edition(14, trips, { services }));
    expect(await leftOn(june(15))).toEqual([12, 13, 14, 14]);
  });

  test('finds stations that have been numbered anew', async () => {
    await update(june(10), edition(10));
    const stops = { C: { name: 'B', km: 10 }, B: { name: 'A', km: 0 } };
    await update(
      june(15),
      edition(15, [{ calls: 'B 12:00, C 13:00' }], { stops })
    );
    expect(
      boardAt(planned(await shown(june(15))), 'C', june(15))
    ).toMatchObject([{ local: '2026-06-15T10:00' }]);
  });

  test('lets passengers stay aboard into a run of the new timetable', async () => {
    const trips = [
      { id: 'x', number: '1', calls: 'A 22:00, B 23:00' },
      { id: 'y', number: '2', calls: 'B 23:05, C 25:00' },
      { id: 'z', number: '3', calls: 'C 01:05, D 07:00' },
    ];
    const transfers = 'from_trip_id,to_trip_id,transfer_type\nx,y,4\ny,z,4';
    const tables = { 'transfers.txt': transfers };
    await update(june(10), edition(10, trips, { tables }));
    await update(june(15), edition(15, trips, { tables }));
    const timetable = await shown(june(15));
    const first = findRun(timetable, {
      trainId: '1',
      serviceDate: '2026-06-14',
    });
    const [second] = linkedRuns(timetable, first, 'onward');
    const [third] = linkedRuns(timetable, second, 'onward');
    expect(nameOfRun(timetable, third)).toEqual({
      trainId: '3',
      serviceDate: '2026-06-15',
    });
  });

  test('goes by the first day of each of a market’s feeds', async () => {
    const deps = { feedBase: null, markets: { PT: marketAt(publisher.url) } };
    publisher.routes['/fertagus'] = file(
      edition('01', [{ calls: 'A 10:00, B 11:00' }])
    );
    for (const day of [10, 15]) {
      publisher.routes['/cp'] = file(edition(day));
      await launch(june(day), deps).forMarket('PT').update(quietJob());
    }
    expect(await leftOn(june(15))).toEqual([12, 13, 14]);
  });

  test('keeps nothing of the sample', async () => {
    const tables = { 'feed_info.txt': [{ feed_id: SAMPLE_FEED_ID }] };
    await update(june(10), edition(10, [LONG], { tables }));
    await update(june(15), edition(15));
    expect((await shown(june(15))).tripCount).toBe(1);
  });
});
