import {
  fieldWarningCodes,
  locales,
  observationReasons,
  photoWarningCodes,
  reasonCodes,
  staffActions,
  statuses,
  targets,
} from '@voter/rules';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { noticeSchema } from './notice';
import {
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  noteSchema,
  versionSchema,
} from './primitives';
import { documentSchema, requestSchema } from './request';
import { fieldValueSchema } from './request-endpoints';

const checkSchema = z.object({
  code: z.enum([
    'duplicate_voter',
    'reused_document',
    'reading_differs',
    ...fieldWarningCodes,
    ...photoWarningCodes,
  ]),
  target: z.enum(targets).describe('The field or document that is the evidence.'),
  reading: z.object({ value: fieldValueSchema, isUnsure: z.boolean() }).optional(),
  otherRequest: z.object({ id: idSchema, folio: z.string(), status: z.enum(statuses) }).optional(),
  sharesAddress: z.boolean().optional(),
});
export type Check = z.infer<typeof checkSchema>;

/** One edit or answer by the applicant. For a document, `before` and `after` are media ids. */
export const revisionSchema = z.object({
  version: versionSchema,
  at: instantSchema,
  changes: z.array(
    z.object({ target: z.enum(targets), before: fieldValueSchema, after: fieldValueSchema }),
  ),
});
export type Revision = z.infer<typeof revisionSchema>;

const caseNoteSchema = z.object({
  id: idSchema,
  authorName: z.string(),
  at: instantSchema,
  text: z.string(),
});

export const caseSchema = requestSchema.extend({
  checks: z.array(checkSchema).describe('The automatic checks that failed.'),
  claim: z
    .object({ staffId: idSchema, staffName: z.string(), expiresAt: instantSchema })
    .nullable()
    .describe('The live claim.'),
  actions: z.array(z.enum([...staffActions, 'release'])).describe('What the caller may do now.'),
  rejectionReasons: z
    .array(z.enum(reasonCodes))
    .describe('The reasons that may reject the case now.'),
  applicant: z
    .object({ email: z.string(), locale: z.enum(locales) })
    .nullable()
    .describe('Where notices go; null after erasure.'),
  revisions: z.array(revisionSchema).describe('Oldest first.'),
  earlierDocuments: z.array(documentSchema),
  notes: z.array(caseNoteSchema),
  notices: z.array(noticeSchema),
  serverTime: instantSchema,
});
export type Case = z.infer<typeof caseSchema>;

const onCase = { params: idParamsSchema, response: caseSchema };
const onVersion = { ...onCase, isIdentifiedByBody: true } as const;
const versionedSchema = z.object({ version: versionSchema });
const rejectionSchema = versionedSchema.extend({
  reasonCode: z.enum(reasonCodes),
  note: noteSchema.nullish(),
});

export const caseEndpoints = {
  'GET /review/requests/:id': { ...onCase, summary: 'Read a case without claiming it' },
  'POST /review/requests/:id/claim': {
    ...onCase,
    summary: 'Claim a case, or renew the claim',
    body: emptySchema,
  },
  'POST /review/requests/:id/release': {
    ...onCase,
    summary: 'Return a case to its queue',
    body: emptySchema,
  },
  'POST /review/requests/:id/observations': {
    ...onVersion,
    summary: 'Raise observations',
    body: versionedSchema.extend({
      observations: z
        .array(
          z.object({
            target: z.enum(targets),
            reasonCode: z.enum(observationReasons),
            message: noteSchema.nullish(),
            dueAt: instantSchema.nullish(),
          }),
        )
        .min(1)
        .max(targets.length),
    }),
  },
  'POST /review/requests/:id/unlock': {
    ...onVersion,
    summary: 'Set the targets that the applicant may change; an empty list locks them all',
    body: versionedSchema.extend({ fields: z.array(z.enum(targets)).max(targets.length) }),
  },
  'POST /review/requests/:id/accept': {
    ...onVersion,
    summary: 'Accept a request',
    body: versionedSchema,
  },
  'POST /review/requests/:id/reject': {
    ...onVersion,
    summary: 'Reject a request',
    body: rejectionSchema,
  },
  'POST /review/requests/:id/revoke': {
    ...onVersion,
    summary: 'Reject an accepted request',
    body: rejectionSchema,
  },
  'POST /review/requests/:id/extend': {
    ...onVersion,
    summary: 'Extend the deadline of the open observations',
    body: versionedSchema.extend({ dueAt: instantSchema }),
  },
  'POST /review/requests/:id/withdraw': {
    ...onVersion,
    summary: 'Withdraw one open observation, or all of them',
    body: versionedSchema.extend({ observationId: idSchema.optional() }),
  },
  'POST /review/requests/:id/notes': {
    ...onCase,
    summary: 'Add an internal note',
    body: z.object({ text: noteSchema }),
  },
  'POST /review/requests/:id/resend': {
    ...onCase,
    summary: 'Send a notice again',
    body: z.object({ noticeId: idSchema }),
  },
} as const satisfies EndpointTable;
