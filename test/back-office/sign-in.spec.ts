import { TOTP } from 'otpauth';
import { saveDemoCredentials } from '../../dev/demo/seed-staff';
import { DEMO_STAFF } from '../../dev/demo/staff';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { createSubmittedCase } from './support/cases';
import { expect, test } from './support/fixtures';
import { waitForMailedLink } from './support/mail';
import {
  claimNextCase,
  confirmDialog,
  draftObservation,
  getButton,
  searchFor,
} from './support/pages';
import { openInEnglish, signInAs, submitSignIn } from './support/sign-in';

async function openInvitation(page, stack) {
  const admin = await stack.createStaff('admin');
  const email = 'new.reviewer@example.org';
  await admin.call('POST /admin/staff', { body: { name: 'Nora Vega', email, role: 'reviewer' } });
  await openInEnglish(page, await waitForMailedLink(stack, /http\S+invitation#\S+/));
}

/** Needs `page.clock.install()`. The first jump records the latest input. */
async function stayIdleUntilLocked(page) {
  await page.clock.fastForward('01:00');
  await page.clock.fastForward('31:00');
  await expect(page.getByText('Your session ended')).toBeVisible();
}

test('an invited person sets a password, proves the authenticator and is signed in', async ({
  page,
  stack,
}) => {
  await openInvitation(page, stack);
  const secret = (await page.getByRole('code').innerText()).replaceAll(' ', '');

  await page.getByLabel('Password', { exact: true }).fill('a phrase of several words');
  await page.getByLabel('Authenticator code').fill(new TOTP({ secret }).generate());
  await getButton(page, 'Activate and sign in').click();

  await expect(getButton(page, 'Nora Vega')).toBeVisible();
});

test('the invitation page passes axe, with its QR code and its errors', async ({ page, stack }) => {
  await openInvitation(page, stack);

  await getButton(page, 'Activate and sign in').click();

  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(page.getByText('Use at least 15 characters.')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('an unknown invitation says how to get another', async ({ page }) => {
  await openInEnglish(page, '/back-office/invitation#unknown');

  await expect(page.getByRole('alert')).toContainText('ask an admin for another');
});

test('a wrong password is refused', async ({ page, stack }) => {
  await saveDemoCredentials(stack.collaborators);
  await openInEnglish(page, '/back-office/');

  await submitSignIn(page, { ...DEMO_STAFF.reviewer, password: 'not the right password' });

  await expect(page.getByRole('alert')).toContainText('The e-mail, password or code is wrong.');
});

test('after signing out, a reload asks to sign in', async ({ page, stack }) => {
  await signInAs(page, stack, 'reviewer');

  await getButton(page, DEMO_STAFF.reviewer.name).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test("a reviewer cannot open a higher role's section", async ({ page, stack }) => {
  await signInAs(page, stack, 'reviewer');

  await page.goto('/back-office/staff');

  await expect(page.getByRole('heading')).toHaveText('Your role does not include this section');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    /Queues/,
    /Search/,
    /Dashboard/,
  ]);
});

test('a disabled member is locked out at their next call', async ({ page, stack }) => {
  await signInAs(page, stack, 'reviewer');
  const admin = await stack.createStaff('admin');
  const { body: members } = await admin.call('GET /review/staff');
  const { id } = members.find(({ email }) => email === DEMO_STAFF.reviewer.email);

  await admin.call('PATCH /admin/staff/:id', { params: { id }, body: { isDisabled: true } });
  await page.reload();

  await expect(page.getByText('Your session ended')).toBeVisible();
});

test.describe('after the idle timeout', () => {
  test.beforeEach(({ page }) => page.clock.install());

  test('the case is hidden', async ({ page, stack }) => {
    const { request } = await createSubmittedCase(stack);
    await signInAs(page, stack, 'reviewer');
    await claimNextCase(page);
    await getButton(page, 'Accept').click();

    await stayIdleUntilLocked(page);

    await expect(page.getByText(request.card.fullName).filter({ visible: true })).toHaveCount(0);
  });

  test('the same person resumes and sends what they had typed', async ({ page, stack }) => {
    const { applicant, request } = await createSubmittedCase(stack);
    await signInAs(page, stack, 'reviewer');
    await claimNextCase(page);
    await draftObservation(page, { target: 'Signature', message: 'Typed before the break' });
    await stayIdleUntilLocked(page);

    await submitSignIn(page, DEMO_STAFF.reviewer, { usesNextCode: true });
    await confirmDialog(page, 'Send observations');

    const { observations } = await applicant.readRequest(request.id);
    expect(observations).toMatchObject([{ note: 'Typed before the break' }]);
  });

  test('another person finds nothing of the first', async ({ page, stack }) => {
    await signInAs(page, stack, 'reviewer');
    await searchFor(page, 'Belén Orozco');
    await stayIdleUntilLocked(page);

    await submitSignIn(page, DEMO_STAFF.supervisor);

    await expect(page.getByRole('search').getByRole('textbox')).toHaveValue('');
  });
});
