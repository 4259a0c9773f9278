import { MINUTE_MS, addMilliseconds } from '@voter/rules';
import { createClaimedCase } from '../support/cases';
import { createAnsweredCase, createObservedCase, createSubmittedCase } from './support/cases';
import { expect, test } from './support/fixtures';
import { acceptCase, claimNextCase, getButton, getRow, openCase } from './support/pages';
import { signInAs } from './support/sign-in';

test('each queue shows its count', async ({ page, stack }) => {
  await createSubmittedCase(stack);
  await createSubmittedCase(stack);
  await createObservedCase(stack);

  await signInAs(page, stack, 'reviewer');

  await expect(page.getByRole('navigation', { name: 'Queues' }).getByRole('link')).toHaveText([
    'New2',
    'Answered0',
    'Mine0',
    'Waiting for the applicant1',
    'Needs a supervisor0',
  ]);
});

test('"Next case" says when no case is left', async ({ page, stack }) => {
  await signInAs(page, stack, 'reviewer');

  await getButton(page, 'Next case').click();

  await expect(page.getByText('There are no cases left to claim.')).toBeVisible();
});

test('working on one queue stays with it after a decision', async ({ page, stack }) => {
  await createAnsweredCase(stack);
  await createSubmittedCase(stack);
  const { request: secondNew } = await createSubmittedCase(stack);
  await signInAs(page, stack, 'reviewer');

  await getButton(page, 'Work on this queue only').click();
  await acceptCase(page);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(secondNew.card.fullName);
});

test('a released case is back in its queue', async ({ page, stack }) => {
  const { request } = await createSubmittedCase(stack);
  await signInAs(page, stack, 'reviewer');
  await claimNextCase(page);

  await getButton(page, 'Release').click();

  await expect(getRow(page, request.folio)).toContainText('In review');
});

test("another reviewer's case names its holder and offers no decision", async ({ page, stack }) => {
  const { request, reviewer } = await createClaimedCase(stack);
  await signInAs(page, stack, 'reviewer');

  await openCase(page, request.folio);

  await expect(page.getByRole('region', { name: 'Decision' })).toHaveText(
    `${reviewer.name} is reviewing this case.`,
  );
});

test('the claim is renewed while the reviewer works', async ({ page, stack }) => {
  const { request } = await createSubmittedCase(stack);
  const observer = await stack.createStaff();
  const readClaimExpiry = async () => {
    const { body } = await observer.call('GET /review/requests/:id', {
      params: { id: request.id },
    });
    return Date.parse(body.claim.expiresAt);
  };
  await page.clock.install();
  await signInAs(page, stack, 'reviewer');
  await claimNextCase(page);
  const firstExpiry = await readClaimExpiry();

  await getButton(page, 'Signature').click();
  await stack.moveClock(addMilliseconds(new Date(), 3 * MINUTE_MS));
  await page.clock.fastForward('03:00');

  await expect.poll(readClaimExpiry).toBeGreaterThan(firstExpiry + 2 * MINUTE_MS);
});
