import { DAY_MS } from '@voter/rules';
import { DEMO_STAFF } from '../../dev/demo/staff';
import { createAcceptedCase, createAnsweredCase, createSubmittedCase } from './support/cases';
import { expect, test } from './support/fixtures';
import { claimNextCase, confirmDialog, draftObservation, getButton } from './support/pages';
import { signInAs } from './support/sign-in';

/** Signs in and claims the next case, by default a new clean one. */
async function startReview(page, stack, createCase = createSubmittedCase) {
  const { applicant, request } = await createCase(stack);
  await signInAs(page, stack, 'reviewer');
  await claimNextCase(page);
  return { applicant, request, readRequest: () => applicant.readRequest(request.id) };
}

async function unlockPostalCode(page) {
  await getButton(page, 'Unlock fields').click();
  await page.getByRole('checkbox', { name: 'Postal code' }).check();
  await confirmDialog(page, 'Save');
}

test('two keystrokes accept a clean case and open the next', async ({ page, stack }) => {
  const { readRequest } = await startReview(page, stack);
  const { request: next } = await createSubmittedCase(stack);

  await page.keyboard.press('a');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(next.card.fullName);
  expect(await readRequest()).toMatchObject({ status: 'accepted' });
});

test('holding Enter on Accept does not end the case', async ({ page, stack }) => {
  const { readRequest } = await startReview(page, stack);
  await getButton(page, 'Accept').focus();

  await page.keyboard.down('Enter');
  await expect(getButton(page, 'Accept request')).toBeFocused();
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');

  await confirmDialog(page, 'Go back');
  expect(await readRequest()).toMatchObject({ status: 'in_review' });
});

test('shortcuts can be turned off', async ({ page, stack }) => {
  await startReview(page, stack);
  await getButton(page, DEMO_STAFF.reviewer.name).click();
  await page.getByRole('menuitem', { name: 'Turn off keyboard shortcuts' }).click();
  await expect(page.getByRole('menu')).toBeHidden();

  await page.keyboard.press('a');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the decision bar stays in view beside a long case', async ({ page, stack }) => {
  await startReview(page, stack, createAnsweredCase);

  await expect(page.getByRole('region', { name: 'Decision' })).toBeInViewport({ ratio: 1 });
});

test("an observation is previewed in the applicant's language", async ({ page, stack }) => {
  await startReview(page, stack);

  await draftObservation(page, { target: 'Proof of address', reason: 'Document too old' });

  await expect(page.getByRole('region', { name: 'What the applicant will read' })).toContainText(
    'Comprobante de domicilio: Documento muy antiguo',
  );
});

test('an observation starts with the evidence on screen', async ({ page, stack }) => {
  const { readRequest } = await startReview(page, stack);

  for (const key of ['4', 'o', 'Control+Enter']) await page.keyboard.press(key);

  await expect.poll(readRequest).toMatchObject({
    observations: [{ target: 'signature', reasonCode: 'signature_differs' }],
  });
});

test('an observation is due at the end of the tenth day by default', async ({ page, stack }) => {
  const { readRequest } = await startReview(page, stack);

  await draftObservation(page, { target: 'Signature' });
  await confirmDialog(page, 'Send observations');

  const {
    submittedAt,
    observations: [{ raisedAt, dueAt }],
  } = await readRequest();
  expect(Date.parse(dueAt)).toBeGreaterThanOrEqual(Date.parse(submittedAt) + 10 * DAY_MS);
  expect(Date.parse(dueAt)).toBeLessThan(Date.parse(raisedAt) + 11 * DAY_MS);
});

test('several observations are sent together', async ({ page, stack }) => {
  const { readRequest } = await startReview(page, stack);
  await draftObservation(page, { target: 'Signature', message: 'Sign as on your card.' });

  await getButton(page, 'Add another observation').click();
  await page
    .getByRole('group', { name: 'Observation 2' })
    .getByLabel('Field or document')
    .selectOption({ label: 'City' });
  await confirmDialog(page, 'Send observations');

  expect((await readRequest()).observations).toMatchObject([
    { target: 'signature', note: 'Sign as on your card.' },
    { target: 'address.city', note: null },
  ]);
});

test('rejection offers a curable reason only after it was observed', async ({ page, stack }) => {
  await startReview(page, stack, createAnsweredCase);

  await getButton(page, 'Reject').click();

  await expect(page.getByRole('radio', { name: 'Document too old' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Signature does not match' })).toBeHidden();
});

test('a rejection needs a reason', async ({ page, stack }) => {
  const { readRequest } = await startReview(page, stack);
  await getButton(page, 'Reject').click();
  await expect(getButton(page, 'Reject request')).toBeDisabled();

  await page.getByRole('radio', { name: 'Not eligible' }).check();
  await confirmDialog(page, 'Reject request');

  expect(await readRequest()).toMatchObject({
    status: 'rejected',
    rejection: { reasonCode: 'not_eligible' },
  });
});

test('unlocking lets the applicant change only the selected field', async ({ page, stack }) => {
  const { readRequest } = await startReview(page, stack);

  await unlockPostalCode(page);

  expect((await readRequest()).editableFields).toEqual(['address.postalCode']);
});

test('a conflict reloads the case and keeps what was typed', async ({ page, stack }) => {
  const { applicant, readRequest } = await startReview(page, stack);
  await unlockPostalCode(page);
  await draftObservation(page, { target: 'Signature', message: 'Typed before the conflict' });
  const { id, version } = await readRequest();
  await applicant.call('PATCH /requests/:id', {
    params: { id },
    body: { version, changes: { 'address.postalCode': '90099' } },
  });

  await getButton(page, 'Send observations').click();

  await expect(page.getByRole('alert')).toContainText('The case changed');
  await confirmDialog(page, 'Go back');
  await expect(page.getByRole('button', { name: 'Postal code 90099' })).toBeVisible();
  await getButton(page, 'Observe').click();
  await confirmDialog(page, 'Send observations');
  expect((await readRequest()).observations).toMatchObject([{ note: 'Typed before the conflict' }]);
});

test('accepting a voter twice is refused with what to do instead', async ({ page, stack }) => {
  const { request: accepted } = await createAcceptedCase(stack);
  await startReview(page, stack, () =>
    createSubmittedCase(stack, { card: { voterKey: accepted.card.voterKey } }),
  );

  await getButton(page, 'Accept').click();
  await getButton(page, 'Accept request').click();

  await expect(page.getByRole('alert')).toContainText('Reject this one as a duplicate');
});
