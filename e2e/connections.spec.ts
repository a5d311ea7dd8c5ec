import type { Page } from '@playwright/test';

import { buildFeed, type FeedSpec } from '../test/feed-builder';
import {
  expect,
  expectAccessible,
  expectNothingClipped,
  test,
} from './support';

const at = '2026-06-01T08:00:00-04:00';
const prefs = { marketCode: 'CA' } as const;

/** An id with the characters that mean something in a link. */
const CEDAR = 'C/1&x=%41#+';

const ROUTES = [
  'Coast Flyer',
  'Too Soon',
  'Prairie Star',
  'Homeward',
  'Branch',
];

const FEED: FeedSpec = {
  routes: Object.fromEntries(
    ROUTES.map((name) => [name, { route_short_name: name }])
  ),
  stops: {
    A: { name: 'Alder', km: -100 },
    B: { name: 'Birch' },
    [CEDAR]: { name: 'Cedar', tz: 'America/Chicago' },
    D: { name: 'Dogwood', km: 400 },
  },
  trips: [
    { number: '901', route: 'Coast Flyer', calls: 'A 9:00, H 9:30, B 10:00' },
    { number: '2', route: 'Too Soon', calls: `B 10:09, ${CEDAR} 26:00` },
    { number: '3', route: 'Prairie Star', calls: `B 10:25, ${CEDAR} 26:00` },
    { number: '4', route: 'Homeward', calls: `${CEDAR} 15:00, A 18:00` },
    { number: '905', route: 'Branch', calls: `${CEDAR} 13:00, D 14:00` },
  ],
};

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const option = (page: Page) => page.getByTestId('option').first();

async function choose(page: Page, side: string, station: string) {
  await field(page, side).fill(station.slice(0, 3));
  await page.getByTestId('station-row').filter({ hasText: station }).click();
  await expect(field(page, side)).toHaveValue(station);
}

test.beforeEach(({ app }) => app.serveFeed('CA', buildFeed(FEED)));

test('check 6: one change of 10 minutes or more, with full names', async ({
  page,
  app,
}) => {
  await app.open('/', { at, prefs });
  await button(page, 'Find a connection').click();
  await choose(page, 'From', 'Alder');
  await expect(field(page, 'To')).toBeFocused();
  await page.keyboard.type('ced');
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('option')).toHaveCount(7);
  await expect(option(page)).toContainText(/9:00\sAM–1:00\sAM\s\+1/);
  await expect(option(page)).toContainText('17 h · 1 change');
  await expect(option(page)).toContainText(/Coast Flyer 901.*Prairie Star 3/);
  await expect(option(page)).toContainText('25 min to change at Birch');
  await expect(page.getByText('Alder in ET, Cedar in CT')).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);

  await option(page).click();
  await expect(page.getByTestId('change')).toContainText(
    'Transfer time: 25 min'
  );
  await expect(page.getByTestId('stop')).toHaveCount(5);
  await expectAccessible(page);
  await button(page, 'Prairie Star 3').click();
  await expect(page).toHaveURL(/train\?market=CA&id=3&date=2026-06-01/);
  await button(page, /^Back$/).click();
  await button(page, /^Back$/).click();
  await expect(field(page, 'To')).toHaveValue('Cedar');

  await option(page).click();
  await page.reload();
  await expect(page.getByTestId('ride')).toHaveCount(2);
});

test('arrive-by reads the time in the destination’s zone', async ({
  page,
  app,
}) => {
  await app.open('/connections?from=A', { at, prefs });
  await choose(page, 'To', 'Cedar');
  await page.getByRole('tab', { name: 'Arrive by' }).click();
  await button(page, 'Date and time').click();
  await expect(page.getByText('Local time at Cedar (CT)')).toBeVisible();
  await field(page, 'Hour').fill('1');
  await field(page, 'Minute').fill('00');
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText(
    'Latest departure: Yesterday · Sun, May 31'
  );
  await expect(option(page)).toContainText('Departure has passed');
});

test('it says why there is nothing to show', async ({ page, app }) => {
  await app.open('/connections?from=A&to=A', { at, prefs });
  await expect(page.getByText('Choose two different stations')).toBeVisible();
  await expect(button(page, 'Save this route')).toHaveCount(0);
  await choose(page, 'To', 'Dogwood');
  await expect(page.getByText(/with one change were tried/)).toBeVisible();
  await field(page, 'To').fill('zz');
  await expect(page.getByText('No matches in Canada')).toBeVisible();

  await app.open('/connections?from=A&to=B', { at: '2028-06-01T12:00Z' });
  await expect(
    page.getByText('The timetable has ended').filter({ visible: true })
  ).toBeVisible();
  await page.goto('/connection?id=nonsense');
  await expect(page.getByText('Connection not found')).toBeVisible();
});

