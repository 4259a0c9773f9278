import { StartupError } from '../apps/case-service/src/infra/startup-error';

/** A fault in the developer's environment. It has no stack trace, which would bury the advice. */
export class SetupError extends StartupError {
  override name = 'SetupError';
  override stack = this.message;
}
