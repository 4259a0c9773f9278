import { createApplicantApp } from '../support/browser/applicant-app';
import { expect, test } from '../support/browser/applicant-fixtures';

test.use({ locale: 'en-US' });

test('7. Resume draft: a reopened app resumes at Address with the data kept', async ({
  app,
  page,
  context,
}) => {
  await app.advanceTo('Address');
  await app.getField('address.street').fill('Calle Añil');
  await app.waitForSave();
  await page.close();

  const reopenedPage = await context.newPage();
  const reopenedApp = createApplicantApp(reopenedPage, { locale: 'en' });
  await reopenedPage.goto('/app/');
  await reopenedApp.getButton('Continue my request').click();

  await expect(reopenedApp.getField('address.street')).toHaveValue('Calle Añil');
  await reopenedApp.getButton('Back').click();
  await expect(reopenedApp.getField('person.populationCode')).toHaveValue(
    app.person.populationCode,
  );
});
