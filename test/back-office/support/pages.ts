import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export function getRow(scope: Page | Locator, text: string) {
  return scope.getByRole('row').filter({ hasText: text });
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { level: 1, name, exact: true })).toBeVisible();
}

/** Claims the next case from the queues, and waits until it can be accepted. */
export async function claimNextCase(page: Page) {
  await getButton(page, 'Next case').click();
  await expect(getButton(page, 'Accept')).toBeEnabled();
}

export async function searchFor(page: Page, text: string) {
  await openSection(page, 'Search');
  await page.getByRole('search').getByRole('textbox').fill(text);
  await getButton(page, 'Search').click();
}

/** Opens a case through the search, which does not claim it. */
export async function openCase(page: Page, folio: string) {
  await searchFor(page, folio);
  await page.getByRole('link', { name: folio }).click();
  await expect(page.getByRole('region', { name: 'Decision' })).toBeVisible();
}

export async function confirmDialog(page: Page, buttonName: string) {
  const dialog = page.getByRole('dialog');
  await getButton(dialog, buttonName).click();
  await expect(dialog).toBeHidden();
}

/** Opens the observation dialog and fills it in. `target` and `reason` are the labels on screen. */
export async function draftObservation(page: Page, { target, reason, message = '' }) {
  await getButton(page, 'Observe').click();
  await page.getByLabel('Field or document').selectOption({ label: target });
  if (reason) await page.getByLabel('Reason').selectOption({ label: reason });
  await page.getByLabel('Message to the applicant').fill(message);
}

export async function acceptCase(page: Page) {
  await getButton(page, 'Accept').click();
  await confirmDialog(page, 'Accept request');
}

/** Gives the text of the downloaded file. */
export async function exportList(page: Page, modalityLabel: string, content = 'Full list') {
  await openSection(page, 'Lists');
  await page.getByRole('radio', { name: modalityLabel }).check();
  await page.getByLabel('Content').selectOption({ label: content });
  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  return readFile(await (await download).path(), 'utf8');
}
