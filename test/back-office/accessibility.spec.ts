import { DEMO_STAFF } from '../../dev/demo/staff';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import {
  createAcceptedCase,
  createAnsweredCase,
  createObservedCase,
  createSubmittedCase,
} from './support/cases';
import { expect, test } from './support/fixtures';
import {
  claimNextCase,
  confirmDialog,
  draftObservation,
  exportList,
  getButton,
  getRow,
  openCase,
  openSection,
  searchFor,
} from './support/pages';
import { signInAs } from './support/sign-in';

async function expectAccessibleDialog(page, opener) {
  await opener.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoAxeViolations(page);
  await confirmDialog(page, 'Go back');
}

async function expectAccessibleTablePage(page) {
  await expect(page.getByRole('row').first()).toBeVisible();
  await expectNoAxeViolations(page);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('sign-in passes axe, with its errors', async ({ page }) => {
      await page.goto('/back-office/');
      await getButton(page, 'Iniciar sesión').click();

      await expect(page.getByText('Escriba los seis números.')).toBeVisible();
      await expectNoAxeViolations(page);
    });

    test('every section passes axe', async ({ page, stack }) => {
      await Promise.all(
        [createSubmittedCase, createObservedCase, createAcceptedCase].map((createCase) =>
          createCase(stack),
        ),
      );
      await signInAs(page, stack, 'admin');

      for (const name of ['Queues', 'Dashboard', 'Audit', 'Staff', 'Elections']) {
        await openSection(page, name);
        await expectAccessibleTablePage(page);
      }
      await searchFor(page, '');
      await expectAccessibleTablePage(page);
      await exportList(page, 'Postal vote from abroad');
      await getButton(page, DEMO_STAFF.admin.name).click();
      await expectAccessibleTablePage(page);
    });

    test("a case's tabs and dialogs pass axe", async ({ page, stack }) => {
      const { request } = await createAnsweredCase(stack);
      await createSubmittedCase(stack, { card: { voterKey: request.card.voterKey } });
      await signInAs(page, stack, 'reviewer');
      await claimNextCase(page);

      for (const name of ['Review', 'History', 'Notes', 'Helpline']) {
        await page.getByRole('tab', { name }).click();
        await expectNoAxeViolations(page);
      }
      for (const name of ['Accept', 'Reject', 'Unlock fields']) {
        await expectAccessibleDialog(page, getButton(page, name));
      }
      await draftObservation(page, { target: 'Signature', message: 'Sign again.' });
      await expectAccessibleDialog(page, getButton(page, 'Add another observation'));
    });
  });
}

test("the supervisor's dialogs pass axe", async ({ page, stack }) => {
  const observed = await createObservedCase(stack);
  const accepted = await createAcceptedCase(stack);
  await signInAs(page, stack, 'supervisor');

  await openCase(page, observed.request.folio);
  await expectAccessibleDialog(page, getButton(page, 'Extend deadline'));
  await expectAccessibleDialog(page, getButton(page, 'Withdraw observation'));
  await openCase(page, accepted.request.folio);
  await expectAccessibleDialog(page, getButton(page, 'Revoke'));
});

test("the admin's forms and dialogs pass axe", async ({ page, stack }) => {
  await signInAs(page, stack, 'admin');

  await openSection(page, 'Staff');
  await expectAccessibleDialog(page, getButton(page, 'Invite someone'));
  for (const name of ['Change role', 'Reset access', 'Disable']) {
    await expectAccessibleDialog(page, getButton(getRow(page, DEMO_STAFF.reviewer.name), name));
  }
  await openSection(page, 'Elections');
  await page.getByRole('link', { name: 'New election' }).click();
  await page.getByLabel('Name of the election').fill('Incomplete');
  await getButton(page, 'Save election').click();
  await expectNoAxeViolations(page);
  await expectAccessibleDialog(page, page.getByRole('link', { name: 'Queues' }));
});
