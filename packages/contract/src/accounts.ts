import { documentKinds, locales } from '@voter/rules';
import { z } from 'zod';
import { revisionSchema } from './case';
import type { EndpointTable } from './endpoint';
import { noticeSchema } from './notice';
import { idSchema, instantSchema, labelSchema } from './primitives';
import { auditEntrySchema } from './reports';
import { requestSchema } from './request';
import { cardReadingSchema, mediaIdSchema, uploadSchema } from './uploads';

const accountSchema = z.object({
  id: idSchema,
  authUserId: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  locale: z.enum(locales),
  consentAt: instantSchema.nullable(),
  consentVersion: z.string().nullable(),
  pushToken: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

const accountExportSchema = z.object({
  exportedAt: instantSchema,
  account: accountSchema,
  signIn: z.object({
    hasPassword: z.boolean(),
    sessions: z.array(z.object({ expiresAt: instantSchema })),
  }),
  requests: z.array(
    requestSchema.extend({ revisions: z.array(revisionSchema), notices: z.array(noticeSchema) }),
  ),
  uploads: z
    .array(
      uploadSchema.extend({
        requestId: idSchema,
        kind: z.enum(documentKinds),
        uploadedAt: instantSchema,
      }),
    )
    .describe('Every file, including replaced ones and those of drafts.'),
  cardReadings: z.array(
    cardReadingSchema.extend({
      frontImageId: mediaIdSchema,
      backImageId: mediaIdSchema,
      readAt: instantSchema,
    }),
  ),
  activity: z
    .array(auditEntrySchema.pick({ at: true, action: true, actorType: true, requestId: true }))
    .describe('The audit trail of the account and its requests, oldest first.'),
});
export type AccountExport = z.infer<typeof accountExportSchema>;

export const accountEndpoints = {
  'GET /account': {
    summary: "Read the caller's account",
    response: accountSchema,
  },
  'PATCH /account': {
    summary: 'Record consent, or change the language or push token',
    body: z.object({
      consentVersion: labelSchema.nullish(),
      locale: z.enum(locales).nullish(),
      pushToken: z.string().max(200).nullish().describe('Null stops pushes.'),
    }),
    response: accountSchema,
  },
  'GET /account/export': {
    summary: 'Export everything held about the caller',
    response: accountExportSchema,
  },
  'DELETE /account': {
    summary: "Erase the caller's account",
    status: 204,
  },
} as const satisfies EndpointTable;
