import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/applicant-fixtures';
import { createPageImage } from '../support/files';

// These tests script the reading, to reach states that the real reader gives only by chance.
const reading = {
  fields: { fullName: 'PRUEBA EJEMPLO INES', cic: '123456789' },
  unsure: [],
  advice: [],
};

async function photographCard(app, start = 'Home') {
  await app.advanceTo('CardPhotos', start);
  await app.attachFile('card_front', await createPageImage(800, 500).jpeg().toBuffer(), 'camera');
  await app.attachFile('card_back', await createPageImage(810, 500).jpeg().toBuffer(), 'camera');
  await app.leaveScreen('CardPhotos');
}

test('only an unsure field is marked for checking', async ({ app, page }) => {
  await page.route('**/card-readings', (route) =>
    route.fulfill({ json: { ...reading, unsure: ['fullName'] } }),
  );

  await photographCard(app);

  await expect(app.getField('card.fullName')).toHaveAccessibleDescription(
    /^No lo leímos con certeza/,
  );
  await expect(app.getField('card.cic')).toHaveAccessibleDescription('9 números, en el reverso');
  await expectNoAxeViolations(page);
});

test('a retake is offered with its reason, on the side at fault', async ({ app, page }) => {
  const advice = [{ side: 'back', code: 'glare' }];
  await page.route('**/card-readings', (route) => route.fulfill({ json: { ...reading, advice } }));
  await photographCard(app);

  await page.getByRole('button', { name: 'Tomar otra foto: Reverso de la credencial' }).click();

  await expect(app.getSlot('card_back')).toContainText('Un reflejo tapa los datos');
});

test('a late reading fills only the fields that were not touched', async ({ app, page }) => {
  const heldRoutes = [];
  await page.route('**/card-readings', (route) => heldRoutes.push(route));
  await photographCard(app);
  await app.getField('card.fullName').fill('PRUEBA EJEMPLO INÉS');

  await page.route('**/card-readings', (route) => route.fulfill({ json: reading }));
  for (const route of heldRoutes) await route.fulfill({ json: reading });

  await expect(app.getField('card.cic')).toHaveValue('123456789');
  await expect(app.getField('card.fullName')).toHaveValue('PRUEBA EJEMPLO INÉS');
});

test('photos that are attached after the details were confirmed still get advice', async ({
  app,
  page,
}) => {
  const advice = [{ side: 'back', code: 'same_side' }];
  await page.route('**/card-readings', (route) => route.fulfill({ json: { ...reading, advice } }));
  await app.advanceTo('CardPhotos');
  await app.getButton('Escribir los datos y tomar las fotos después').click();
  await app.advanceTo('PersonalData', 'CardDetails');
  await app.waitForSave();
  await page.goto('/app/new/card');

  await photographCard(app, 'CardPhotos');

  await expect(app.getText('Las dos fotos son del mismo lado')).toBeVisible();
});
