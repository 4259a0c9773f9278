import type { Page } from '@playwright/test';
import type { Locale } from '@voter/rules';
import { createApplicantApp } from './applicant-app';

export type InspectState = (name: string) => Promise<unknown>;

/** The steps that tours of the app are made of. Each `key` is a message key. */
export function createTourSteps(page: Page, locale: Locale, inspectState: InspectState) {
  const app = createApplicantApp(page, { locale });
  const { t } = app;
  const pressButton = (key: string) => app.getButton(t(key)).first().click();
  const inspectWhenShown = async (key: string, name: string) => {
    await app.getText(t(key)).first().waitFor();
    await inspectState(name);
  };
  const inspectDialog = async (name: string) => {
    await page.getByRole('dialog').waitFor();
    await inspectState(name);
    await page.keyboard.press('Escape');
  };

  return { app, pressButton, inspectWhenShown, inspectDialog };
}
