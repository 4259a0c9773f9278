import { DatabaseUnavailableError } from './database/connection';

/** A fault in the deployment. Its message says what to fix. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Says what to fix for a fault in the deployment, and gives the stack trace of any other error. */
export function describeStartupError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof StartupError) return error.message;
  if (error instanceof DatabaseUnavailableError) {
    return `${error.message}. Check DATABASE_URL and that PostgreSQL is running.`;
  }
  return error.stack ?? error.message;
}

export function exitOnStartupError(error: unknown): never {
  console.error(describeStartupError(error));
  process.exit(1);
}

/** Builds a `catch` handler that attributes a failure to the settings that caused it. */
export function createSettingErrorHandler(settingNames: string): (error: Error) => never {
  return (error) => {
    throw new StartupError(`${error.message}. Check ${settingNames}.`);
  };
}
