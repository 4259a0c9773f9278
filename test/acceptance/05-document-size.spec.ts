import { expect, test } from '../support/browser/applicant-fixtures';
import { createPdf } from '../support/files';

test.use({ locale: 'en-US' });

test('5. Document size: an 11 MB PDF is refused with a size message', async ({ app }) => {
  const oversizePdf = Buffer.concat([await createPdf()], 11 * 1024 * 1024);
  await app.advanceTo('Documents');

  await app.attachFile('address_proof', oversizePdf);

  await expect(app.getSlot('address_proof').getByRole('alert')).toContainText(
    'The size limit is 10 MB',
  );
  await expect(app.getText('Still to complete or fix: Proof of address')).toBeVisible();
});
