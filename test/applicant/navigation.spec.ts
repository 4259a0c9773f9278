import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/applicant-fixtures';

test("the browser's Back and Forward move between steps and lose nothing", async ({
  app,
  page,
}) => {
  await app.advanceTo('Address');
  await app.getField('address.street').fill('Calle Añil');

  await page.goBack();
  await expect(app.getField('person.populationCode')).toHaveValue(app.person.populationCode);
  await page.goForward();

  await expect(app.getField('address.street')).toHaveValue('Calle Añil');
});

test('a reload stays on the step, with its data', async ({ app, page }) => {
  await app.advanceTo('CardDetails');
  await app.getField('card.cic').fill('0123');
  await app.waitForSave();

  await page.reload();

  await expect(app.getField('card.cic')).toHaveValue('0123');
  await expect(page).toHaveURL('/app/new/card/details');
});

test("the browser's Back still reaches the previous step after a reload", async ({ app, page }) => {
  await app.advanceTo('CardDetails');
  await app.waitForSave();
  await page.reload();
  await app.getTitle('CardDetails').waitFor();

  await page.goBack();

  await expect(app.getTitle('CardPhotos')).toBeVisible();
});

test('the URL of a step leads to Home when there is no draft', async ({ app, page }) => {
  await page.goto('/app/new/address');

  await expect(app.getTitle('Home')).toBeVisible();
  await expect(page).toHaveURL('/app/');
});

test('a change from Review returns straight to Review', async ({ app, page }) => {
  await app.advanceTo('Review');

  await page.getByRole('button', { name: 'Cambiar: Credencial' }).click();
  await app.getField('card.fullName').fill("Muñoz D'Amico Inés");
  await app.getButton('Siguiente').click();

  await expect(app.getTitle('Review')).toBeVisible();
  await expect(app.getText("Muñoz D'Amico Inés")).toBeVisible();
});

test("the browser's Back leads from the confirmation to Home, not into the wizard", async ({
  app,
  page,
}) => {
  await app.advanceTo('Confirmation');
  await expect(page).toHaveURL(/confirmation$/);

  await page.goBack();

  await expect(app.getTitle('Home')).toBeVisible();
});

test('the confirmation shows its folio again after a reload', async ({ app, page }) => {
  await app.advanceTo('Confirmation');
  await expect(page).toHaveURL(/confirmation$/);
  const folio = await app.readFolio();

  await page.reload();

  expect(await app.readFolio()).toBe(folio);
});

test('a crash offers an accessible way back to the draft', async ({ app, page }) => {
  await app.advanceTo('Documents');
  await app.fillScreen('Documents');
  // Review formats the birth date, so it crashes without this method.
  const dateFormatter = await page.evaluateHandle(() => Date.prototype.toLocaleDateString);
  await page.evaluate(() => (Date.prototype.toLocaleDateString = null));

  await app.getButton('Siguiente').click();
  await expect(page.getByRole('heading', { name: 'Algo salió mal' })).toBeVisible();
  await dateFormatter.evaluate((formatter) => void (Date.prototype.toLocaleDateString = formatter));
  await expectNoAxeViolations(page);
  await app.getButton('Volver al inicio').click();

  await expect(app.getButton('Continuar mi solicitud')).toBeVisible();
});
