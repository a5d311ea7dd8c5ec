import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const TARGET = 44;
const CONTROLS =
  'a[href], button, input, [role=button], [role=link], [role=tab], [role=switch], [role=radio]';

/** No serious axe finding, and every visible control a thumb's size. */
export async function expectAccessible(page: Page) {
  // Colours are misjudged halfway through a fade.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await page.evaluate(axe.source);
  const findings = await page.evaluate(async () => {
    const { violations } = await (
      window as unknown as { axe: typeof axe }
    ).axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          (node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`
        )
      );
  });
  expect(findings, 'serious axe findings').toEqual([]);

  const small = await page.locator(CONTROLS).evaluateAll(
    (controls, least) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const isShown = width > 0 && !control.closest('[aria-hidden=true]');
        const name = control.ariaLabel ?? control.textContent;
        return isShown && Math.round(Math.min(width, height)) < least
          ? [`${name}: ${width}×${height}`]
          : [];
      }),
    TARGET
  );
  expect(small, `targets under ${TARGET} points`).toEqual([]);
}

/** No text is cut short, or runs past the side of the window. */
export async function expectNothingClipped(page: Page) {
  const clipped = await page.locator('[dir=auto]').evaluateAll((texts) =>
    texts.flatMap((text) => {
      const { left, right, width } = text.getBoundingClientRect();
      if (width === 0 || text.closest('[aria-hidden=true]')) return [];
      const isCut =
        text.scrollWidth > text.clientWidth + 1 ||
        left < 0 ||
        right > innerWidth;
      return isCut ? [text.textContent] : [];
    })
  );
  expect(clipped, 'clipped text').toEqual([]);
}
