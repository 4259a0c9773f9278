import { DAY_MS, addMilliseconds } from '@voter/rules';
import { createClaimedCase } from '../support/cases';
import { createAcceptedCase, createObservedCase } from './support/cases';
import { expect, test } from './support/fixtures';
import { confirmDialog, getButton, openCase } from './support/pages';
import { signInAs } from './support/sign-in';

async function superviseCase(page, stack, { applicant, request }) {
  await signInAs(page, stack, 'supervisor');
  await openCase(page, request.folio);
  return { readRequest: () => applicant.readRequest(request.id) };
}

test("a supervisor releases another reviewer's claim", async ({ page, stack }) => {
  await superviseCase(page, stack, await createClaimedCase(stack));

  await getButton(page, 'Release').click();

  await expect(getButton(page, 'Claim the case')).toBeVisible();
});

test("an extended deadline ends its day in the election's time zone", async ({ page, stack }) => {
  const { readRequest } = await superviseCase(page, stack, await createObservedCase(stack));
  const now = new Date();
  const getDateIn = (days) =>
    addMilliseconds(now, days * DAY_MS)
      .toISOString()
      .slice(0, 10);

  await getButton(page, 'Extend deadline').click();
  await page.getByLabel('Last day to answer').fill(getDateIn(20));
  await confirmDialog(page, 'Extend deadline');

  const dueAt = `${getDateIn(21)}T05:59:59.999Z`;
  expect((await readRequest()).observations).toMatchObject([{ dueAt }, { dueAt }]);
});

test('withdrawing one observation leaves the other open', async ({ page, stack }) => {
  const { readRequest } = await superviseCase(page, stack, await createObservedCase(stack));

  await getButton(page, 'Withdraw observation').click();
  await page.getByRole('radio', { name: 'Proof of address' }).check();
  await confirmDialog(page, 'Withdraw');

  expect((await readRequest()).observations).toMatchObject([
    { state: 'open' },
    { state: 'resolved' },
  ]);
});

test('a supervisor rejects an overdue case whose notice never went out', async ({
  page,
  stack,
}) => {
  await stack.mail.stop();
  const observed = await createObservedCase(stack);
  await stack.moveClock(addMilliseconds(new Date(), 11 * DAY_MS));
  const { readRequest } = await superviseCase(page, stack, observed);

  await getButton(page, 'Reject').click();
  await page.getByRole('radio', { name: 'No answer in time' }).check();
  await confirmDialog(page, 'Reject request');

  expect((await readRequest()).rejection).toMatchObject({ reasonCode: 'unanswered' });
});

test('an accepted request offers to unlock only what a move changes', async ({ page, stack }) => {
  const { readRequest } = await superviseCase(page, stack, await createAcceptedCase(stack));

  await getButton(page, 'Unlock fields').click();
  await getButton(page, 'Select all').click();
  await confirmDialog(page, 'Save');

  const { editableFields } = await readRequest();
  expect(editableFields).toContain('address_proof');
  expect(editableFields).not.toContain('card.voterKey');
});

test('a supervisor locks an unlocked request again', async ({ page, stack }) => {
  const accepted = await createAcceptedCase(stack);
  await accepted.takeAction(
    'unlock',
    { fields: ['address.city'] },
    await stack.createStaff('supervisor'),
  );
  const { readRequest } = await superviseCase(page, stack, accepted);

  await getButton(page, 'Unlock fields').click();
  await getButton(page, 'Lock all').click();
  await confirmDialog(page, 'Save');

  expect((await readRequest()).editableFields).toEqual([]);
});

test('a supervisor revokes an accepted request with a reason', async ({ page, stack }) => {
  const { readRequest } = await superviseCase(page, stack, await createAcceptedCase(stack));

  await getButton(page, 'Revoke').click();
  await page.getByRole('radio', { name: 'Duplicate request' }).check();
  await confirmDialog(page, 'Revoke acceptance');

  expect(await readRequest()).toMatchObject({
    status: 'rejected',
    rejection: { reasonCode: 'duplicate' },
  });
});
