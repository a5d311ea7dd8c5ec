import type { Page } from '@playwright/test';

import { buildFeed } from '../test/feed-builder';
import { beFeed, beLive, MORNING } from './board-feeds';
import { expect, expectAccessible, test } from './support';
import { fakeNotifications, shownIn } from './support/notifications';

const TRAIN = '/train?market=US&id=48&date=2027-01-06';
const at = (time: string) => `2027-01-06T${time}:00-05:00`;

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test.beforeEach(async ({ app }) => {
  await app.serveFeed(
    'US',
    buildFeed({ trips: [{ number: '48', calls: 'Alder 10:00, Birch 11:00' }] })
  );
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

  test('check 8: a followed train’s notification opens that run', async ({
    page,
    context,
    app,
  }) => {
    await page.clock.install();
    await app.open(TRAIN, { at: at('09:00') });
    await press(page, 'Follow');
    await expect(page.getByText(/Reminder on .* at 9:45\sAM/)).toBeVisible();
    await expectAccessible(page);

    await page.goto('/');
    await expect(
      page.getByRole('heading', { name: 'Followed trains' })
    ).toBeVisible();
    await expect(page.getByText('Coast 48')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await app.setTime(at('09:45'));
    await page.clock.fastForward('01:01');
    const [worker] = context.serviceWorkers();
    await expect
      .poll(() =>
        worker.evaluate(async () =>
          (await self.registration.getNotifications()).map(
            ({ title, body }) => `${title}: ${body}`
          )
        )
      )
      .toEqual([expect.stringMatching(/^Coast 48: .*Alder.* 10:00\sAM/)]);

    // No input reaches the system's notification centre, so its event is made here.
    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      dispatchEvent(
        new self.NotificationEvent('notificationclick', { notification })
      );
    });
    await expect(page).toHaveURL(TRAIN);
    await expect(
      page.getByRole('button', { name: 'Unfollow', exact: true })
    ).toBeVisible();
  });
});

test('check 9: after sign-out the account’s notification does not come', async ({
  page,
  app,
}) => {
  await fakeNotifications(page, 'granted');
  await app.open('/settings', { at: at('09:00') });
  await press(page, 'Sign in');
  await expect(page.getByText('Local account')).toBeVisible();
  await page.goto(TRAIN);
  await press(page, 'Follow');
  await expect(page.getByText(/Reminder on/)).toBeVisible();

  await page.goto('/settings');
  await press(page, 'Sign out');
  await expect(page.getByText('Not signed in')).toBeVisible();
  await app.setTime(at('09:46'));
  await page.clock.fastForward('01:01');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('Coast 48')).toBeVisible();
  expect(await shownIn(page)).toEqual([]);
});

test('a notification opens its train from another market', async ({
  page,
  app,
}) => {
  await fakeNotifications(page, 'granted');
  await app.serveFeed(
    'CA',
    buildFeed({ trips: [{ calls: 'X 10:00, Y 11:00' }] })
  );
  await app.open(TRAIN, { at: at('09:00') });
  await press(page, 'Follow');
  await expect(page.getByText(/Reminder on/)).toBeVisible();
  await page.goto('/station?market=CA&id=X');
  await expect(
    page.getByRole('heading', { name: 'X', exact: true })
  ).toBeVisible();
  await app.setTime(at('09:45'));
  await page.clock.fastForward('01:01');
  await expect.poll(() => shownIn(page)).toHaveLength(1);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page.getByRole('heading', { name: 'Coast 48' })).toBeVisible();
});

test('a delay alerts once, and not again after a reload', async ({
  page,
  app,
}) => {
  await fakeNotifications(page, 'granted');
  await app.serveFeed('BE', beFeed);
  await app.serveLive('BE', beLive);
  await app.open('/train?market=BE&id=101&date=2026-06-01', { at: MORNING });
  await press(page, 'Follow');
  await expect
    .poll(() => shownIn(page))
    .toEqual([
      expect.stringMatching(/^IC 101: Running 7 minutes late.* 4:02\sPM/),
    ]);
  await page.reload();
  await expect(page.getByTestId('train-status')).toContainText('+7 min');
  await expect(
    page.getByText(/time for a reminder .* has passed/)
  ).toBeVisible();
  expect(await shownIn(page)).toEqual([]);
});

test('a dismissed prompt promises no reminder, and the bell asks again', async ({
  page,
  app,
}) => {
  await fakeNotifications(page, 'default');
  await app.open(TRAIN, { at: at('09:00') });
  await press(page, 'Follow');
  const bell = page.getByRole('switch', { name: /Notify me/ });
  await expect(bell).not.toBeChecked();
  await expect(page.getByText(/Reminder on/)).toHaveCount(0);
  await page.evaluate(() => {
    Notification.requestPermission = async () => {
      localStorage.setItem('permission', 'granted');
      return 'granted';
    };
  });
  await bell.click();
  await expect(page.getByText(/Reminder on/)).toBeVisible();
});

test('a refused permission disables the bell, with a hint', async ({
  page,
  app,
}) => {
  await fakeNotifications(page, 'denied');
  await app.open(TRAIN, { at: at('09:00') });
  await press(page, 'Follow');
  await expect(page.getByRole('switch', { name: /Notify me/ })).toBeDisabled();
  await expect(page.getByText(/browser’s settings/)).toBeVisible();
});
