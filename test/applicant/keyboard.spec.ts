import { splitDate } from '@voter/rules';
import { renderSignature } from '../../dev/samples';
import { expect, test } from '../support/browser/applicant-fixtures';
import { createPdf } from '../support/files';

const MAX_TAB_COUNT = 40;

/** Operates the page with Tab, Space and typed characters only. */
function createKeyboardUser(page) {
  async function tabTo(target) {
    await expect(target).toBeEnabled();
    const isFocused = () => target.evaluate((element) => element === document.activeElement);
    for (let count = 0; count < MAX_TAB_COUNT && !(await isFocused()); count++)
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
  }
  async function pressControl(target) {
    await tabTo(target);
    await page.keyboard.press('Space');
  }
  async function typeText(target, text) {
    await tabTo(target);
    await page.keyboard.type(String(text));
  }
  async function chooseFile(slot, buffer) {
    const chooser = page.waitForEvent('filechooser');
    await pressControl(slot.getByRole('button', { name: 'Elegir archivo' }));
    await (
      await chooser
    ).setFiles({ name: 'document', mimeType: 'application/octet-stream', buffer });
  }
  return { tabTo, pressControl, typeText, chooseFile };
}

test('a request can be made by keyboard alone', async ({ app, page }) => {
  const { pressControl, typeText, chooseFile } = createKeyboardUser(page);
  const { card, address, populationCode, phone } = app.person;
  const pressNext = async (screen) => {
    await pressControl(app.getButton('Siguiente'));
    await app.getTitle(screen).waitFor();
  };

  await pressControl(app.getButton('Iniciar una solicitud'));
  await pressControl(page.getByRole('radio').first());
  await pressNext('CardPhotos');
  await chooseFile(app.getSlot('card_front'), await createPdf());
  await pressControl(app.getButton('Usar el mismo PDF del frente'));
  await pressNext('CardDetails');
  for (const name of ['fullName', 'voterKey'])
    await typeText(app.getField(`card.${name}`), card[name]);
  for (const [index, text] of Object.values(splitDate(card.birthDate)).entries()) {
    await typeText(app.getField('card.birthDate').nth(index), text);
  }
  await pressControl(page.getByRole('radio', { name: 'Mujer' }));
  for (const name of ['validityYear', 'cic', 'ocr'])
    await typeText(app.getField(`card.${name}`), card[name]);
  await pressNext('PersonalData');
  await typeText(app.getField('person.populationCode'), populationCode);
  await pressControl(app.getButton('País de residencia'));
  await pressControl(page.getByRole('dialog').getByRole('button', { name: 'Estados Unidos' }));
  await typeText(app.getField('person.phone'), phone);
  await pressNext('Address');
  for (const name of ['street', 'number', 'city', 'region', 'postalCode']) {
    await typeText(app.getField(`address.${name}`), address[name]);
  }
  await pressNext('Documents');
  await chooseFile(app.getSlot('address_proof'), await createPdf());
  await chooseFile(app.getSlot('signature'), await renderSignature(app.person));
  await pressNext('Review');
  await pressControl(app.getButton('Enviar solicitud'));

  await expect(app.getTitle('Confirmation')).toBeVisible();
});

test('a new screen takes the focus at its title', async ({ app }) => {
  await app.advanceTo('Modality');

  await expect(app.getTitle('Modality')).toBeFocused();
});

test('the control that has the keyboard focus is outlined', async ({ app, page }) => {
  await createKeyboardUser(page).tabTo(app.getButton('Iniciar una solicitud'));

  await expect(app.getButton('Iniciar una solicitud')).toHaveCSS('outline', /solid 3px/);
});

test('the arrow keys move the choice within a radio group', async ({ app, page }) => {
  await app.advanceTo('Modality');
  await createKeyboardUser(page).tabTo(page.getByRole('radio').first());

  await page.keyboard.press('ArrowDown');

  await expect(page.getByRole('radio').nth(1)).toBeChecked();
});

test('Enter moves on to the next field', async ({ app }) => {
  await app.advanceTo('CardDetails');

  await app.getField('card.fullName').press('Enter');

  await expect(app.getField('card.voterKey')).toBeFocused();
});
