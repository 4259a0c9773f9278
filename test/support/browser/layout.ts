import { expect, type Page } from '@playwright/test';

const MIN_TARGET_PIXELS = 48;
const DEFAULT_FONT_PIXELS = 16;

/** The returned function has the same effect as the browser's text size setting. */
export async function createTextScaler(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (scale: number) =>
    session.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_PIXELS * scale } });
}

export async function expectNoHorizontalOverflow(page: Page) {
  const overflowingTexts = await page.evaluate(() =>
    [...document.querySelectorAll('body *:not(svg *)')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > window.innerWidth + 1);
      })
      .map((element) => element.textContent),
  );
  expect(overflowingTexts).toEqual([]);
}

export async function expectFullSizeTargets(page: Page) {
  const smallTargets = await page
    .locator('button, input, textarea, [role=link], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minPixels) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minPixels,
          )
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_PIXELS,
    );
  expect(smallTargets).toEqual([]);
}
