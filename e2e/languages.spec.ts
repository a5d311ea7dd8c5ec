import type { Locator, Page } from '@playwright/test';

import { createLocale } from '@/core/i18n/locale';
import type { Language } from '@/locales';

import { beFeed, beLive, MORNING, usFeed } from './board-feeds';
import {
  expect,
  expectNothingClipped,
  loseWebGlContext,
  test,
} from './support';

/** A folder for a picture of each screen, when they are wanted. */
const SHOTS = process.env.E2E_SHOTS;

/** What fits the smallest phone fits any; the usual one is for the pictures. */
const SMALL = { width: 320, height: 640 };
const SIZES = SHOTS ? [SMALL, { width: 390, height: 844 }] : [SMALL];

const TOURED = (process.env.E2E_LANGUAGES ?? 'de,fi,pl').split(
  ','
) as Language[];

/** Words that are too long for their box, which the browser cuts in two. */
function brokenWords(page: Page) {
  return page.locator('[dir=auto]').evaluateAll((texts) =>
    texts.flatMap((text) =>
      Array.from(text.childNodes).flatMap((node) => {
        if (!(node instanceof Text) || text.closest('[aria-hidden=true]'))
          return [];
        return Array.from(node.data.matchAll(/\p{L}+/gu)).flatMap((word) => {
          const range = new Range();
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          const lines = Array.from(range.getClientRects(), ({ top }) => top);
          return new Set(lines).size > 1 ? [word[0]] : [];
        });
      })
    )
  );
}

function cutPlaceholders(page: Page) {
  return page
    .locator('input:placeholder-shown:visible')
    .evaluateAll((inputs: HTMLInputElement[]) =>
      inputs.flatMap((input) => {
        const { font, paddingLeft, paddingRight } = getComputedStyle(input);
        const pen = Object.assign(new OffscreenCanvas(1, 1).getContext('2d')!, {
          font,
        });
        const room =
          input.clientWidth -
          parseFloat(paddingLeft) -
          parseFloat(paddingRight);
        return pen.measureText(input.placeholder).width > room
          ? [input.placeholder]
          : [];
      })
    );
}

/** Walks the app in one language, by that language's own words. */
function tourOf(page: Page, language: Language) {
  const shown = (found: Locator) => found.filter({ visible: true }).first();
  return {
    t: createLocale(language, false).t,
    press: (name: string) =>
      shown(
        page.getByRole('button', { name }).or(page.getByRole('tab', { name }))
      ).click(),
    type: (name: string, text: string) =>
      shown(
        page.getByLabel(name, { exact: true }).and(page.locator('input'))
      ).fill(text),
    /** Waits for `text`, then looks at the screen. */
    async check(screen: string, text: string) {
      await expect(shown(page.getByText(text))).toBeVisible();
      for (const size of SIZES) {
        const name = `${language}-${size.width}-${screen}`;
        await test.step(name, async () => {
          await page.setViewportSize(size);
          // What is laid out in code follows a frame or two later.
          await expect(async () => {
            await page.evaluate(() => new Promise(requestAnimationFrame));
            await expectNothingClipped(page);
            expect(await brokenWords(page), 'broken words').toEqual([]);
            expect(await cutPlaceholders(page), 'placeholders').toEqual([]);
          }).toPass({ timeout: 10_000 });
          if (SHOTS)
            await page.screenshot({
              path: `${SHOTS}/${name}.png`,
              animations: 'disabled',
            });
        });
      }
    },
  };
}

test.use({ reducedMotion: 'reduce', viewport: SMALL });

test.beforeEach(async ({ app }) => {
  await app.serveFeed('US', usFeed);
  await app.serveFeed('BE', beFeed);
  await app.serveLive('BE', beLive);
});

