import type { Page } from '@playwright/test';
import type { MarketCode } from '@train-timetable-map/timetable';

import type { Prefs } from '@/features/preferences/domain';

interface Opening {
  /** An ISO instant, at which the clock stands while timers keep running. */
  readonly at?: string;
  /** Stored before the first launch only, so a reload keeps later changes. */
  readonly prefs?: Partial<Prefs>;
}

/** A file's bytes, an HTTP status, or no connection at all. */
type Answer = Uint8Array | number | 'offline';

/** Sets the stage for the app in one page. */
export class App {
  readonly expectedErrors: RegExp[] = [];

  constructor(private readonly page: Page) {}

  async open(path: string, { at, prefs }: Opening = {}) {
    if (at) await this.setTime(at);
    if (prefs) {
      const data = {
        marketCode: 'US',
        language: null,
        notificationsOn: true,
        ...prefs,
      };
      await this.store('preferences', { version: 1, data });
    }
    await this.page.goto(path);
  }

  /** The app notices at its next tick. */
  async setTime(at: string) {
    await this.page.clock.setFixedTime(at);
  }

  /** Lets time pass, without waiting for the app's next tick. */
  async passTimeTo(at: string) {
    await this.setTime(at);
    await this.page.clock.fastForward('00:15');
  }

  /** Puts JSON into storage before a launch, unless the key is taken. */
  async store(key: string, value: unknown) {
    await this.page.addInitScript(
      ([name, text]) => {
        if (localStorage.getItem(name) === null)
          localStorage.setItem(name, text);
      },
      [key, JSON.stringify(value)] as const
    );
  }

  /** A later call for the same market takes over. */
  serveFeed(code: MarketCode, answer: Answer) {
    return this.serve(`${code}.zip`, answer);
  }

  serveLive(code: MarketCode, answer: Answer) {
    return this.serve(`${code}.pb`, answer);
  }

  /** Any other console error fails the test. */
  expectError(pattern: RegExp) {
    this.expectedErrors.push(pattern);
  }

  private async serve(file: string, answer: Answer) {
    if (typeof answer !== 'object') {
      this.expectError(new RegExp(`Failed to load resource.*/feeds/${file}`));
    }
    await this.page.route(`**/feeds/${file}`, (route) => {
      if (answer === 'offline') return route.abort('internetdisconnected');
      if (typeof answer === 'number') return route.fulfill({ status: answer });
      return route.fulfill({
        body: Buffer.from(answer),
        contentType: 'application/octet-stream',
      });
    });
  }
}
