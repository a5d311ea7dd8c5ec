import type { Page } from '@playwright/test';

import { beFeed, beLive, LIVE_WORDS, MORNING, usFeed } from './board-feeds';
import {
  expect,
  expectAccessible,
  expectNothingClipped,
  test,
  watchRequests,
} from './support';

const NEW_YORK = '/station?market=US&id=NYP';

const rowsOf = (page: Page) =>
  page.getByTestId('board-row').filter({ visible: true });
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

test.describe('with the device in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin', locale: 'en-GB' });

  test('check 2: a New York board is in Eastern time, headed "ET"', async ({
    page,
    app,
  }) => {
    await app.serveFeed('US', usFeed);
    await app.open(NEW_YORK, { at: MORNING });
    await expect(page.getByRole('heading', { level: 1 })).toContainText(
      'New York'
    );
    await expect(page.getByText('ET', { exact: true })).toBeVisible();
    await expect(rowsOf(page).first()).toContainText(/^10:12in 12 min/);
    await expectAccessible(page);

    await test.step('the picker means the station’s time too', async () => {
      await button(page, /^Date and time/).click();
      await expect(page.getByText('Local time at New York (ET)')).toBeVisible();
      await page.getByRole('textbox', { name: 'Hour' }).fill('14');
      await button(page, 'Done').click();
      await expect(rowsOf(page).first()).toContainText(/^15:00/);
      await button(page, /^Date and time/).click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: 'Now' })
        .click();
      await expect(rowsOf(page).first()).toContainText(/^10:12/);
    });
  });
});

test('check 4: no US board or train speaks of delay', async ({ page, app }) => {
  await app.serveFeed('US', usFeed);
  await app.serveLive('US', beLive);
  const liveRequests = watchRequests(page, /\.pb$/);
  await app.open('/station?market=US&id=ALB', { at: MORNING });
  const main = page.getByRole('main');
  await expect(rowsOf(page).first()).toBeVisible();
  await expect(page.getByText('ET', { exact: true })).toHaveCount(0);
  expect(await main.ariaSnapshot()).not.toMatch(LIVE_WORDS);

  await page.getByRole('tab', { name: 'Arrivals' }).click();
  await expect(rowsOf(page).first()).toContainText('From New York');
  expect(await main.ariaSnapshot()).not.toMatch(LIVE_WORDS);

  await rowsOf(page).first().click();
  await expect(
    page.getByText(/^Scheduled between New York and Albany/)
  ).toBeVisible();
  expect(await main.ariaSnapshot()).not.toMatch(LIVE_WORDS);
  expect(liveRequests).toEqual([]);
});

test('rows roll off, come back with Earlier, and open each section', async ({
  page,
  app,
}) => {
  await page.clock.install({ time: MORNING });
  await app.serveFeed('US', usFeed);
  await app.open(NEW_YORK);
  const rows = rowsOf(page);
  await expect(rows.first()).toHaveAccessibleName(
    /^10:12 AM, Regional 233 to Albany.*, in 1\d minutes, via Yonkers$/
  );
  await expect(
    page.getByRole('heading', { name: 'Tomorrow · Tue, Jun 2' })
  ).toBeVisible();

  await page.clock.fastForward('14:00');
  await expect(rows.first()).toContainText(
    /Chicago.* and Boston.*Lakeside 7\/27/
  );
  await button(page, 'Earlier').click();
  await expect(rows.nth(3)).toContainText('10:12 AM');

  await page.setViewportSize({ width: 320, height: 640 });
  await expectNothingClipped(page);
  await button(page, /^Lakeside 27 to Boston/)
    .nth(1)
    .click();
  await expect(page).toHaveURL(/train\?market=US&id=27&date=2026-06-01&from=/);
  await expect(
    page.getByRole('heading', { name: 'Lakeside 27' })
  ).toBeVisible();
});

test('a board is filtered by where I am going, and starred for Home', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', usFeed);
  await app.open(NEW_YORK, { at: MORNING });
  await button(page, 'Filter').click();
  await page.getByRole('textbox', { name: 'Calls at' }).fill('chic');
  await expectAccessible(page);
  await page.getByTestId('station-row').click();
  await expect(rowsOf(page).first()).toContainText(
    /^3:00 PM.*Lakeside 7Arrives Chicago.* 9:00.AM CT \+1$/
  );

  await button(page, 'Star this station').click();
  await button(page, 'Plan a trip from here').click();
  await expect(page).toHaveURL('/connections?market=US&from=NYP&to=CHI');

  await app.open('/');
  const starred = page.getByTestId('starred-row');
  await expect(starred).toContainText(['10:12 AM', '3:00 PM', '9:30 AM']);
  await starred.first().click();
  await expect(page).toHaveURL(/train\?market=US&id=233&.*from=NYP/);
});

