import type { Page } from '@playwright/test';

/** Stands in for the browser's prompt, and for the service worker that tests block. */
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
    };
    const { serviceWorker } = navigator;
    const registration = Object.assign(new EventTarget(), {
      active: new EventTarget(),
      async update() {},
      async showNotification(title, { body, data }) {
        const message = new MessageEvent('message', { data: data.tap });
        window.shown.push({
          text: `${title}: ${body}`,
          onclick: () => serviceWorker.dispatchEvent(message),
        });
      },
    });
    Object.defineProperty(serviceWorker, 'ready', {
      value: Promise.resolve(registration),
    });
  }, answer);
}

export const shownIn = (page: Page) =>
  page.evaluate(() => window.shown.map(({ text }) => text));
