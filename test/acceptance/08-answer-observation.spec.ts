import { renderAddressProof } from '../../dev/samples';
import { expect, test } from '../support/browser/submitted-fixtures';

test.use({ locale: 'en-US' });

test('8. Answer observation: a replaced proof returns the request to review, answered', async ({
  app,
  claimed,
  page,
}) => {
  await claimed.takeAction('observations', {
    observations: [{ target: 'address_proof', reasonCode: 'too_old' }],
  });
  await app.openRequest();
  await app.getButton('Respond to observations').click();
  await expect(app.getButton('Send responses')).toBeDisabled();

  await app.attachFile('address_proof', await renderAddressProof(app.person, { format: 'pdf' }));
  await page.getByRole('textbox', { name: 'Reply note' }).fill('This is the latest bill.');
  await app.getButton('Send responses').click();

  await expect(app.getText(/^Answered$/)).toBeVisible();
  await expect(app.getText(/^In review$/)).toBeVisible();
  const request = await claimed.applicant.readRequest(claimed.request.id);
  expect(request).toMatchObject({
    status: 'in_review',
    observations: [{ state: 'answered', reply: 'This is the latest bill.' }],
  });
  expect(request.documents.find(({ kind }) => kind === 'address_proof').mime).toBe(
    'application/pdf',
  );
});
