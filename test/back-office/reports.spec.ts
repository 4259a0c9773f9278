import { createAcceptedCase, createObservedCase, createSubmittedCase } from './support/cases';
import { expect, test } from './support/fixtures';
import { exportList, getButton, getRow, openSection } from './support/pages';
import { signInAs } from './support/sign-in';

test('the dashboard counts requests by status', async ({ page, stack }) => {
  await Promise.all([1, 2, 3].map(() => createSubmittedCase(stack)));
  await createObservedCase(stack);
  await signInAs(page, stack, 'reviewer');

  await openSection(page, 'Dashboard');

  const chart = page.getByRole('table', { name: 'By status' });
  await expect(getRow(chart, 'Submitted').getByRole('cell')).toHaveText(['3', '75%']);
});

test('a column chart can be read as a table', async ({ page, stack }) => {
  await createSubmittedCase(stack);
  await signInAs(page, stack, 'reviewer');
  await openSection(page, 'Dashboard');
  const chart = page.getByRole('region', { name: 'Backlog by days waiting' });

  await getButton(chart, 'Show table').click();

  await expect(chart.getByRole('cell', { name: '1', exact: true })).toHaveCount(1);
});

test('an export downloads the accepted requests with their accents', async ({ page, stack }) => {
  await createAcceptedCase(stack, { card: { fullName: 'MUÑOZ ARGÜELLES BELÉN' } });
  await signInAs(page, stack, 'supervisor');

  const csv = await exportList(page, 'Postal vote from abroad');

  expect(csv).toMatch(/^\uFEFF.*MUÑOZ ARGÜELLES BELÉN/s);
});

test('an export since an earlier one holds only a late cancellation', async ({ page, stack }) => {
  const { request: unchanged } = await createAcceptedCase(stack);
  const { applicant, request } = await createAcceptedCase(stack);
  await signInAs(page, stack, 'supervisor');
  await exportList(page, 'Postal vote from abroad');
  await applicant.call('POST /requests/:id/cancel', {
    params: { id: request.id },
    body: { reason: 'other' },
  });

  const csv = await exportList(page, 'Postal vote from abroad', 'Changes since no. 1');

  expect(csv).toContain(request.folio);
  expect(csv).not.toContain(unchanged.folio);
});

test('the audit trail is filtered by case', async ({ page, stack }) => {
  const { request } = await createAcceptedCase(stack);
  await createAcceptedCase(stack);
  await signInAs(page, stack, 'supervisor');
  await openSection(page, 'Audit');

  await page.getByLabel('Folio').fill(request.folio.toLowerCase());
  await getButton(page, 'Filter by case').click();

  await expect(getRow(page, 'Accepted the request')).toHaveText([new RegExp(request.folio)]);
});

test('the audit trail is filtered by person', async ({ page, stack }) => {
  const { request, reviewer } = await createAcceptedCase(stack);
  await createAcceptedCase(stack);
  await signInAs(page, stack, 'supervisor');
  await openSection(page, 'Audit');

  await page.getByLabel('Member of staff').selectOption(reviewer.staffId);

  await expect(getRow(page, 'Accepted the request')).toHaveText([new RegExp(request.folio)]);
});

test('a long list pages forward and back', async ({ page, stack }) => {
  const { request, reviewer } = await createAcceptedCase(stack);
  for (let index = 0; index < 50; index++) {
    await reviewer.call('GET /review/requests/:id', { params: { id: request.id } });
  }
  await signInAs(page, stack, 'supervisor');
  await openSection(page, 'Audit');

  await getButton(page, 'Next page').click();
  await expect(getRow(page, 'Accepted the request')).toBeVisible();

  await getButton(page, 'Previous page').click();
  await expect(getRow(page, 'Signed in')).toBeVisible();
});
