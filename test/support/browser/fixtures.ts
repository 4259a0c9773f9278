import { test as base } from '@playwright/test';
import type { InstanceOptions } from '../../../dev/listen-with-stand-ins';
import { startStack, TRAY_BASE_PATH, type Stack } from './stack';

export { expect } from '@playwright/test';

/** Each test gets its own stack, against which relative URLs such as `/app/` resolve. */
export const test = base.extend<{ stack: Stack; stackOptions: InstanceOptions }>({
  stackOptions: [{}, { option: true }],

  stack: async ({ stackOptions }, use) => {
    const stack = await startStack(stackOptions);
    await use(stack);
    await stack.stop();
  },

  baseURL: ({ stack }, use) => use(stack.url),

  storageState: ({ stack }, use) => {
    const localStorage = [{ name: 'devConsoleUrl', value: stack.url + TRAY_BASE_PATH }];
    return use({ cookies: [], origins: [{ origin: stack.url, localStorage }] });
  },
});
