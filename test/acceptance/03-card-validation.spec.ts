import { expect, test } from '../support/browser/applicant-fixtures';

test.use({ locale: 'en-US' });

test('3. Card validation: a CIC of 8 digits shows an error and disables Next', async ({ app }) => {
  await app.advanceTo('CardDetails');
  await app.fillScreen('CardDetails');
  await expect(app.getButton('Next')).toBeEnabled();

  await app.getField('card.cic').fill('12345678');

  await expect(app.getField('card.cic')).toHaveAccessibleDescription(/^1 digit is missing/);
  await expect(app.getButton('Next')).toBeDisabled();
});