test('a journey in parts is opened and saved part by part', async ({
  page,
  app,
}) => {
  await app.open('/connections?from=A&to=D', { at, prefs });
  const offer = page.getByTestId('offer').first();
  await expect(offer).toContainText('Alder to Cedar, then Cedar to Dogwood');
  await expectAccessible(page);
  await expectNothingClipped(page);
  await offer.getByLabel('Save this route, Alder to Cedar').click();
  await offer.getByTestId('option').last().click();
  await expect(page.getByTestId('ride')).toContainText('Branch 905');
  await page.goto('/');
  await expect(page.getByTestId('departure').first()).toContainText(
    /in 1\sh.*Coast Flyer 901.*25 min to change at Birch/
  );
});

test('Earlier and Later page, and arrive-by leaves out what has gone', async ({
  page,
  app,
}) => {
  await app.open('/connections?from=A&to=B', { at, prefs });
  const days = page.getByRole('heading', { level: 2 });
  await button(page, 'Later').click();
  await expect(days.first()).toContainText('Jun 8');
  await expect(days.first()).toBeInViewport();
  await expect(page.getByTestId('option')).toHaveCount(8);
  await button(page, 'Earlier').click();
  await button(page, 'Earlier').click();
  await expect(days.last()).toContainText('May 31');

  await page.getByRole('tab', { name: 'Arrive by' }).click();
  await expect(page.getByText('Too late to arrive by then')).toBeVisible();
  await button(page, 'Date and time').click();
  await field(page, 'Hour').fill('11');
  await button(page, 'Done').click();
  await expect(days).toHaveText([/Latest departure.*Today/]);
});

test('check 7: a saved route keeps its direction', async ({ page, app }) => {
  await app.open('/', { at, prefs });
  await expect(
    page.getByText('Save a route from connection search')
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Find a connection').click();
  await choose(page, 'From', 'Alder');
  await choose(page, 'To', 'Cedar');
  await button(page, 'Save this route').click();
  await button(page, 'Swap From and To').click();
  await expect(option(page)).toContainText('Homeward 4');
  await expect(button(page, 'Save this route')).toBeVisible();
  await button(page, /^Back$/).click();
  await page.reload();

  const route = page.getByTestId('saved-route');
  await expect(route).toContainText('Alder → Cedar');
  await expect(route.getByTestId('departure')).toHaveText([
    /9:00\sAM.*Today/,
    /Tomorrow/,
    /Wed, Jun 3/,
  ]);
  await expectAccessible(page);
  await expectNothingClipped(page);
  await button(page, /^Alder to Cedar/).click();
  await expect(field(page, 'From')).toHaveValue('Alder');
  await expect(field(page, 'To')).toHaveValue('Cedar');
  await expect(option(page)).toContainText('Coast Flyer 901');
  await expect(button(page, 'Remove this route from Home')).toBeVisible();
});

const saved = (marketCode: string, toStationId: string, toName: string) => ({
  id: `${marketCode}${toStationId}`,
  marketCode,
  fromStationId: 'A',
  toStationId,
  fromName: 'Alder',
  toName,
  label: '',
  createdAt: 1,
});

test('a route is renamed by long-press and deleted by keyboard', async ({
  page,
  app,
}) => {
  await app.store('savedRoutes', {
    version: 1,
    data: [saved('CA', 'B', 'Birch')],
  });
  await app.open('/', { at, prefs });
  await expect(page.getByTestId('departure')).toHaveCount(3);
  await button(page, /^Alder to Birch/).click({ delay: 800 });
  await field(page, 'Name').fill('To {work} <b>');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('saved-route')).toContainText(
    'To {work} <b>Alder → Birch'
  );

  await button(page, 'Rename or delete To {work} <b>').press('Enter');
  await button(page, /^Delete$/).press('Enter');
  await expect(page.getByTestId('saved-route')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(page.getByTestId('saved-route')).toContainText('To {work}');
});

test('routes of a gone station and of another market are kept', async ({
  page,
  app,
}) => {
  await app.serveFeed('PT', buildFeed(FEED));
  await app.store('savedRoutes', {
    version: 1,
    data: [saved('PT', 'B', 'Birch'), saved('CA', 'gone', 'Old Halt')],
  });
  await app.open('/', { at, prefs });
  await expect(page.getByTestId('saved-route')).toHaveText([
    /Old Halt is no longer in the timetable/,
    /Opens the timetable of Portugal/,
  ]);
  await button(page, /^Alder to Birch/).click();
  await expect(option(page)).toContainText('Direct');
  await button(page, /^Back$/).click();
  await expect(page.getByTestId('saved-route')).toHaveText([
    /Old Halt is no longer in the timetable/,
    /Opens the timetable of Portugal/,
  ]);
});
