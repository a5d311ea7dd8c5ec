import type { Page } from '@playwright/test';

/** A list that grows by what `pattern` captures, or else matches, in each URL. */
export function watchRequests(page: Page, pattern: RegExp) {
  const found: string[] = [];
  page.on('request', (request) => {
    const match = pattern.exec(request.url());
    if (match) found.push(match[1] ?? match[0]);
  });
  return found;
}
