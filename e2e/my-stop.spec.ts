import { readFile } from 'node:fs/promises';

import { buildFeed } from '../test/feed-builder';
import { buildLive } from '../test/live-builder';
import { LIVE_WORDS } from './board-feeds';
import { expect, expectAccessible, test } from './support';
import { fakeNotifications, shownIn } from './support/notifications';

const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

test('the traveller: from a board to the reminder before getting off', async ({
  page,
  context,
  app,
}) => {
  const tz = 'America/Denver';
  const at = (time) => `2027-01-${time}:00-07:00`;
  await fakeNotifications(page, 'granted');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.serveFeed(
    'US',
    buildFeed({
      trips: [
        {
          number: '5',
          route: 'Zephyr',
          calls: 'CHI 15:00, DEN 34:00, GSC 40:43, GJT 42:30',
          service: 'wednesdays',
        },
      ],
      services: {
        wednesdays: {
          from: '2026-01-01',
          to: '2027-12-31',
          weekdays: '0010000',
        },
      },
      stops: {
        CHI: {
          name: 'Chicago',
          lat: 41.879,
          lon: -87.639,
          tz: 'America/Chicago',
        },
        DEN: { name: 'Denver', lat: 39.753, lon: -105, tz },
        GSC: { name: 'Glenwood Springs', lat: 39.548, lon: -107.323, tz },
        GJT: { name: 'Grand Junction', lat: 39.065, lon: -108.571, tz },
      },
    })
  );
  await app.open('/station?market=US&id=GSC', { at: at('06T11:30') });
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await press(page, 'Share');
  await expect
    .poll(copied)
    .toMatch(/Thu, Jan 7 \(MT\)\n2:43.PM Grand Junction.*id=GSC/s);
  await press(page, 'Close');
  await page.getByTestId('board-row').first().click();
  const leaves = /Leaves Glenwood Springs Thu 2:43\sPM, in 1\sd 3\sh/;
  const mine = page.getByTestId('my-stops');
  await expect(mine).toContainText(leaves);
  await expect(page.getByText('Tomorrow · Thu, Jan 7').last()).toBeVisible();
  await expect(page.getByText('Runs Thu')).toBeVisible();

  await press(page, 'Follow');
  await press(page, 'Change my stop');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Grand Junction/ })
    .click();
  await expect(page).toHaveURL(/from=GSC&dep=\d+&to=GJT&arr=\d+$/);
  await expect(page.getByTestId('stop')).toContainText([
    /Glenwood.*Get on/,
    /Grand Junction.*Get off/,
  ]);
  await expect(page.getByTestId('mini-map-ride')).toHaveAttribute('d', /^M/);
  const link = page.url();

  await press(page, 'Share');
  await expect(page.getByRole('alert')).toContainText('Copied');
  await expect.poll(copied).toContain(link);
  expect(await copied()).toMatch(
    /Leaves Glenwood Springs Thu, Jan 7, 2:43\sPM MT/
  );
  const download = page.waitForEvent('download');
  await press(page, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART:20270107T214300Z\r\nDTEND:20270107T233000Z'
  );

  await page.goto('/');
  await expect(page.getByText(leaves)).toBeVisible();
  await app.setTime(at('07T14:28'));
  await page.clock.fastForward('01:01');
  await expect
    .poll(() => shownIn(page))
    .toContainEqual(
      expect.stringMatching(/Leaves Glenwood Springs 2:43\sPM MT/)
    );
  await app.setTime(at('07T16:15'));
  await page.clock.fastForward('01:01');
  await expect(
    page.getByText(/Arrives at Grand Junction Thu 4:30\sPM, in 15\smin/)
  ).toBeVisible();
  await expect
    .poll(async () => (await shownIn(page)).at(-1))
    .toMatch(/Arrives at Grand Junction 4:30/);
  await page.evaluate(() => window.shown.at(-1).onclick());
  await expect(page).toHaveURL(link);
  await expect(mine).not.toContainText(LIVE_WORDS);
});

test('the meeter: told of the delay and the platform where they wait', async ({
  page,
  app,
}) => {
  const at = (time) => `2026-06-01T${time}:00+02:00`;
  await fakeNotifications(page, 'granted');
  const leuven = { name: 'Leuven', lat: 50.881, lon: 4.716 };
  await app.serveFeed(
    'BE',
    buildFeed({
      agency: 'NMBS/SNCB',
      zone: 'Europe/Brussels',
      trips: [
        { calls: 'GNT 15:00, BRU 15:30, L1 16:00, LIE 16:40' },
        { calls: 'L2 18:00, LIE 18:40' },
      ],
      stops: {
        GNT: { name: 'Gent', lat: 51.036, lon: 3.711 },
        BRU: { name: 'Brussel', lat: 50.845, lon: 4.357 },
        LEU: leuven,
        L1: { ...leuven, parent: 'LEU', row: { platform_code: '1' } },
        L2: { ...leuven, parent: 'LEU', row: { platform_code: '2' } },
        LIE: { name: 'Liège', lat: 50.624, lon: 5.567 },
      },
    })
  );
  const serveLive = (time, stopId, delay) =>
    app.serveLive(
      'BE',
      buildLive(at(time), [
        {
          trip: { tripId: 't1', startDate: '20260601' },
          stopTimeUpdate: [
            { stopId: 'BRU', arrival: { delay: 900 } },
            { stopId, arrival: { delay } },
          ],
        },
      ])
    );
  await serveLive('15:05', 'L1', 0);
  await app.open('/station?market=BE&id=LEU', {
    at: at('15:05'),
    prefs: { marketCode: 'BE' },
  });
  await page.getByRole('tab', { name: 'Arrivals' }).click();
  await page.getByTestId('board-row').first().click();
  await expect(page.getByTestId('my-stops')).toContainText(
    /Arrives at Leuven Mon 4:00\sPM, in 55\smin.*Platform 1On time/
  );
  await press(page, 'Follow');
  await expect(page.getByText(/Reminder on .* 3:45\sPM.*Leuven/)).toBeVisible();
  await expectAccessible(page);
  expect(await shownIn(page)).toEqual([]);

  await serveLive('15:40', 'L2', 480);
  await app.open('/', { at: at('15:40') });
  await expect(
    page.getByRole('button', { name: /Arrives at Leuven/ })
  ).toContainText(/4:08\sPM, in 28\sminCE.*Platform 2\+8 min/);
  await expect
    .poll(() => shownIn(page))
    .toEqual([
      expect.stringMatching(/8 minutes late. Expected at Leuven at 4:08/),
      expect.stringContaining('Now platform 2 at Leuven.'),
    ]);
  await app.setTime(at('15:53'));
  await page.clock.fastForward('01:01');
  await expect
    .poll(async () => (await shownIn(page))[2])
    .toMatch(/Arrives at Leuven 4:08.*Platform 2/);
});
