import { DEMO_STAFF } from '../../dev/demo/staff';
import { expect, test } from './support/fixtures';
import { confirmDialog, getButton, getRow, openSection } from './support/pages';
import { signInAs } from './support/sign-in';

test.beforeEach(async ({ page, stack }) => {
  await signInAs(page, stack, 'admin');
  await openSection(page, 'Staff');
});

test('an invited person is listed with their role', async ({ page }) => {
  await getButton(page, 'Invite someone').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Name').fill('Nora Vega');
  await dialog.getByLabel('E-mail').fill(' Nora@Example.org ');
  await dialog.getByRole('radio', { name: 'Supervisor' }).check();

  await confirmDialog(page, 'Send invitation');

  await expect(getRow(page, 'Nora Vega').getByRole('cell')).toContainText([
    'nora@example.org',
    'Supervisor',
    'Invited',
  ]);
});

test("an admin changes a member's role", async ({ page }) => {
  const row = getRow(page, DEMO_STAFF.reviewer.name);

  await getButton(row, 'Change role').click();
  await page.getByRole('radio', { name: 'Supervisor' }).check();
  await confirmDialog(page, 'Change role');

  await expect(row).toContainText('Supervisor');
});

for (const [action, expectedState] of [
  ['Disable', 'Disabled'],
  ['Reset access', 'Invited'],
]) {
  test(`"${action}" leaves the member as "${expectedState}"`, async ({ page }) => {
    const row = getRow(page, DEMO_STAFF.reviewer.name);

    await getButton(row, action).click();
    await confirmDialog(page, action);

    await expect(row).toContainText(expectedState);
  });
}

test('disabling the last admin is refused with the reason', async ({ page }) => {
  await getButton(getRow(page, DEMO_STAFF.admin.name), 'Disable').click();

  await getButton(page.getByRole('dialog'), 'Disable').click();

  await expect(page.getByRole('alert')).toHaveText('At least one admin must stay active.');
});
