import { isRefusal, type Refusal } from '../apps/case-service/src/infra/refusal';

/** Unwraps the outcome of a use case that tooling calls with input known to be valid. */
export function throwIfRefused<Value>(outcome: Value | Refusal): Value {
  if (isRefusal(outcome)) throw new Error(`Unexpected refusal: ${JSON.stringify(outcome)}`);
  return outcome;
}
