export type SignInField = 'email' | 'code' | 'password';

/** The HTTP status of each refusal, and the field at fault when there is one. */
export const signInRefusals = {
  invalid_email: { status: 422, field: 'email' },
  mail_refused: { status: 422, field: 'email' },
  mail_unavailable: { status: 503, field: null },
  code_incomplete: { status: 422, field: 'code' },
  code_expired: { status: 422, field: 'code' },
  wrong_code: { status: 422, field: 'code' },
  password_required: { status: 422, field: 'password' },
  password_too_short: { status: 422, field: 'password' },
  password_too_long: { status: 422, field: 'password' },
  wrong_password: { status: 422, field: 'password' },
  tries_exhausted: { status: 403, field: null },
  rate_limited: { status: 429, field: null },
} as const satisfies Record<string, { status: number; field: SignInField | null }>;

export type SignInRefusal = keyof typeof signInRefusals;
