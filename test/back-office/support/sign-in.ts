import { expect, type Page } from '@playwright/test';
import type { StaffRole } from '@voter/rules';
import { TOTP } from 'otpauth';
import { saveDemoCredentials } from '../../../dev/demo/seed-staff';
import { DEMO_STAFF } from '../../../dev/demo/staff';
import type { Stack } from '../../support/browser/stack';

export const REVIEWER_VIEWPORT = { width: 1366, height: 768 };

const CODE_PERIOD_MS = 30_000;

/** Opens a page that needs no session, and switches it to English. */
export async function openInEnglish(page: Page, url: string) {
  await page.goto(url);
  await page.getByRole('button', { name: 'English' }).click();
}

/** Signs in as the demo member with `role`, and ends on the queues, in English. */
export async function signInAs(page: Page, stack: Stack, role: StaffRole) {
  await saveDemoCredentials(stack.collaborators);
  await openInEnglish(page, `${stack.url}/back-office/`);
  await submitSignIn(page, DEMO_STAFF[role]);
  await expect(page.getByRole('heading', { level: 1, name: 'Queues' })).toBeVisible();
}

/** A code works once, so a member's second sign-in needs `usesNextCode`. */
export async function submitSignIn(page: Page, member, { usesNextCode = false } = {}) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(member.email);
  await page.getByLabel('Password').fill(member.password);
  const timestamp = Date.now() + (usesNextCode ? CODE_PERIOD_MS : 0);
  const code = new TOTP({ secret: member.authenticatorSecret }).generate({ timestamp });
  await page.getByLabel('Authenticator code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
