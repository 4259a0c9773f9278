import { expect, test } from '../support/browser/submitted-fixtures';

test.use({ locale: 'en-US' });

test('9. Edit lock: only the unlocked postal code can be changed', async ({
  app,
  claimed,
  page,
}) => {
  await claimed.takeAction('unlock', { fields: ['address.postalCode'] });
  await app.openRequest();
  await app.getButton('Edit').click();

  await app.getField('address.postalCode').fill('90013');
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await app.getButton('Save changes').click();

  await expect(app.getHeading('Your request')).toBeVisible();
  const { address } = await claimed.applicant.readRequest(claimed.request.id);
  expect(address).toEqual({ ...claimed.request.address, postalCode: '90013' });
});
