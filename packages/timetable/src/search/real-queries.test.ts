import { importFixture } from '../../../../test/feed-builder';
import { describeRealFeeds, readReal } from '../../../../test/real-feeds';
import { firstHit, SEARCH_QUERIES } from '../../../../test/search-queries';
import { unpaced } from '../common/pacer';
import type { MarketCode } from '../markets/market';
import { prepareStationSearch } from './prepare';

describeRealFeeds('the first hit', () => {
  describe.each(Object.keys(SEARCH_QUERIES))('in %s', (market) => {
    let timetable, towns;
    beforeAll(async () => {
      // Search needs no track, which is most of an import's time.
      timetable = await importFixture(readReal(`${market}.zip`), {
        market: market as MarketCode,
      });
      towns = await prepareStationSearch(timetable, unpaced);
    });

    test.each(SEARCH_QUERIES[market])(
      'by %s for "%s" is %s',
      (by, text, hit) => {
        expect(firstHit(timetable, by, { text, towns })).toMatch(hit);
      }
    );
  });
});
