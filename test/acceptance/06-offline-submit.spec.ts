import { createApplicantApp } from '../support/browser/applicant-app';
import { expect, test } from '../support/browser/fixtures';
import { signInToApp } from '../support/browser/sign-in';

test.use({ locale: 'en-US' });

test('6. Offline submit: Submit waits for a connection, then returns a folio', async ({
  page,
  context,
  stack,
}) => {
  const applicant = await stack.createApplicant();
  const app = createApplicantApp(page, { locale: 'en' });
  await signInToApp(page, stack, applicant.email);
  await app.advanceTo('PersonalData');
  await expect(app.getField('person.email')).toHaveValue(applicant.email);

  await context.setOffline(true);
  await app.advanceTo('Review', 'PersonalData');
  await expect(app.getButton('Connect to submit')).toBeDisabled();

  await context.setOffline(false);
  await app.getButton('Submit').click();

  const folio = await app.readFolio();
  expect((await applicant.call('GET /requests')).body).toMatchObject([
    { folio, status: 'submitted' },
  ]);
});
