import { z } from 'zod';

/** The HTTP status of each stable error code. */
export const problemStatuses = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  consent_required: 403,
  not_found: 404,
  version_conflict: 409,
  active_request_exists: 409,
  already_submitted: 409,
  wrong_status: 409,
  claimed_by_other: 409,
  voter_already_accepted: 409,
  staff_exists: 409,
  file_too_large: 413,
  body_too_large: 413,
  unsupported_file_type: 415,
  unsupported_media_type: 415,
  invalid: 422,
  registration_closed: 422,
  cancel_closed: 422,
  field_locked: 422,
  unanswered_observations: 422,
  media_not_found: 422,
  unreadable_file: 422,
  password_protected: 422,
  must_observe_first: 422,
  rate_limited: 429,
  internal_error: 500,
  busy: 503,
} as const;

export type ProblemCode = keyof typeof problemStatuses;

// `Object.keys` widens its result to `string[]`.
const problemCodes = Object.keys(problemStatuses) as ProblemCode[];

const problemErrorSchema = z.object({
  path: z.string(),
  code: z.string(),
  count: z.int().optional(),
});
export type ProblemError = z.infer<typeof problemErrorSchema>;

/** An RFC 9457 problem document. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.enum(problemCodes),
  detail: z.string().optional(),
  errors: z.array(problemErrorSchema).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
