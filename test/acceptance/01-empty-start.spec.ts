import { expect, test } from '../support/browser/fixtures';
import { signInToApp } from '../support/browser/sign-in';

test.use({ locale: 'en-US' });

test('1. Empty start: a new account sees no requests and a start button', async ({
  page,
  stack,
}) => {
  await signInToApp(page, stack);

  await expect(page.getByText('No requests yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start a request' })).toBeEnabled();
});
