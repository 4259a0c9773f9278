import { expect, test } from '../support/browser/submitted-fixtures';

test.use({ locale: 'en-US' });

test('10. Cancel: a reason and the typed folio cancel an accepted request', async ({
  app,
  claimed,
  page,
}) => {
  const { id, folio } = await claimed.takeAction('accept');
  await app.openRequest();
  await app.getButton('Cancel request').click();

  await page.getByRole('radio', { name: 'I want to vote another way' }).click();
  await expect(app.getButton('Yes, cancel my request')).toBeDisabled();
  await page
    .getByRole('textbox', { name: 'Type your folio to confirm' })
    .fill(folio.toLowerCase().replaceAll('-', ' '));
  await app.getButton('Yes, cancel my request').click();

  await expect(page.getByRole('group', { name: 'Timeline' })).toContainText('Request cancelled');
  expect(await claimed.applicant.readRequest(id)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'changing_modality',
  });
});
