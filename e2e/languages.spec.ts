import { createLocale } from '@/core/i18n/locale';

import { buildFeed } from '../test/feed-builder';
import { expect, expectNothingClipped, test } from './support';

const at = '2027-01-06T10:30:00-05:00';

test.beforeEach(async ({ app }) => {
  await app.serveFeed(
    'US',
    buildFeed({ trips: [{ number: '48', calls: 'Alder 10:00, Birch 11:00' }] })
  );
});

test('check 10: Polish applies at once on an English phone', async ({
  page,
  app,
}) => {
  await app.open('/settings', { at });
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('tab', { name: 'Ustawienia' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
});

for (const language of ['de', 'pl'] as const) {
  test(`nothing is clipped in ${language}`, async ({ page, app }) => {
    const { t } = createLocale(language, false);
    const screens = {
      '/train?market=US&id=48&date=2027-01-06': 'Birch',
      '/station?market=US&id=Alder': 'Coast 48',
      '/map': 'Coast 48',
      '/': t('common.tabs.settings'),
      '/search': t('common.tabs.settings'),
      '/settings': t('account.signIn'),
    };
    for (const [path, text] of Object.entries(screens)) {
      await app.open(path, { at, prefs: { language } });
      await expect(
        page.getByText(text).filter({ visible: true }).first()
      ).toBeVisible();
      await expectNothingClipped(page);
    }
  });
}
