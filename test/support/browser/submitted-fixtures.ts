import { createClaimedCase } from '../cases';
import { createApplicantApp } from './applicant-app';
import { test as base } from './fixtures';
import { signInToApp } from './sign-in';

export { expect } from '@playwright/test';

/** `claimed` is a request in review, and `app` starts on Home, signed in as its applicant. */
export const test = base.extend({
  claimed: async ({ stack }, use) => use(await createClaimedCase(stack)),

  app: async ({ page, stack, locale, claimed }, use) => {
    await signInToApp(page, stack, claimed.applicant.email);
    const app = createApplicantApp(page, { locale: locale.slice(0, 2) });
    await app.waitForSave();

    /** Loads the request's detail, or with `suffix` one of its actions, by URL. */
    async function openRequest(suffix = '') {
      const refreshed = page.waitForResponse(`${stack.url}/requests`);
      await page.goto(`/app/requests/${claimed.request.id}${suffix}`);
      await refreshed;
    }

    /** Waits for a push that leads to `screen`, and taps it in the notification tray. */
    async function tapPush(screen) {
      const findPush = () => stack.push.messages.find(({ data }) => data.screen === screen);
      await base.expect.poll(findPush).toBeDefined();
      const tray = page.getByRole('region', { name: 'Notification tray' });
      await tray.getByRole('button', { name: findPush().title }).click();
    }

    const getHeading = (name) => page.getByRole('heading', { level: 1, name, exact: true });
    await use({ ...app, openRequest, tapPush, getHeading });
  },
});
