import { readFile } from 'node:fs/promises';
import { signInToApp } from '../support/browser/sign-in';
import { expect, test } from '../support/browser/submitted-fixtures';

test.use({ locale: 'en-US' });

const readAccount = async ({ applicant }) => (await applicant.call('GET /account')).body;

function cancelRequest({ applicant, request }) {
  return applicant.call('POST /requests/:id/cancel', {
    params: { id: request.id },
    body: { reason: 'other' },
  });
}

test('the language changes at once and reaches the account', async ({ app, claimed, page }) => {
  await app.getButton('Settings').click();
  await expect.poll(() => readAccount(claimed)).toMatchObject({ locale: 'en' });

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(app.getHeading('Ajustes')).toBeVisible();
  await expect.poll(() => readAccount(claimed)).toMatchObject({ locale: 'es' });
});

test('turning notifications off stops pushes', async ({ app, claimed, page }) => {
  await app.getButton('Settings').click();
  for (const checked of [true, false]) {
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch', { checked })).toHaveAttribute('aria-busy', 'false');
  }

  const { id } = await claimed.takeAction('accept');

  const readLastNotice = async () =>
    (await claimed.reviewer.call('GET /review/requests/:id', { params: { id } })).body.notices.at(
      -1,
    );
  await expect
    .poll(readLastNotice)
    .toMatchObject({ kind: 'accepted', email: { outcome: 'sent' }, push: { outcome: 'skipped' } });
});

test('my data downloads with my request in it', async ({ app, claimed, page }) => {
  await app.getButton('Settings').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download my data' }).click(),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: claimed.applicant.email },
    requests: [{ folio: claimed.request.folio }],
  });
});

test('deleting the account asks to settle an undecided request first', async ({ app, page }) => {
  await app.getButton('Settings').click();
  await app.getButton('Delete my account').click();

  await expect(page.getByRole('dialog')).toContainText('You still have a request in progress');
});

test('deleting the account says what is kept and until when, then erases it', async ({
  app,
  claimed,
  page,
}) => {
  await cancelRequest(claimed);
  await page.goto('/app/settings');
  await app.getButton('Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText(`${claimed.request.folio}, until `);

  await app.getButton('Yes, delete my account').click();

  await expect(page).toHaveURL(/welcome/);
  expect(await readAccount(claimed)).toMatchObject({ code: 'unauthenticated' });
});

for (const [choice, expectedButton] of [
  ['Keep it and sign out', 'Continue my request'],
  ['Delete it and sign out', 'Start a request'],
]) {
  test(`after "${choice}" with a draft, the next sign-in offers "${expectedButton}"`, async ({
    app,
    claimed,
    page,
    stack,
  }) => {
    await cancelRequest(claimed);
    await page.reload();
    await app.advanceTo('CardPhotos');
    await app.waitForSave();
    await page.goto('/app/settings');

    await app.getButton('Sign out').click();
    await app.getButton(choice).click();
    await expect(page).toHaveURL(/welcome/);
    await app.waitForSave();
    await signInToApp(page, stack, claimed.applicant.email);

    await expect(app.getButton(expectedButton)).toBeVisible();
  });
}
