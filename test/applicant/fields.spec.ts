import { expect, test } from '../support/browser/applicant-fixtures';

test('a field shows its error only after it was visited', async ({ app, page }) => {
  await app.advanceTo('CardDetails');
  await expect(app.getButton('Siguiente')).toBeDisabled();

  await app.getField('card.fullName').focus();
  await app.getField('card.voterKey').focus();

  await expect(page.getByRole('alert')).toHaveText(['Complete este dato']);
});

test('characters typed in the middle of a value stay in order', async ({ app }) => {
  await app.advanceTo('CardDetails');
  const field = app.getField('card.cic');
  await field.fill('19');
  await field.press('ArrowLeft');

  await field.pressSequentially('2345678', { delay: 40 });

  await expect(field).toHaveValue('123456789');
});

test('leaving a field validates its text without waiting for a frame', async ({ app, page }) => {
  await app.advanceTo('CardDetails');
  const field = app.getField('card.cic');
  await page.evaluate('window.requestAnimationFrame = () => 0');

  await field.fill('12345678');
  await field.blur();

  await expect(field).toHaveAccessibleDescription(/^Falta 1 número/);
});

test('autofill may set the three date boxes in one frame', async ({ app, page }) => {
  await app.advanceTo('CardDetails');
  const boxes = page.getByRole('textbox', { name: 'Fecha de nacimiento' });
  await expect(app.getText('corregir:')).toContainText('Fecha de nacimiento');

  await boxes.evaluateAll((inputs) => {
    for (const [index, text] of ['17', '03', '1955'].entries()) {
      inputs[index].setRangeText(text);
      inputs[index].dispatchEvent(new Event('input', { bubbles: true }));
    }
  });

  await expect(app.getText('corregir:')).not.toContainText('Fecha de nacimiento');
});

test('a whole date pasted into one box fills all three', async ({ app, page }) => {
  await app.advanceTo('CardDetails');

  await page.getByRole('textbox', { name: ': Día' }).fill('17/03/1955');

  await expect(page.getByRole('textbox', { name: ': Mes' })).toHaveValue('03');
  await expect(page.getByRole('textbox', { name: ': Año' })).toHaveValue('1955');
});

test('a phone takes the chosen calling code instead of the residence country’s', async ({
  app,
}) => {
  await app.advanceTo('PersonalData');
  await app.fillScreen('PersonalData');

  await app.chooseCountry('Código de país', 'MX');
  await app.getField('person.phone').fill('044 55 1234 5678');
  await app.leaveScreen('PersonalData');
  await app.advanceTo('Review', 'Address');

  await expect(app.getText('+52 55 1234 5678')).toBeVisible();
});

test('address labels and required fields follow the country', async ({ app, page }) => {
  await app.advanceTo('Address');

  await app.getButton('País').click();
  await page.getByRole('dialog').getByRole('textbox').fill('dinamarca');
  await app.getButton('Dinamarca').click();

  await expect(page.getByRole('textbox', { name: 'Estado o región (opcional)' })).toBeVisible();
  await expect(app.getText('corregir: Calle, Número, Ciudad, Código postal.')).toBeVisible();
});

test('a warning does not block the step', async ({ app }) => {
  await app.advanceTo('Address');
  await app.fillScreen('Address');

  await app.getField('address.postalCode').fill('123');
  await app.getField('address.postalCode').blur();

  await expect(app.getField('address.postalCode')).toHaveAccessibleDescription(
    /^No parece un código/,
  );
  await expect(app.getButton('Siguiente')).toBeEnabled();
});

test('"use my location" fills in the country and the city only', async ({ app, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.6561, longitude: -0.8773 });
  await app.advanceTo('Address');

  await app.getButton('Usar mi ubicación').click();

  await expect(app.getField('address.city')).toHaveValue('Zaragoza');
  await expect(app.getButton('País')).toHaveText('España');
  await expect(app.getField('address.street')).toBeEmpty();
});
