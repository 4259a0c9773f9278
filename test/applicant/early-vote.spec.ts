import { screenNames } from '../support/browser/applicant-app';
import { expect, test } from '../support/browser/applicant-fixtures';

test.use({ modality: 'early_domestic' });

test('the early vote never speaks of living abroad', async ({ app, page }) => {
  await app.advanceTo('CardPhotos');

  for (const screen of screenNames.slice(screenNames.indexOf('CardPhotos'), -1)) {
    await app.fillScreen(screen);
    await expect(page.getByRole('main')).not.toContainText('extranjero');
    await app.leaveScreen(screen);
  }
});

test('a justification cannot be attached without consent for health data', async ({ app }) => {
  await app.advanceTo('Documents');

  await expect(
    app.getSlot('stay_proof').getByRole('checkbox', { name: /datos de salud/ }),
  ).not.toBeChecked();
  await expect(app.getSlot('stay_proof').getByRole('button')).toHaveCount(0);
});

test('withdrawing the consent removes the justification', async ({ app }) => {
  await app.advanceTo('Documents');
  await app.fillScreen('Documents');
  await app.waitForUpload('stay_proof');

  await app.getSlot('stay_proof').getByRole('checkbox').click();

  await expect(app.getText('corregir: Justificante para votar por anticipado.')).toBeVisible();
});

test('a change to voting from abroad removes the justification', async ({ app, page }) => {
  await app.advanceTo('Review');

  await page.getByRole('button', { name: 'Cambiar: Forma de votar' }).click();
  await page.getByRole('radio', { name: 'Voto postal' }).click();
  await app.getButton('Siguiente').click();

  await expect(page.getByRole('group', { name: 'Documentos' })).toContainText(
    /en el extranjero\s*No adjuntado/,
  );
});
