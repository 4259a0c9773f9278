import type { ProblemCode, ProblemError } from '@voter/contract';

/** A foreseen failure. Use cases return it; the HTTP layer turns it into a problem document. */
export class Refusal {
  constructor(
    readonly code: ProblemCode,
    readonly errors: ProblemError[] | undefined,
    readonly retryAfterSeconds: number | undefined,
  ) {}
}

export function refuse(
  code: ProblemCode,
  { errors, retryAfterSeconds }: { errors?: ProblemError[]; retryAfterSeconds?: number } = {},
): Refusal {
  return new Refusal(code, errors, retryAfterSeconds);
}

export function isRefusal(value: unknown): value is Refusal {
  return value instanceof Refusal;
}
