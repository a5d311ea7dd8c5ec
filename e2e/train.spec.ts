import { beFeed, beLive, bendFeed, MORNING, usFeed } from './board-feeds';
import {
  expect,
  expectAccessible,
  expectNothingClipped,
  test,
} from './support';

const LAKESIDE = '/train?market=US&id=7&date=2026-06-01';

test('check 3: at half time the dot is 30 km along 60 km of track', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', bendFeed);
  await app.open('/train?market=US&id=60&date=2026-06-01', {
    at: '2026-06-01T14:30:00Z',
  });
  const dot = (await page.getByTestId('mini-map-train').boundingBox())!;
  const [start, halfway, end] = await page
    .getByTestId('mini-map-track')
    .evaluate((path: SVGPathElement) =>
      [0, 0.5, 1].map((share) => {
        const { x, y } = path
          .getPointAtLength(path.getTotalLength() * share)
          .matrixTransform(path.getScreenCTM()!);
        return { x, y };
      })
    );
  const [x, y] = [dot.x + dot.width / 2, dot.y + dot.height / 2];
  expect(Math.hypot(x - halfway.x, y - halfway.y)).toBeLessThan(0.5);
  // On the 40 km that run east, not on the straight line between the ends.
  expect(((x - start.x) / (end.x - start.x)) * 40).toBeCloseTo(30, 0);
  expect(y).toBeCloseTo(start.y, 0);
});

test('the timeline opens at the next stop, and leads on', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', usFeed);
  await app.open(LAKESIDE, { at: '2026-06-02T05:00:00Z' });
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await expect(
    page.getByText(/^Scheduled between Buffalo.* and Cleveland/)
  ).toBeVisible();
  await expect(
    button(/^Next stop, Cleveland.*3:00 AM on Tuesday/)
  ).toBeInViewport();
  await expect(page.getByText('Runs daily')).toBeVisible();

  await button('Show 4 earlier stops').click();
  await expect(page.getByTestId('stop')).toContainText([
    /^3:00 PMNew York/,
    'Pick-up only',
    /^5:30 PM6:00 PM.*Stops for 30 min/,
    /^3:00 AM \+1.*Tue, Jun 2/,
    /Drop-off only.*Clocks go back 1 h to CT/,
    /^9:00 AM \+1Chicago/,
  ]);
  await expectAccessible(page);
  await page.setViewportSize({ width: 320, height: 640 });
  await expectNothingClipped(page);

  await button('Next run, Tue, Jun 2').click();
  await expect(page).toHaveURL(/id=7&date=2026-06-02/);
  await expect(page.getByText('Scheduled to leave New York')).toBeVisible();
  await button('Next run, Wed, Jun 3').click();
  await button(/^Lakeside 27 to Boston.*Runs together/).click();
  await expect(page).toHaveURL(/id=27&date=2026-06-03/);
  await button(/^Yonkers/).click();
  await expect(page).toHaveURL(/\/station\?market=US&id=YNY&/);
  await expect(button(/^Date and time.*3:30 PM/)).toBeVisible();
  await button('Show on map').click();
  await expect(page).toHaveURL(/\/map\?.*station=YNY/);
  await expect(page.getByRole('heading', { name: 'Yonkers' })).toBeVisible();
});

test('an unknown train or date gets a page that helps', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', usFeed);
  await app.open('/train?market=US&id=999&date=2026-06-01', { at: MORNING });
  await expect(page.getByText('no train “999”')).toBeVisible();

  await app.open('/train?market=US&id=50&date=2026-06-02');
  await expect(page.getByText('no Weekly 50 on Jun 2, 2026')).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('button', { name: 'Open the run of Thu, Jun 4' })
    .click();
  await expect(page.getByText('Runs Thu')).toBeVisible();
});

test('a cancelled train has no 3D view, by link or button', async ({
  page,
  app,
}) => {
  await app.serveFeed('BE', beFeed);
  await app.serveLive('BE', beLive);
  await app.open('/train-3d?market=BE&id=103&date=2026-06-01', {
    at: MORNING,
    prefs: { marketCode: 'BE' },
  });
  await page.getByRole('button', { name: 'Train details' }).click();
  await expect(page.getByTestId('train-status')).toContainText('cancelled');
  await expect(page.getByRole('button', { name: '3D view' })).toHaveCount(0);
});
