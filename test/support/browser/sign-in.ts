import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { findSignInCode } from '../../../dev/sign-in-code';
import type { MailCatcher } from '../../../dev/stand-ins/mail-catcher';

interface Mailbox {
  mail: MailCatcher;
}

/** Goes from Welcome through the hosted sign-in, in either language. Returns the address used. */
export async function signInToApp(
  page: Page,
  stack: Mailbox,
  email = `${randomUUID()}@example.org`,
) {
  await page.goto('/app/');
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: /^(Continuar|Continue)$/ }).click();
  await page
    .getByRole('button', { name: /Iniciar sesión con mi correo|Sign in with e-mail/ })
    .click();
  await completeHostedSignIn(page, stack, email);
  await page.getByRole('heading', { level: 1, name: /Mis solicitudes|My requests/ }).waitFor();
  return email;
}

/** Starts on the service's e-mail page, and ends once the browser has left the hosted pages. */
export async function completeHostedSignIn(page: Page, stack: Mailbox, email: string) {
  const earlierMessageCount = stack.mail.messages.length;
  await page.getByLabel(/Correo electrónico|E-mail address/).fill(email);
  await page.getByRole('button', { name: /Enviar código|Send code/ }).click();
  const code = await waitForSignInCode(stack, email, earlierMessageCount);
  await page.getByLabel(/Código de seis números|Six-digit code/).fill(code);
  await page.getByRole('button', { name: /^(Entrar|Sign in)$/ }).click();
  await page.waitForURL(({ pathname }) => !pathname.startsWith('/auth/'));
}

/** Returns the newest code sent to `email`, ignoring the first `earlierMessageCount` messages. */
export async function waitForSignInCode({ mail }: Mailbox, email: string, earlierMessageCount = 0) {
  const findNewestCode = () =>
    mail.messages
      .slice(earlierMessageCount)
      .filter(({ to }) => to === email)
      .map(findSignInCode)
      .findLast(Boolean);
  await expect.poll(findNewestCode, { intervals: [50] }).toBeDefined();
  return findNewestCode();
}
