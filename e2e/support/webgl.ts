import type { Page } from '@playwright/test';

/** Has the browser take the canvas's context away, as it does when short of memory. */
export const loseWebGlContext = (page: Page) =>
  page
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) =>
      canvas
        .getContext('webgl2')!
        .getExtension('WEBGL_lose_context')!
        .loseContext()
    );
