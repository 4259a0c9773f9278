import { DatabaseUnavailableError } from './database/connection';

/** A fault in the deployment. Its message says what to fix. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Prints a deployment fault without a stack trace, and rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (error instanceof DatabaseUnavailableError) {
    console.error(`${error.message}. Check DATABASE_URL and that PostgreSQL is running.`);
  } else if (error instanceof StartupError) {
    console.error(error.message);
  } else {
    throw error;
  }
  process.exit(1);
}
