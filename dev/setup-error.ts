/** A fault in the developer's environment. Its message says what to change, so it has no stack. */
export class SetupError extends Error {
  override name = 'SetupError';
  override stack = this.message;
}
