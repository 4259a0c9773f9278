import { languageTags, locales } from '@voter/rules';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { tourApplicantApp } from '../support/browser/applicant-tour';
import { expect, test } from '../support/browser/fixtures';
import {
  createTextScaler,
  expectFullSizeTargets,
  expectNoHorizontalOverflow,
} from '../support/browser/layout';
import { tourSubmittedRequest } from '../support/browser/submitted-tour';

const tours = { 'up to the folio': tourApplicantApp, 'after the folio': tourSubmittedRequest };
const titleColors = { light: 'rgb(26, 23, 23)', dark: 'rgb(244, 240, 236)' };

const getTitle = (page) => page.getByRole('heading', { level: 1 }).first();

async function expectNoViolationsInEitherScheme(page) {
  for (const [colorScheme, titleColor] of Object.entries(titleColors)) {
    await page.emulateMedia({ colorScheme });
    await expect(getTitle(page)).toHaveCSS('color', titleColor);
    await expectNoAxeViolations(page);
  }
}

test.slow();

for (const [tourName, runTour] of Object.entries(tours)) {
  for (const locale of locales) {
    test.describe(`${tourName}, in ${locale}`, () => {
      test.use({ locale: languageTags[locale] });

      test('no screen has an axe violation, light or dark', async ({ page, stack }) => {
        await runTour(page, stack, locale, (name) =>
          test.step(name, () => expectNoViolationsInEitherScheme(page)),
        );
      });
    });
  }

  test(`${tourName}, every screen is usable at 320 px and with text at 200%`, async ({
    page,
    stack,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const setTextScale = await createTextScaler(page);

    await runTour(page, stack, 'es', (name) =>
      test.step(name, async () => {
        await setTextScale(1);
        await expectFullSizeTargets(page);
        await setTextScale(2);
        await expect(getTitle(page)).toHaveCSS('font-size', '45px');
        await expectNoHorizontalOverflow(page);
      }),
    );
  });
}