test('check 10: Polish applies at once on an English phone', async ({
  page,
  app,
}) => {
  await app.open('/settings', { at: MORNING });
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('tab', { name: 'Ustawienia' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl');

  await page.goto('/station?market=US&id=NYP');
  await expect(page.getByText('Dziś · pon., 1 cze')).toBeVisible();
  await page.getByRole('button', { name: /^Data i godzina/ }).click();
  await expect(page.getByText('Czerwiec 2026')).toBeVisible();
});

for (const language of TOURED) {
  test(`nothing is clipped on any screen in ${language}`, async ({
    page,
    app,
  }) => {
    const { t, press, type, check } = tourOf(page, language);
    const picker = t('common.picker.open', { value: '' }).trim();
    const back = () => press(t('common.back'));
    await page.addInitScript(() =>
      Object.defineProperty(Notification, 'permission', { value: 'granted' })
    );
    await app.open('/', { at: MORNING, prefs: { language } });
    await check('home-empty', t('home.running.scheduled'));

    await press(t('search.connections.title'));
    await check('connections-empty', t('connections.start'));
    await type(t('connections.from'), 'bos');
    await press('Boston');
    await type(t('connections.to'), 'chi');
    await press('Chicago');
    await press(t('connections.route.save'));
    await check('connections', 'Weekly 50');
    await press('Weekly 50');
    await check(
      'connection',
      t('connections.details.change', { station: 'Albany' })
    );
    await press('Lakeside 7');
    await press(t('follow.follow'));
    await check('train', t('follow.unfollow'));
    await press(t('train.view3d'));
    await check('3d', t('three.hint'));
    app.expectError(/3D rendering failed|WebGL/);
    await expect(page.getByText(t('three.heading.e'))).toBeVisible();
    await loseWebGlContext(page);
    await check('3d-fallback', t('three.unavailable'));

    await page.goto('/');
    await check('home', t('follow.heading'));
    await page.getByTestId('saved-route').getByRole('button').last().click();
    await check('route-dialog', t('home.routes.editTitle'));
    await page.getByRole('dialog').getByText(t('home.routes.delete')).click();
    await check('toast', t('common.undo'));

    await press(t('common.tabs.settings'));
    await check('settings', t('account.signedOut'));
    await press(t('account.signIn'));
    await check('account', t('account.local'));
    await press(t('settings.market'));
    await check('markets', t('settings.markets.GB'));
    await page.keyboard.press('Escape');
    await press(t('settings.language'));
    await check('languages', 'Norsk bokmål');
    await page.keyboard.press('Escape');
    await press(t('settings.sources.all'));
    await check('sources', t('settings.sources.notDownloaded'));
    await back();

    await page.getByRole('tab', { name: t('common.tabs.search') }).click();
    await check('search-empty', t('search.busiest'));
    await page.getByRole('tab', { name: t('search.by.route') }).click();
    await check('search-routes', t('search.connections.title'));
    await type(t('search.prompt'), 'zz');
    await check(
      'search-none',
      t('search.noMatches', { market: t('settings.markets.US') })
    );
    await type(t('search.prompt'), 'lakeside');
    await check('search', 'Lakeside 27');

    await page.getByRole('tab', { name: t('common.tabs.map') }).click();
    await check('map', t('map.trains.scheduled'));
    await press(t('map.credits.title'));
    await check('credits', t('map.credits.message'));

    await page.goto('/station?market=US&id=NYP');
    await check('board', 'Regional 233');
    await press(picker);
    await check('picker', t('common.picker.hour'));

    await page.goto('/station?market=BE&id=BRU');
    await check('board-live', t('train.time.cancelled'));
    await press('IC 101');
    await check('train-live', t('train.time.skipped'));

    await page.goto('/train?market=BE&id=101&date=2031-01-01');
    await check('no-run', t('train.otherDay.title'));
    await app.serveFeed('CA', 'offline');
    await page.goto('/station?market=CA&id=A');
    await check('offline', t('timetable.missing'));
    await page.route('**/feeds/CA.zip', (route) =>
      route.fulfill({
        status: 206,
        headers: { etag: '"1"', 'content-range': 'bytes 0-1/280000000' },
        body: 'PK',
      })
    );
    await press(t('common.retry'));
    await check('large-download', t('timetable.large.title'));
    await page.goto('/nowhere');
    await check('not-found', t('common.notFound.title'));
  });
}
