import { renderCardPhotos } from '../../dev/samples';
import { expect, test } from '../support/browser/applicant-fixtures';
import { createPageImage, createPdf } from '../support/files';

test('a PDF with a password is refused with that cause', async ({ app }) => {
  await app.advanceTo('CardPhotos');

  await app.attachFile('card_front', await createPdf({ userPassword: 'secret' }));

  await expect(app.getSlot('card_front')).toContainText('El PDF tiene contraseña');
});

test('a replacement takes the place of the attached file', async ({ app }) => {
  await app.advanceTo('CardPhotos');
  await app.attachFile('card_front', await createPdf());

  await app.getButton('Reemplazar').click();
  await app.attachFile('card_front', await createPageImage().jpeg().toBuffer(), 'library');

  await expect(app.getButton('Ampliar')).toBeVisible();
  await expect(app.getSlot('card_front')).not.toContainText('PDF');
});

test('a deleted document is required again', async ({ app }) => {
  await app.advanceTo('CardPhotos');
  await app.fillScreen('CardPhotos');
  await app.waitForUpload('card_back');

  await app.getSlot('card_back').getByRole('button', { name: 'Eliminar' }).click();

  await expect(app.getText('Falta completar o corregir: Reverso de la credencial.')).toBeVisible();
});

test('the signature pad shows the card', async ({ app, page }) => {
  const { front } = await renderCardPhotos({ seed: 1, tier: 'scan', person: app.person });
  await app.advanceTo('CardPhotos');
  await app.attachFile('card_front', front);
  await app.getButton('Escribir los datos y tomar las fotos después').click();
  await app.advanceTo('Documents', 'CardDetails');

  await app.getButton('Firmar en la pantalla').click();

  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Frente de la credencial' }),
  ).toBeVisible();
});

test('Review lists a missing document, and keeps Submit disabled', async ({ app, page }) => {
  await app.advanceTo('CardPhotos');
  await app.getButton('Escribir los datos y tomar las fotos después').click();

  await app.advanceTo('Review', 'CardDetails');

  await expect(page.getByRole('button', { name: 'Falta adjuntarlo' })).toHaveText([
    /^Frente/,
    /^Reverso/,
  ]);
  await expect(app.getButton('Enviar solicitud')).toBeDisabled();
});
