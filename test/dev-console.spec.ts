import { DAY_MS } from '@voter/rules';
import { startConsole } from '../dev/console/server';
import { expectNoAxeViolations } from './support/browser/accessibility';
import { expect, test as base } from './support/browser/fixtures';
import { signInToApp, waitForSignInCode } from './support/browser/sign-in';

const test = base.extend({
  consolePage: async ({ context, stack }, use) => {
    const devConsole = await startConsole(stack);
    const page = await context.newPage();
    await page.goto(devConsole.url);
    await use(page);
    await page.close();
    await devConsole.stop();
  },
});

test.use({ viewport: { width: 1366, height: 768 } });

test('the dev console shows a sign-in code without a reload', async ({
  consolePage,
  page,
  stack,
}) => {
  const email = await signInToApp(page, stack);

  const code = await waitForSignInCode(stack, email);
  await expect(consolePage.getByText(code, { exact: true })).toBeVisible();
});

test("the dev console's buttons move the service's clock", async ({ consolePage, stack }) => {
  await consolePage.getByRole('button', { name: '+7 days' }).click();

  const getOffsetInDays = () => Math.round((stack.clock.now() - Date.now()) / DAY_MS);
  await expect.poll(getOffsetInDays).toBe(7);
});

test('the dev console has no accessibility violation', async ({ consolePage }) => {
  await expectNoAxeViolations(consolePage);
});
