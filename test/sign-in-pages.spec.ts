import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Page } from '@playwright/test';
import { pageTexts } from '../apps/case-service/src/features/sign-in/pages/texts';
import { expectNoAxeViolations } from './support/browser/accessibility';
import { expect, test } from './support/browser/fixtures';
import { completeHostedSignIn, waitForSignInCode } from './support/browser/sign-in';

const EMAIL = 'maria.guadalupe.de.los.angeles@example.org';

test.use({ viewport: { width: 320, height: 640 } });

async function openSignIn(page: Page, stack, params = {}) {
  const query = new URLSearchParams({
    client_id: 'voter-web',
    response_type: 'code',
    scope: 'openid',
    redirect_uri: `${stack.url}/app/sign-in`,
    code_challenge: randomBytes(32).toString('base64url'),
    code_challenge_method: 'S256',
    ...params,
  });
  await page.goto(`/auth/authorize?${query}`);
}

/** Waits for the page that shows `text`, then checks its accessibility and its width. */
async function checkPage(page: Page, text: string) {
  await page.getByText(text).waitFor();
  await page.waitForLoadState();
  await expectNoAxeViolations(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

for (const [locale, colorScheme] of [
  ['es', 'light'],
  ['en', 'dark'],
] as const) {
  test(`every sign-in page is accessible at 320 px (${locale}, ${colorScheme})`, async ({
    page,
    stack,
  }) => {
    const { refusals, ...texts } = pageTexts[locale];
    const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
    const followLink = (name) => page.getByRole('link', { name }).click();
    await page.emulateMedia({ colorScheme });

    await openSignIn(page, stack, { ui_locales: locale });
    await checkPage(page, texts.email.lead);
    await pressButton(texts.email.submit);
    await checkPage(page, refusals.invalid_email);

    await followLink(texts.email.usePassword);
    await checkPage(page, texts.password.reset);
    await followLink(texts.password.reset);
    await checkPage(page, texts.email.passwordLead);

    await stack.mail.stop();
    await page.getByLabel(texts.emailLabel).fill(EMAIL);
    await pressButton(texts.email.submit);
    await checkPage(page, refusals.mail_unavailable);
    await stack.mail.restart();

    await pressButton(texts.email.submit);
    await checkPage(page, texts.code.help);
    await pressButton(texts.signIn);
    await checkPage(page, refusals.code_incomplete);
    await pressButton(texts.code.resend);
    await checkPage(page, texts.code.resent);

    await page.getByLabel(texts.code.label).fill(await waitForSignInCode(stack, EMAIL));
    await pressButton(texts.signIn);
    await checkPage(page, texts.newPassword.hint);

    await page.context().clearCookies();
    await page.reload();
    await checkPage(page, texts.failure.expired.lead);
  });
}

test('the password can be shown while it is typed', async ({ page, stack }) => {
  await openSignIn(page, stack, { ui_locales: 'en' });
  await page.getByRole('link', { name: 'Sign in with a password' }).click();

  await page.getByLabel('Show what I type').check();

  await expect(page.getByLabel('Password')).toHaveAttribute('type', 'text');
});

test('the content security policy admits the style sheet and the heading font', async ({
  page,
  stack,
}) => {
  await openSignIn(page, stack);

  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded']);
});

test('a second tap on a button does not submit its form again', async ({ page, stack }) => {
  await openSignIn(page, stack);

  const wasSubmitted = await page
    .locator('form')
    .evaluate((form) =>
      [1, 2].map(() =>
        form.dispatchEvent(new SubmitEvent('submit', { bubbles: true, cancelable: true })),
      ),
    );

  expect(wasSubmitted).toEqual([true, false]);
});

test('the content security policy lets a form return to another origin', async ({
  page,
  stack,
}) => {
  const app = createServer((_request, response) =>
    response.setHeader('connection', 'close').end('app'),
  );
  await once(app.listen(0, '127.0.0.1'), 'listening');
  const redirectUri = `http://127.0.0.1:${app.address().port}/sign-in`;
  await openSignIn(page, stack, { client_id: 'voter-phone', redirect_uri: redirectUri });

  await completeHostedSignIn(page, stack, EMAIL).finally(() => app.close());

  expect(page.url()).toContain(`${redirectUri}?code=`);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('an address and a code lead back to the app', async ({ page, stack }) => {
    await openSignIn(page, stack);

    await completeHostedSignIn(page, stack, EMAIL);

    await expect(page).toHaveURL(/\/app\/sign-in\?code=/);
  });
});
