import type { Page } from '@playwright/test';

/** Stands in for the browser's notification centre, which a test cannot see. */
export async function fakeNotifications(page: Page, answer: string) {
  await page.clock.install();
  await page.addInitScript((given) => {
    window.shown = [];
    window.Notification = class {
      static get permission() {
        return localStorage.getItem('permission') ?? 'default';
      }
      static async requestPermission() {
        localStorage.setItem('permission', given);
        return given;
      }
      constructor(title, { body }) {
        this.text = `${title}: ${body}`;
        window.shown.push(this);
      }
      close() {}
    };
  }, answer);
}

export const shownIn = (page: Page) =>
  page.evaluate(() => window.shown.map(({ text }) => text));
