import { locales } from '@voter/rules';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idSchema, instantSchema, labelSchema } from './primitives';
import { requestSchema } from './request';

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
  requests: z.array(requestSchema),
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
      consentVersion: labelSchema.optional(),
      locale: z.enum(locales).optional(),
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
