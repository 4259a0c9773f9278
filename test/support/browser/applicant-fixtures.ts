import type { Modality } from '@voter/rules';
import { createApplicantApp } from './applicant-app';
import { test as base } from './fixtures';
import { signInToApp } from './sign-in';

export { expect } from '@playwright/test';

interface ApplicantFixtures {
  modality: Modality;
  app: ReturnType<typeof createApplicantApp>;
}

/** `app` starts on Home, signed in with a new account, in the browser's language. */
export const test = base.extend<ApplicantFixtures>({
  modality: ['abroad_postal', { option: true }],

  app: async ({ page, stack, locale, modality }, use) => {
    await signInToApp(page, stack);
    const app = createApplicantApp(page, { locale: locale.slice(0, 2), modality });
    await app.waitForSave();
    await use(app);
  },
});
