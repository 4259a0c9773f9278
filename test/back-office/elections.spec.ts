import { DAY_MS, addMilliseconds } from '@voter/rules';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, test } from './support/fixtures';
import { confirmDialog, getButton, openSection } from './support/pages';
import { signInAs } from './support/sign-in';

const newElection = {
  'Name of the election': 'Election of 2036',
  'Election day': '2036-06-01',
  'Keep case files until': '2037-06-01',
  'Registration opens': '2035-09-01T00:00',
  'Registration closes': '2036-02-20T23:59',
  'Cancellation closes': '2036-03-15T23:59',
  'Name of the authority': 'Sample authority',
  'Page of the full notice': 'https://example.org/privacy',
  'Short notice in Spanish': 'Aviso de muestra.',
  'Short notice in English': 'Sample notice.',
};

async function openElectionForm(page, stack, linkName: string) {
  await signInAs(page, stack, 'admin');
  await openSection(page, 'Elections');
  await page.getByRole('link', { name: linkName }).click();
}

async function createElection(page, stack) {
  await openElectionForm(page, stack, 'New election');
  for (const [label, value] of Object.entries(newElection))
    await page.getByLabel(label).fill(value);
  await getButton(page, 'Save election').click();
}

async function readCurrentElection(stack) {
  return (await stack.call('GET /elections/current')).body;
}

test('the first election is created with the default channels and made current', async ({
  page,
  stack,
}) => {
  await stack.collaborators.database.deleteFrom('elections').execute();
  await createElection(page, stack);

  await getButton(page, 'Make current').click();
  await confirmDialog(page, 'Make current');

  await expect
    .poll(() => readCurrentElection(stack))
    .toMatchObject({
      name: 'Election of 2036',
      minValidityYear: 2036,
      authority: { links: { requirements: 'https://www.votoextranjero.mx' } },
    });
});

test('the dialog that makes an election current passes axe', async ({ page, stack }) => {
  await createElection(page, stack);

  await getButton(page, 'Make current').click();

  await expect(page.getByRole('dialog')).toContainText('Election of 2036');
  await expectNoAxeViolations(page);
});

test("a deadline is entered in the election's time zone, not the browser's", async ({
  page,
  stack,
}) => {
  const closingDate = addMilliseconds(new Date(), 70 * DAY_MS)
    .toISOString()
    .slice(0, 10);
  await openElectionForm(page, stack, stack.election.name);

  await page.getByLabel('Registration closes').fill(`${closingDate}T12:00`);
  await getButton(page, 'Save election').click();

  await expect
    .poll(() => readCurrentElection(stack))
    .toMatchObject({
      timeZone: 'America/Mexico_City',
      registrationClosesAt: `${closingDate}T18:00:00.000Z`,
    });
});

test('a window outside registration is refused at its field', async ({ page, stack }) => {
  await openElectionForm(page, stack, stack.election.name);
  const field = page.getByRole('group', { name: 'Postal vote from abroad' }).getByLabel('Closes');

  await field.fill('2099-01-01T00:00');
  await getButton(page, 'Save election').click();

  await expect(field).toBeFocused();
  await expect(field).toHaveAccessibleDescription(/It must fall within the registration period/);
});

test('leaving a changed election asks first', async ({ page, stack }) => {
  await openElectionForm(page, stack, 'New election');
  await page.getByLabel('Name of the election').fill('Half written');

  await page.getByRole('link', { name: 'Queues' }).click();
  await confirmDialog(page, 'Go back');

  await expect(page.getByLabel('Name of the election')).toHaveValue('Half written');
});
