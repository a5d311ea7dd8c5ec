import { fixtureRequest, importFixture } from '../../../../test/feed-builder';
import { boardAt, planned } from '../../../../test/queries';
import { describeRealFeeds, readReal } from '../../../../test/real-feeds';
import { importTimetable } from './import-timetable';

describeRealFeeds('real feeds', () => {
  // Counted by a separate reading of the tables, from midnight UTC for 48 hours.
  it.each([
    ['CA', 'CA', '2026-03-08', 1326],
    ['BE', 'BE', '2019-06-04', 77553],
    ['HR', 'HR', '2026-06-03', 13723],
    ['PL', 'PL', '2024-12-18', 15006],
    ['PT', 'PT', '2026-03-29', 33698],
    ['ES', 'ES', '2022-07-13', 15131],
    ['FR', 'FR', '2025-08-06', 4765],
    ['DE', 'DE', '2025-11-19', 15131],
    ['AT', 'AT', '2020-02-12', 122316],
    ['NO', 'NO', '2018-09-12', 29540],
    ['GB', 'GB', '2026-08-04', 20],
    ['other/amtrak-2023', 'US', '2023-04-19', 7137],
    ['other/metro-north', null, '2026-09-16', 15442],
    ['other/sncf-ter-2019', null, '2019-10-02', 113233],
  ])('%s read as %s has its departures', async (file, market, day, count) => {
    const timetable = await importFixture(readReal(`${file}.zip`), { market });
    const instants = timetable.servedStations().map(({ id }) => {
      const rows = boardAt(planned(timetable), id, `${day}T00:00Z`, {
        hours: 48,
      });
      return new Set(rows.filter((r) => !r.estimated).map((r) => r.time)).size;
    });
    expect(instants.reduce((a, b) => a + b)).toBe(count);
  });

  it('refuses the GTFS reference’s sample, which has only buses', async () => {
    const request = fixtureRequest(readReal('other/gtfs-sample.zip'));
    expect((await importTimetable(request)).error?.code).toBe('noTrains');
  });
});
