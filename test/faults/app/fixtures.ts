import { expect, type Page } from '@playwright/test';
import { HOUR_MS } from '@voter/rules';
import { createApplicantApp } from '../../support/browser/applicant-app';
import { test as base } from '../../support/browser/applicant-fixtures';
import { createCaller } from '../../support/caller';

export { expect };

export const test = base.extend({
  /** The service's view of the session that the browser opened last. */
  session: [
    async ({ context, stack }, use) => {
      const tokenResponses = [];
      context.on('response', (response) => {
        if (response.url().endsWith('/auth/token') && response.ok()) {
          tokenResponses.push(response.json().catch(() => null));
        }
      });
      const readTokens = async () => (await Promise.all(tokenResponses)).findLast(Boolean);
      const call = async (...callArguments) =>
        createCaller(stack.url, (await readTokens()).access_token)(...callArguments);

      let clockAdvanceMs = 0;
      /** Moves the browser's clock, so that the app must refresh before its next call. */
      async function ageAccessToken() {
        clockAdvanceMs += HOUR_MS;
        await context.clock.setSystemTime(Date.now() + clockAdvanceMs);
      }

      await use({
        call,
        ageAccessToken,
        listRequests: async () => (await call('GET /requests')).body,
        async expireSession() {
          const token = (await readTokens()).refresh_token;
          const body = new URLSearchParams({ client_id: 'voter-web', token });
          await fetch(`${stack.url}/auth/revoke`, { method: 'POST', body });
          await ageAccessToken();
        },
      });
    },
    { auto: true },
  ],
});

export async function openTab(page: Page, url = '/app/') {
  const tab = await page.context().newPage();
  await tab.goto(url);
  return { ...createApplicantApp(tab), page: tab };
}

export async function closeAndReopenApp(page: Page) {
  await createApplicantApp(page).waitForSave();
  await page.close();
  return openTab(page);
}

/** Asserts that the service holds one request, with everything that `app` entered. */
export async function expectOneCompleteRequest(session, app) {
  const { card, populationCode, phone, address } = app.person;
  const { street, number, city, postalCode } = address;
  expect(await session.listRequests()).toMatchObject([
    {
      status: 'submitted',
      card,
      person: { populationCode, phone },
      address: { street, number, city, postalCode },
      documents: { length: 4 },
    },
  ]);
}

/** Starts on Home, with no draft. */
export async function signOut(app) {
  await app.getButton(app.t('home:settings')).click();
  await app.getButton(app.t('settings:signOut.label')).click();
}
