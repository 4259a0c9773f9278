import process from 'node:process';
import { tsImport } from 'tsx/esm/api';

// Jest's global set-up. The service is ES modules in TypeScript, which Jest cannot load itself.
export default async function startService() {
  const { startPhoneStack } = await tsImport(
    '../../../test/support/phone-stack.ts',
    import.meta.url,
  );
  globalThis.phoneStack = await startPhoneStack();
  process.env.TEST_SERVICE_URL = globalThis.phoneStack.url;
}
