import { checkDatabaseServer } from './database';

/** The test runners' global set-up: one clear failure, instead of one for each test. */
export default function checkDatabaseBeforeTests(): Promise<void> {
  return checkDatabaseServer();
}
