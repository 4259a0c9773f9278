/** A fault in the deployment. Entry points print its message, which says what to fix, and exit. */
export class StartupError extends Error {
  override name = 'StartupError';
}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
