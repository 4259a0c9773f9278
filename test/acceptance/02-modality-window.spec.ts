import { DAY_MS } from '@voter/rules';
import { expect, test } from '../support/browser/fixtures';
import { signInToApp } from '../support/browser/sign-in';

test.use({ locale: 'en-US' });

test('2. Modality window: a closed window disables its option and no other', async ({
  page,
  stack,
}) => {
  const closesAt = new Date(Date.now() - DAY_MS).toISOString();
  await stack.changeElection({
    windows: { abroad_postal: { ...stack.election.windows.abroad_postal, closesAt } },
  });
  await signInToApp(page, stack);

  await page.getByRole('button', { name: 'Start a request' }).click();

  await expect(page.getByRole('radio', { disabled: true })).toHaveText([
    /^Postal vote from abroad.*Registration closed on/,
  ]);
  await expect(page.getByRole('radio', { disabled: false })).toHaveCount(3);
});