test('a board says why it has no train to show', async ({ page, app }) => {
  await app.serveFeed('US', usFeed);
  await app.open('/station?market=US&id=BOS', { at: MORNING });
  await expect(page.getByText('No more departures on this day.')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 }).nth(1)).toHaveText(
    'Thursday, Jun 4'
  );

  await app.open('/station?market=US&id=CHI');
  await expect(page.getByText('No trains', { exact: true })).toBeVisible();

  await app.open('/station?market=US&id=BOS', { at: '2027-12-31T14:00:00Z' });
  await button(page, /^Date and time/).click();
  await button(page, 'Next month').click();
  await button(page, /Jan 15/).click();
  await button(page, 'Done').click();
  await expect(page.getByText('Beyond the timetable')).toBeVisible();
  await expect(button(page, 'Back to now')).toBeVisible();

  await app.open('/station?market=US&id=BOS', { at: '2028-02-01T14:00:00Z' });
  await expect(
    page.getByText('The timetable has ended').filter({ visible: true })
  ).toBeVisible();
  await expectAccessible(page);
});

test('"Now" brings the next train back on top after Later', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', usFeed);
  await app.open('/station?market=US&id=BOS', { at: MORNING });
  const nextDay = page.getByRole('heading', { name: 'Thursday, Jun 4' });
  await button(page, 'Later').click();
  await expect(nextDay).not.toBeInViewport();
  await button(page, /^Date and time/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Now' }).click();
  await expect(nextDay).toBeInViewport();
});

test('past the last day, night trains do not hide that the timetable has ended', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', usFeed);
  await app.open('/', { at: '2028-01-01T07:00:00Z' });
  await expect(button(page, /The timetable has ended/)).toBeVisible();
  await app.open('/station?market=US&id=CLE');
  await expect(rowsOf(page)).toHaveCount(1);
  await expect(page.getByRole('status')).toContainText([
    'This timetable ended on Dec 31, 2027',
    'Trains may be missing',
  ]);
  await expect(button(page, 'Earlier')).toBeVisible();
});

test('check 5: a Belgian board shows the delay in minutes', async ({
  page,
  app,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.serveFeed('BE', beFeed);
  await app.serveLive('BE', beLive);
  await app.serveFeed('US', usFeed);
  await app.open('/station?market=BE&id=BRU', { at: MORNING });
  const rows = rowsOf(page);
  await expect(rows.nth(0)).toContainText(
    /4:02 PM3:55 PMin 2 min.*IC 101.*\+7 min/
  );
  await expect(rows.nth(1)).toHaveText(
    '4:10 PMin 10 minLiègeIC 102 via Leuven'
  );
  await expect(rows.nth(2)).toContainText('Cancelled');
  await expect(rows.nth(3)).toContainText('On time');
  await expectAccessible(page);

  await rows.first().click();
  await expect(page.getByTestId('stop')).toContainText([
    '+7 min',
    'Does not stop',
    '+7 min',
  ]);
  await expectAccessible(page);
});

test('check 5, on the real BE.zip and BE.pb', async ({ page, app }) => {
  test.skip(!process.env.FEEDS_DIR, 'needs the published feeds');
  await app.open('/station?market=BE&id=S8892007', {
    at: '2019-06-04T15:14:30Z',
    prefs: { marketCode: 'BE' },
  });
  const late = rowsOf(page).filter({ hasText: 'IC 437' });
  await expect(late).toContainText(/5:23 PM5:09 PM.*\+14 min/, {
    timeout: 90_000,
  });
  await late.click();
  await expect(page.getByTestId('train-status')).toContainText(
    /\+\d+ min.*\d+ km travelled\d+ km left/
  );
});

test('an unknown station or market gets a page that helps', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', usFeed);
  await app.open('/station?market=XX&id=NYP', { at: MORNING });
  await expect(page.getByText('Country not found')).toBeVisible();
  await app.open(`/station?market=US&id=${encodeURIComponent('<b>{id}&')}`);
  await expect(page.getByText('no station “<b>{id}&”')).toBeVisible();
  await button(page, 'Search trains and stations').click();
  await expect(page).toHaveURL('/search');
});
