import type { Page } from '@playwright/test';

import { buildFeed } from '../test/feed-builder';
import { expect, expectAccessible, test } from './support';

const at = '2027-01-06T12:00:00Z';

const american = buildFeed({
  agency: 'Amtrak',
  stops: { A: { name: 'Alder' }, B: { name: 'Birch' } },
  trips: [{ calls: 'A 10:00, B 11:00' }],
  tables: { 'attributions.txt': [{ organization_name: 'Track Makers <b>' }] },
});

const swedish = buildFeed({
  zone: 'Europe/Stockholm',
  agency: 'SJ',
  stops: {
    STO: { name: 'Stockholm Centralstation', lat: 59.33, lon: 18.058 },
    GBG: { name: 'Göteborg Centralstation', lat: 57.709, lon: 11.973 },
  },
  trips: [{ number: '425', calls: 'STO 14:00, GBG 17:10' }],
});

async function choose(page: Page, setting: string, choice: string) {
  await page.getByRole('button', { name: new RegExp(`^${setting}`) }).click();
  await page.getByRole('radio', { name: choice }).click();
}

test.beforeEach(async ({ app }) => {
  await app.serveFeed('US', american);
  await app.serveFeed('SE', swedish);
});

test('check 10: a switch to Sweden loads Swedish stations', async ({
  page,
  app,
}) => {
  await app.open('/settings', { at });
  await choose(page, 'Market', 'Sweden');
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('tab', { name: 'Station' }).click();
  await page.getByRole('searchbox').fill('goteborg');
  await expect(page.getByText('Göteborg Centralstation')).toBeVisible();
  await page.getByRole('searchbox').fill('alder');
  await expect(page.getByText('No matches in Sweden')).toBeVisible();
});

test('lists every market and language, and keeps the choices', async ({
  page,
  app,
}) => {
  await app.open('/settings', { at });
  await expect(page).toHaveTitle('Settings · Train Timetable Map');
  await expect(
    page.getByText(/not affiliated with any train operator/)
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Market/ }).click();
  await expect(page.getByRole('radio')).toHaveCount(19);
  await expect(page.getByRole('radio', { checked: true })).toHaveText(
    'United States'
  );
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Sweden' }).click();
  await page.getByRole('switch', { name: /^Notifications/ }).click();

  await page.reload();
  await expect(page.getByRole('button', { name: /^Market/ })).toContainText(
    'Sweden'
  );
  await expect(page.getByRole('switch')).not.toBeChecked();

  await page.getByRole('button', { name: /^Language/ }).click();
  await expect(page.getByRole('radio')).toHaveCount(12);
  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
});

test('the market can be chosen by keyboard', async ({ page, app }) => {
  await app.open('/settings', { at });
  const market = page.getByRole('button', { name: /^Market/ });
  await market.press('Enter');
  await page
    .getByRole('radio', { name: 'Sweden' })
    .locator('xpath=ancestor::*[@tabindex=0][1]')
    .press('Enter');
  await expect(market).toContainText('Sweden');
  await expect(market).toBeFocused();
});

test('credits the sources, with licence and download date', async ({
  page,
  app,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open('/settings', { at });
  await expect(page.getByText('Downloaded Jan 6, 2027')).toBeVisible();
  await expect(page.getByText('With data from Track Makers <b>')).toBeVisible();

  await page.getByRole('button', { name: 'Sources of all markets' }).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(19);
  await expect(page.getByText('Not downloaded')).toHaveCount(18);
  await expect(page.getByRole('link', { name: /NMBS-SNCB/ })).toContainText(
    'Licence: CC BY 4.0'
  );
  await expectAccessible(page);
});

test('settings from a newer version are kept aside', async ({ page, app }) => {
  const newer = { version: 99, data: { market: 'Mars' } };
  await app.store('preferences', newer);
  await app.open('/settings', { at });
  await expect(page.getByRole('alert')).toContainText('A copy has been kept');
  await page.getByRole('switch').click();
  expect(
    await page.evaluate(() => localStorage.getItem('preferences.unreadable.1'))
  ).toBe(JSON.stringify(newer));
});

test('removes markets, and keeps saved routes and follows', async ({
  page,
  app,
}) => {
  const press = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  const stored = page.getByTestId('stored-market');
  await app.open('/connections?market=SE&from=STO&to=GBG', {
    at,
    prefs: { marketCode: 'SE' },
  });
  await press('Save this route');
  await page.goto('/train?market=SE&id=425&date=2027-01-06');
  await press('Follow');
  await expect(page.getByRole('button', { name: 'Unfollow' })).toBeVisible();
  await page.goto('/settings');
  await choose(page, 'Market', 'United States');
  await expect(stored).toHaveText(['Sweden0.1 MB', 'United States0.1 MB']);
  await choose(page, 'Market', 'Sweden');

  await press('Remove timetable: United States');
  await expectAccessible(page);
  await press('Remove');
  await expect(stored).toHaveText(['Sweden0.1 MB']);
  await press('Remove timetable: Sweden');
  await press('Remove');
  await expect(stored).toHaveCount(0);

  await page.getByRole('tab', { name: 'Home' }).click();
  await press('Download');
  const route = page.getByTestId('saved-route');
  await expect(route.getByTestId('departure')).toHaveCount(3);
  await expect(
    page.getByRole('heading', { name: 'Followed trains' })
  ).toBeVisible();
});
