import { buildFeed } from '../test/feed-builder';
import { expect, expectAccessible, test } from './support';

const feed = buildFeed({
  agency: 'Amtrak',
  trips: [{ calls: 'A 10:00, B 11:00' }],
});

test.beforeEach(({ app }) => app.serveFeed('US', feed));

test('ads show on Home and Search only', async ({ page, app }) => {
  await app.open('/', { at: '2027-01-06T15:30:00Z' });
  const ads = page
    .getByText('Advertisement')
    .and(page.locator(':not([aria-hidden=true] *):visible'));
  for (const [name, count] of Object.entries({
    Home: 1,
    Search: 1,
    Map: 0,
    Settings: 0,
  })) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(page).toHaveTitle(new RegExp(`^${name}`));
    await expect(ads).toHaveCount(count);
  }
});

test('an unknown link gets a page that leads on', async ({ page, app }) => {
  await app.open('/no/such/page');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('button', { name: 'Search trains and stations' })
    .click();
  await expect(page).toHaveURL(/\/search$/);
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('Back from a cold link goes Home', async ({ page, app }) => {
  await app.open('/sources');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true })
  ).toBeVisible();
});

test('the wheel and the keyboard raise the sheet to reach its rows', async ({
  page,
  app,
}) => {
  const trips = Array.from({ length: 30 }, (_, at) => ({
    calls: `A${at} 10:00, B${at} 11:00`,
  }));
  // In the opening view, each train further from its centre than the one before.
  const stops = Object.fromEntries(
    trips.flatMap((_, at) => [
      [`A${at}`, { lat: 39, lon: -90 + at / 3 }],
      [`B${at}`, { lat: 39, lon: -89.9 + at / 3 }],
    ])
  );
  await app.serveFeed('US', buildFeed({ agency: 'Amtrak', trips, stops }));
  await app.open('/map', { at: '2027-01-06T15:30:00Z' });
  const grip = page.getByRole('button', { name: /the panel$/ });
  const row = (number: number) =>
    page.getByRole('button', { name: new RegExp(`Coast ${number}`) });

  await grip.click();
  await row(101).hover();
  await expect(grip).toHaveAccessibleName('Expand the panel');
  await page.mouse.wheel(0, 200);
  await expect(grip).toHaveAccessibleName('Collapse the panel');
  await expect(row(107)).toBeInViewport();

  await grip.press('Enter');
  await expect
    .poll(async () => (await grip.boundingBox())?.y)
    .toBeGreaterThan(620);
  await page.keyboard.press('Tab');
  await row(102).focus();
  await expect(grip).toHaveAccessibleName('Collapse the panel');
  await expect(grip).toBeInViewport();
  await expect(row(102)).toBeInViewport();
});
