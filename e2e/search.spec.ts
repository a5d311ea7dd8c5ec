import { buildFeed } from '../test/feed-builder';
import {
  expect,
  expectAccessible,
  expectNothingClipped,
  test,
} from './support';

const at = '2026-06-01T09:30:00-04:00';

test.beforeEach(({ app }) =>
  app.serveFeed(
    'US',
    buildFeed({
      stops: {
        NYP: {
          name: 'Ny Moynihan Train Hall At Penn Station',
          lat: 40.75,
          lon: -73.99,
        },
        B: { name: 'Birch', lat: 40.9, lon: -73.9 },
      },
      trips: [
        { number: '1', route: 'Sunset', calls: 'NYP 9:00, B 10:00' },
        { number: '14', route: 'Starlight', calls: 'B 7:00, NYP 8:00' },
        ...Array.from({ length: 50 }, (_, i) => ({
          number: String(600 + i),
          route: 'Shuttle',
          calls: `B 12:${10 + i}, NYP 13:${10 + i}`,
        })),
      ],
    })
  )
);

test('check 12: no results until the second character', async ({
  page,
  app,
}) => {
  await app.open('/search', { at });
  await page.getByRole('tab', { name: 'Train number' }).click();
  const box = page.getByRole('searchbox');
  const hits = page.getByTestId('train-hit');
  await box.fill('1');
  await expect(page.getByText('For train 1, type “01” or “#1”.')).toBeVisible();
  // Longer than the debounce.
  await page.waitForTimeout(500);
  await expect(hits).toHaveCount(0);
  await page.keyboard.type('4');
  await expect(hits).toHaveText([/Starlight 14.*Next run: Tomorrow, 7:00/]);

  await box.fill('#1');
  await expect(hits).toHaveText([/Sunset 1.*Current run: Today/, /Starlight/]);
  await expectAccessible(page);
  await expectNothingClipped(page);
  await hits.first().click();
  await expect(page).toHaveURL(/train\?market=US&id=1&date=2026-06-01/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(box).toHaveValue('#1');
  await expect(hits).toHaveCount(2);
});

test('Home’s card leads to the field, and a station to its board', async ({
  page,
  app,
}) => {
  await app.open('/', { at });
  await expect(page.getByText('1 train running')).toBeVisible();
  await page
    .getByRole('button', { name: 'Search trains and stations' })
    .click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('new york');
  await page.getByTestId('station-row').filter({ hasText: 'NYP' }).click();
  await expect(page).toHaveURL(/station\?market=US&id=NYP/);
});

test('no match names the market, and a long list goes on', async ({
  page,
  app,
}) => {
  await app.open('/search', { at });
  await page.getByRole('searchbox').fill('shuttle');
  await expect(page.getByText('No matches in United States')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Show matching trains' }).click();
  await page.getByTestId('train-hit').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Shuttle 649')).toBeVisible({ timeout: 200 });
  }).toPass();
});

test('a town fills the connection form, and its station is offered again', async ({
  page,
  app,
}) => {
  await app.open('/connections', { at });
  const rows = page.getByTestId('station-row').filter({ visible: true });
  const from = page.getByRole('textbox', { name: 'From' });
  await from.pressSequentially('Hobokn');
  await expect(rows.first()).toHaveText(/NYP.*km from Hoboken, NJ/);
  await rows.first().click();
  await expect(page).toHaveURL(/from=NYP/);

  await from.clear();
  await page.reload();
  await expect(page.getByText('Recent stations')).toBeVisible();
  await expectAccessible(page);
  await rows.click();
  await expect(page).toHaveURL(/from=NYP/);
});
