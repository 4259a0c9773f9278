import { createAcceptedCase, createObservedCase, createSubmittedCase } from './support/cases';
import { expect, test } from './support/fixtures';
import { getButton, getRow, openCase, openSection, searchFor } from './support/pages';
import { signInAs } from './support/sign-in';

test.beforeEach(({ page, stack }) => signInAs(page, stack, 'reviewer'));

test('a search by name finds the case and keeps the name out of the URL', async ({
  page,
  stack,
}) => {
  const { request } = await createSubmittedCase(stack, {
    card: { fullName: 'OROZCO ARGÜELLES BELÉN' },
  });
  await createSubmittedCase(stack);

  await searchFor(page, 'belen orozco arguelles');

  await expect(page.getByRole('table').getByRole('link')).toHaveText([request.folio]);
  await expect(page).toHaveURL('/back-office/search');
});

test('a filter narrows the results', async ({ page, stack }) => {
  const { request } = await createAcceptedCase(stack);
  await createSubmittedCase(stack);
  await openSection(page, 'Search');

  await page.getByLabel('Status').selectOption({ label: 'Accepted' });

  await expect(page.getByRole('table').getByRole('link')).toHaveText([request.folio]);
});

test('opening a result claims nothing', async ({ page, stack }) => {
  const { applicant, request } = await createSubmittedCase(stack);

  await openCase(page, request.folio);

  await expect(getButton(page, 'Claim the case')).toBeVisible();
  expect(await applicant.readRequest(request.id)).toMatchObject({ status: 'submitted' });
});

test('going back from a case shows the same search, up to date', async ({ page, stack }) => {
  const { request } = await createSubmittedCase(stack);
  await openCase(page, request.folio);
  await getButton(page, 'Claim the case').click();
  await expect(getButton(page, 'Accept')).toBeVisible();

  await page.goBack();

  await expect(getRow(page, request.folio)).toContainText('In review');
});

test('the helpline sees the observations as the applicant does', async ({ page, stack }) => {
  const { request } = await createObservedCase(stack);
  await openCase(page, request.folio);

  await page.getByRole('tab', { name: 'Helpline' }).click();

  await expect(page.getByRole('region', { name: 'What the applicant sees' })).toContainText(
    'Envíe uno de los últimos tres meses',
  );
});

test('a notice can be sent again', async ({ page, stack }) => {
  const { applicant, request } = await createSubmittedCase(stack);
  const countMessages = () => stack.mail.messages.filter(({ to }) => to === applicant.email).length;
  await openCase(page, request.folio);
  await page.getByRole('tab', { name: 'Helpline' }).click();
  await expect(async () => {
    await getButton(page, 'Refresh').click();
    await expect(page.getByText('E-mail: sent')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await getButton(page, 'Send again').click();

  await expect.poll(countMessages).toBe(2);
});
