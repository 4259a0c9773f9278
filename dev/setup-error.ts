import { StartupError } from '../apps/case-service/src/infra/startup-error';

/** A fault in the developer's environment. `stack` is only the message, which says what to fix. */
export class SetupError extends StartupError {
  override name = 'SetupError';
  override stack = this.message;
}
