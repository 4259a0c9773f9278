import { renderAddressProof, renderCardPhotos } from '../../dev/samples';
import { expect, test } from '../support/browser/applicant-fixtures';

const MAX_TAP_COUNT = 30;

/** Counts in the page itself, so that no step of the driver can go uncounted. */
function recordEffort() {
  const effort = { tapCount: 0, typedLabels: [] };
  document.addEventListener('pointerdown', () => effort.tapCount++, true);
  document.addEventListener(
    'beforeinput',
    ({ target }) => effort.typedLabels.push(target.ariaLabel),
    true,
  );
  return effort;
}

test('a folio takes at most 30 taps, and only the phone and the address are typed', async ({
  app,
  page,
}) => {
  const { person } = app;
  const { front, back } = await renderCardPhotos({ seed: 1, tier: 'scan', person });
  const effort = await page.evaluateHandle(recordEffort);
  const tapAndType = async (path, text) => {
    await app.getField(path).click();
    await page.keyboard.insertText(text);
  };

  await app.advanceTo('CardPhotos');
  await app.attachFile('card_front', front, 'camera');
  await app.attachFile('card_back', back, 'camera');
  await app.leaveScreen('CardPhotos');
  await app.leaveScreen('CardDetails');
  await app.chooseCountry('País de residencia', 'US');
  await tapAndType('person.phone', person.phone.slice(-10));
  await app.leaveScreen('PersonalData');
  for (const name of ['street', 'number', 'city', 'region', 'postalCode']) {
    await tapAndType(`address.${name}`, person.address[name]);
  }
  await app.leaveScreen('Address');
  await app.attachFile(
    'address_proof',
    await renderAddressProof(person, { format: 'jpeg' }),
    'camera',
  );
  await app.signOnScreen();
  await app.leaveScreen('Documents');
  await app.leaveScreen('Review');

  const { tapCount, typedLabels } = await effort.jsonValue();
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(typedLabels).toEqual([
    'Teléfono',
    'Calle',
    'Número',
    'Ciudad',
    'Estado',
    'Código postal (ZIP)',
  ]);
});
