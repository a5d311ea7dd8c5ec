import { expect, type Page, test as base } from '@playwright/test';

import { App } from './app';

export { expectAccessible, expectNothingClipped } from './access';
export { expect };

export const shows = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

const leavesMachine = ({ protocol, hostname }: URL) =>
  protocol.startsWith('http') && hostname !== '127.0.0.1';

/** Every test fails on a console error or a request beyond loopback. */
export const test = base.extend<{ app: App }>({
  app: [
    async ({ page, context }, run) => {
      const app = new App(page);
      const errors: string[] = [];
      const strays: string[] = [];
      page.on('pageerror', (error) =>
        errors.push(error.stack ?? error.message)
      );
      page.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} ${message.location().url}`);
      });
      await context.route(leavesMachine, (route) => {
        strays.push(route.request().url());
        return route.abort();
      });

      await run(app);

      expect(strays, 'requests beyond loopback').toEqual([]);
      expect(
        errors.filter(
          (error) => !app.expectedErrors.some((known) => known.test(error))
        ),
        'console errors'
      ).toEqual([]);
    },
    { auto: true },
  ],
});
export { watchRequests } from './requests';
export { loseWebGlContext } from './webgl';
