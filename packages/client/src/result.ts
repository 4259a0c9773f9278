import type { ProblemCode, ProblemError } from '@voter/contract';

/** `network` and `timeout` mean that no answer arrived, so a write may or may not have happened. */
export type FailureCode = ProblemCode | 'network' | 'timeout' | 'aborted';

export interface Failure<Code extends string = FailureCode> {
  code: Code;
  /** The fields at fault, if the service named any. */
  errors: ProblemError[];
  retryAfterMs?: number;
}

export interface Failed<Code extends string = FailureCode> {
  ok: false;
  failure: Failure<Code>;
}

export type Result<Value, Code extends string = FailureCode> =
  { ok: true; value: Value } | Failed<Code>;

export function succeed<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function fail<Code extends string>(code: Code): Failed<Code> {
  return { ok: false, failure: { code, errors: [] } };
}

const transientCodes: readonly string[] = [
  'network',
  'timeout',
  'busy',
  'rate_limited',
  'internal_error',
] satisfies FailureCode[];

/** Whether the same call may succeed later. */
export function isTransient(code: string): boolean {
  return transientCodes.includes(code);
}

/** Carries a failure through libraries that expect a rejection, such as SWR. */
export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(`Service call failed with code ${failure.code}`);
    this.failure = failure;
  }
}

export function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new FailureError(result.failure);
  return result.value;
}
