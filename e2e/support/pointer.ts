import type { Locator, Page } from '@playwright/test';

async function restingBox(locator: Locator) {
  const element = (await locator.elementHandle())!;
  await element.waitForElementState('stable');
  return (await element.boundingBox())!;
}

/** Where an element begins once it has stopped moving, in whole points. */
export const restingTop = async (locator: Locator) =>
  Math.round((await restingBox(locator)).y);

/** The middle of a control, once it can be pressed. */
export async function middleOf(control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = await restingBox(control);
  return { x: x + width / 2, y: y + height / 2 };
}

/** The browser takes the two clicks as one pair, however long `between` is. */
export async function doubleClick(
  { mouse }: Page,
  { x, y }: { x: number; y: number },
  between: () => Promise<void>
) {
  await mouse.click(x, y);
  await between();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}
