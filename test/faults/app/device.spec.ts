import { DAY_MS, HOUR_MS, wording } from '@voter/rules';
import { createApplicantApp } from '../../support/browser/applicant-app';
import { signInToApp } from '../../support/browser/sign-in';
import { createPdf } from '../../support/files';
import { closeAndReopenApp, expect, expectOneCompleteRequest, test } from './fixtures';

function movePostalDeadline(stack, closingTime: number) {
  const { opensAt } = stack.election.windows.abroad_postal;
  const closesAt = new Date(closingTime).toISOString();
  return stack.changeElection({ windows: { abroad_postal: { opensAt, closesAt } } });
}

/** Gives a function that frees the storage. Chromium applies a lowered quota too late for a test. */
async function fillStorage(page) {
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  return () => originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
}

test('with location denied, the app says to type the address', async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.advanceTo('Address');

  await app.getButton(app.t('newRequest:address.useLocation')).click();

  await expect(app.getText(app.t('failures:location_denied.title'))).toBeVisible();
  await app.advanceTo('Documents', 'Address');
});

test('with notifications denied, the app says that news comes by e-mail', async ({
  app,
  page,
  session,
}) => {
  await page.evaluate(() => localStorage.setItem('devPushPermission', 'denied'));

  await app.advanceTo('Confirmation');

  await expect(app.getText(app.t('newRequest:confirmation.push.refused'))).toBeVisible();
  expect((await session.call('GET /account')).body.pushToken).toBeNull();
});

test('a device clock a day ahead can still submit in the last hour', async ({
  page,
  context,
  stack,
  session,
}) => {
  await movePostalDeadline(stack, Date.now() + HOUR_MS);
  await context.clock.setSystemTime(Date.now() + DAY_MS);
  await signInToApp(page, stack);
  const app = createApplicantApp(page);

  await app.advanceTo('Confirmation');

  await expectOneCompleteRequest(session, app);
});

test('a device clock a day behind does not reopen a closed window', async ({
  page,
  context,
  stack,
}) => {
  await movePostalDeadline(stack, Date.now() - HOUR_MS);
  await context.clock.setSystemTime(Date.now() - DAY_MS);
  await signInToApp(page, stack);

  await createApplicantApp(page).advanceTo('Modality');

  await expect(
    page.getByRole('radio', { name: wording.es.modalities.abroad_postal }),
  ).toBeDisabled();
});

test('a draft outlives a window that closes while it is open, and is sent after an extension', async ({
  app,
  page,
  stack,
  session,
}) => {
  await app.advanceTo('Review');
  await page.route('/requests', async (route, request) => {
    if (request.method() === 'POST') await movePostalDeadline(stack, Date.now() - HOUR_MS);
    await route.continue();
  });
  await app.getButton(app.t('newRequest:review.submit')).click();
  await expect(app.getText(app.t('failures:registration_closed.title'))).toBeVisible();

  await movePostalDeadline(stack, Date.now() + DAY_MS);
  const tab = await closeAndReopenApp(page);
  await tab.getButton(app.t('home:draft.continue')).click();
  await tab.leaveScreen('Review');

  await expectOneCompleteRequest(session, app);
});

test('with the storage full, the app warns, and saves what was typed once there is room', async ({
  app,
  page,
}) => {
  await app.advanceTo('Address');
  const freeStorage = await fillStorage(page);
  await app.fillScreen('Address');
  const warning = app.getText(app.t('newRequest:unsaved.title'));
  await expect(warning).toBeVisible();

  await freeStorage();
  await expect(warning).toHaveCount(0);

  const tab = await closeAndReopenApp(page);
  await tab.getButton(app.t('home:draft.continue')).click();
  await expect(tab.getField('address.street')).toHaveValue(app.person.address.street);
});

test('with the storage full, a file is refused with the cause', async ({ app, page }) => {
  await app.advanceTo('CardPhotos');
  await fillStorage(page);

  await app.attachFile('card_front', await createPdf());

  await expect(app.getSlot('card_front')).toContainText(app.t('failures:storage_full.title'));
});

test("the browser's storage holds no readable field, token or file, and no exportable key", async ({
  app,
  page,
}) => {
  await app.advanceTo('PersonalData');
  await app.waitForSave();

  const stored = await page.evaluate(async () => {
    const readResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await readResult(indexedDB.open('registro-voto'));
    const values = await readResult(
      database.transaction('sealed-v1').objectStore('sealed-v1').getAll(),
    );
    return {
      extractability: values
        .filter((value) => value instanceof CryptoKey)
        .map((key) => key.extractable),
      text: await new Blob([...values, localStorage].flatMap(Object.values)).text(),
    };
  });

  expect(stored.extractability).toEqual([false]);
  expect(stored.text.length).toBeGreaterThan(1000);
  expect(stored.text).not.toMatch(new RegExp(`${app.person.card.voterKey}|refreshToken|%PDF-1`));
});
