import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@voter/rules';
import { completeHostedSignIn } from '../support/browser/sign-in';
import { expect, test } from '../support/browser/submitted-fixtures';

test.use({ locale: 'en-US' });

const observations = [{ target: 'address.city', reasonCode: 'data_differs' }];

test('a half-written answer survives a restart', async ({ app, claimed, page }) => {
  await claimed.takeAction('observations', { observations });
  await app.openRequest('/observations');
  await app.getField('address.city').fill('San José');
  await page.getByRole('textbox', { name: 'Reply note' }).fill('I mistyped');
  await app.waitForSave();

  await page.reload();

  await expect(app.getField('address.city')).toHaveValue('San José');
  await expect(page.getByRole('textbox', { name: 'Reply note' })).toHaveValue('I mistyped');
});

test('a version conflict says so and keeps what was typed', async ({
  app,
  claimed,
  page,
  stack,
}) => {
  await claimed.takeAction('unlock', { fields: ['address.city'] });
  await app.openRequest('/edit');
  await app.getField('address.city').fill('San José');
  const changeRequestFirst = async (route) => {
    await claimed.takeAction('unlock', { fields: ['address.city', 'address.street'] });
    await route.continue();
  };
  await page.route(`${stack.url}/requests/${claimed.request.id}`, changeRequestFirst, { times: 1 });

  await app.getButton('Save changes').click();

  await expect(app.getText('Your request changed in the meantime')).toBeVisible();
  await expect(app.getField('address.street')).toBeVisible();
  await app.getButton('Save changes').click();
  await expect(page.getByRole('group', { name: 'Address', exact: true })).toContainText('San José');
});

test("an e-mail's link opens its screen through a sign-in", async ({ claimed, page, stack }) => {
  await claimed.takeAction('observations', { observations });
  const findLink = () =>
    stack.mail.messages.map(({ text }) => /http\S+\/observations/.exec(text)?.[0]).find(Boolean);
  await expect.poll(findLink).toBeDefined();

  await page.goto(findLink());
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
  await completeHostedSignIn(page, stack, claimed.applicant.email);

  await expect(
    page.getByRole('heading', { level: 1, name: 'Observations', exact: true }),
  ).toBeVisible();
});

test('an outdated link leads back to the request', async ({ app }) => {
  await app.openRequest('/observations');
  await app.getButton('View my request').click();

  await expect(app.getHeading('Your request')).toBeVisible();
});

test('the receipt downloads as a PDF named after the folio', async ({ app, claimed, page }) => {
  await app.openRequest();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton('Download the receipt (PDF)').click(),
  ]);

  expect(download.suggestedFilename()).toBe(`${claimed.request.folio}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('offline, the detail shows its last known status and time', async ({ app, context }) => {
  await app.openRequest();
  await context.setOffline(true);

  await expect(app.getText('This is the last known status')).toBeVisible();
  await expect(app.getText(/^In review$/)).toBeVisible();
});

test('a request rejected as unanswered shows why', async ({ app, claimed, stack }) => {
  await claimed.takeAction('observations', { observations });
  await stack.moveClock(new Date(Date.now() + 11 * DAY_MS));
  await app.openRequest();

  await expect(app.getText('No answer in time')).toBeVisible();
});

test('a rejected request becomes a new one without typing or attaching anything', async ({
  app,
  claimed,
}) => {
  await claimed.takeAction('reject', { reasonCode: 'not_eligible' });
  await app.openRequest();
  await app.getButton('Make a new request').click();

  for (const screen of [
    'Modality',
    'CardPhotos',
    'CardDetails',
    'PersonalData',
    'Address',
    'Documents',
    'Review',
  ]) {
    await app.leaveScreen(screen);
  }

  const { body: requests } = await claimed.applicant.call('GET /requests');
  const { person, address } = claimed.request;
  expect(requests).toMatchObject([
    { status: 'submitted', person, address },
    { status: 'rejected' },
  ]);
});

test('a new request with a changed address asks for a new proof', async ({ app, claimed }) => {
  await claimed.takeAction('reject', { reasonCode: 'not_eligible' });
  await app.openRequest();
  await app.getButton('Make a new request').click();
  for (const screen of ['Modality', 'CardPhotos', 'CardDetails', 'PersonalData'])
    await app.leaveScreen(screen);

  await app.getField('address.street').fill('Another Street');
  await app.leaveScreen('Address');

  await expect(app.getText('Still to complete or fix: Proof of address.')).toBeVisible();
});

test('after registration closes, Cancel warns that no new request is possible', async ({
  app,
  stack,
}) => {
  await stack.moveClock(new Date(Date.parse(stack.election.registrationClosesAt) + DAY_MS));
  await app.openRequest('/cancel');

  await expect(app.getText('You will not be able to make another request')).toBeVisible();
});

test('cancelling for wrong data offers the helpline first', async ({ app, page }) => {
  await app.openRequest('/cancel');
  await page.getByRole('radio', { name: 'My details are wrong or I moved' }).click();

  await expect(page.getByRole('button', { name: /^Call / })).toHaveCount(3);
});
