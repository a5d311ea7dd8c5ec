import { buildFeed } from '../test/feed-builder';
import { alertOn, buildLive, epochOf, translated } from '../test/live-builder';
import { MORNING } from './board-feeds';
import { expect, expectAccessible, test } from './support';

const feed = buildFeed({
  agency: 'NMBS/SNCB',
  zone: 'Europe/Brussels',
  routes: { IC: { route_short_name: 'IC' } },
  trips: [
    { route: 'IC', calls: 'Alder 16:10, Birch 16:30, Cedar 16:50' },
    { route: 'IC', calls: 'Elm 20:00, Cedar 20:30' },
  ],
});

const running = (trip: object, times: Record<string, string>) => ({
  trip: { startDate: '20260601', ...trip },
  stopTimeUpdate: Object.entries(times).map(([stopId, clock]) => {
    const event = { time: epochOf(`2026-06-01T${clock}+02:00`) };
    return { stopId, arrival: event, departure: event };
  }),
});

const live = buildLive(
  MORNING,
  [
    running(
      { tripId: 't1', scheduleRelationship: 'REPLACEMENT' },
      { Alder: '16:10', Elm: '16:35', Cedar: '17:00' }
    ),
    {
      ...running(
        { tripId: 'extra', routeId: 'IC', scheduleRelationship: 'ADDED' },
        { Alder: '16:25', Birch: '16:45' }
      ),
      vehicle: { label: '900' },
    },
  ],
  [
    alertOn([{ trip: { tripId: 't1' } }, { stopId: 'Elm' }], 'Works at Birch', {
      descriptionText: translated({ en: '<p>Trains call at <b>Elm</b>.</p>' }),
      url: translated({ en: 'https://example.org/works' }),
    }),
  ]
);

test.beforeEach(async ({ app }) => {
  await app.serveFeed('BE', feed);
  await app.serveLive('BE', live);
});

const OPENING = { at: MORNING, prefs: { marketCode: 'BE' } } as const;

test('a diverted train calls at its new stop, and an alert says why', async ({
  page,
  app,
}) => {
  const alert = page.getByRole('button', { name: /Works at Birch/ });
  await app.open('/station?market=BE&id=Elm', OPENING);
  await alert.click();
  await expect(page.getByText('Trains call at Elm.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /IC 101/ }).click();
  await expect(page.getByTestId('stop')).toHaveText([/Alder/, /Elm/, /Cedar/]);
  await expect(alert).toHaveAttribute('aria-expanded', 'false');
});

test('an added train opens from a board and from its link, and can be followed', async ({
  page,
  app,
}) => {
  await app.open('/station?market=BE&id=Alder', OPENING);
  await page.getByRole('button', { name: /IC 900/ }).click();
  await expect(page.getByTestId('stop')).toHaveText([/Alder/, /Birch/]);
  await page.reload();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unfollow' })).toBeVisible();

  await page.goto('/');
  await page
    .getByRole('button', { name: /IC 900/ })
    .first()
    .click();
  await expect(page.getByTestId('stop')).toHaveText([/Alder/, /Birch/]);
});
