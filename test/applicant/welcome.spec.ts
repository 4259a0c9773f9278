import { expect, test } from '../support/browser/fixtures';

test('Welcome lets nobody go on without consent', async ({ page }) => {
  await page.goto('/app/');

  await expect(page.getByRole('button', { name: 'Continuar' })).toBeDisabled();
  await expect(page.getByText('Marque la casilla para continuar.')).toBeVisible();
});

test('the URL of Sign in leads to Welcome until consent is given', async ({ page }) => {
  await page.goto('/app/sign-in');

  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expect(page).toHaveURL('/app/welcome');
});

test('the language switch changes the text and the language of the document', async ({ page }) => {
  await page.goto('/app/');

  await page.getByRole('button', { name: 'English' }).click();

  await expect(page).toHaveTitle('Vote from abroad or vote early · Voter Registration');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en-US');
});
