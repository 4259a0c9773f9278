import { renderAddressProof } from '../../dev/samples';
import { expect, test } from '../support/browser/applicant-fixtures';
import { waitForMailedLink } from './support/mail';
import {
  acceptCase,
  claimNextCase,
  confirmDialog,
  draftObservation,
  exportList,
} from './support/pages';
import { REVIEWER_VIEWPORT, signInAs } from './support/sign-in';

test.use({ locale: 'en-US' });

test('a request goes from the app, through an observation and its answer, to the export', async ({
  app,
  page,
  stack,
}) => {
  test.slow();
  await app.advanceTo('Confirmation');
  const folio = await app.readFolio();

  const office = await page.context().newPage();
  await office.setViewportSize(REVIEWER_VIEWPORT);
  await signInAs(office, stack, 'supervisor');
  await claimNextCase(office);
  await draftObservation(office, {
    target: 'Proof of address',
    reason: 'Document too old',
    message: 'This bill is from last year.',
  });
  await confirmDialog(office, 'Send observations');

  await page.goto(await waitForMailedLink(stack, /http\S+\/observations/));
  await expect(app.getText('This bill is from last year.')).toBeVisible();
  await app.attachFile('address_proof', await renderAddressProof(app.person, { format: 'pdf' }));
  await page.getByRole('textbox', { name: 'Reply note' }).fill('Here is the latest bill.');
  await app.getButton('Send responses').click();
  await expect(app.getText(/^Answered$/)).toBeVisible();

  await claimNextCase(office);
  await expect(office.getByText('Here is the latest bill.')).toBeVisible();
  await acceptCase(office);

  const csv = await exportList(office, 'Postal vote from abroad');
  expect(csv.split('\n').find((row) => row.includes(folio))).toContain(app.person.card.voterKey);
});
