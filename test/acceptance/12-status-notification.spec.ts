import { expect, test } from '../support/browser/submitted-fixtures';

test.use({ locale: 'en-US' });

test('12. Status notification: the push for an observation opens Observations', async ({
  app,
  claimed,
  page,
}) => {
  await app.getButton('Settings').click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();

  await claimed.takeAction('observations', {
    observations: [{ target: 'signature', reasonCode: 'signature_differs' }],
  });
  await app.tapPush('Observations');

  await expect(app.getHeading('Observations')).toBeVisible();
  await expect(app.getText(/^Signature does not match$/)).toBeVisible();
});
