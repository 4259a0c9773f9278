import { expect } from '@playwright/test';
import type { Stack } from '../../support/browser/stack';

export async function waitForMailedLink({ mail }: Stack, pattern: RegExp) {
  const findLink = () => mail.messages.map(({ text }) => pattern.exec(text)?.[0]).find(Boolean);
  await expect.poll(findLink).toBeDefined();
  return findLink();
}
