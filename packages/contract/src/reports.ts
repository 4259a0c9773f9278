import { modalities, reasonCodes, statuses } from '@voter/rules';
import { z } from 'zod';
import { auditActions } from './audit-actions';
import type { EndpointTable } from './endpoint';
import {
  countSchema,
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './primitives';

/** Counts by duration: each bucket runs from its `minDays` to the next bucket's. */
const histogramSchema = z.array(z.object({ minDays: countSchema, count: countSchema }));

const dashboardSchema = z.object({
  computedAt: instantSchema,
  total: countSchema,
  byDay: z.array(z.object({ date: dateSchema, count: countSchema })),
  byStatus: z.array(z.object({ status: z.enum(statuses), count: countSchema })),
  byModality: z.array(z.object({ modality: z.enum(modalities), count: countSchema })),
  byCountry: z.array(z.object({ country: z.string(), count: countSchema })),
  byReason: z.array(z.object({ reasonCode: z.enum(reasonCodes), count: countSchema })),
  backlog: z.object({
    count: countSchema,
    oldestSubmittedAt: instantSchema.nullable(),
    byAge: histogramSchema,
  }),
  timeToDecision: z.object({ meanHours: z.number().nullable(), byDuration: histogramSchema }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const listExportSchema = z.object({
  number: z.int(),
  modality: z.enum(modalities),
  since: z.int().nullable(),
  createdAt: instantSchema,
  staffName: z.string(),
  rowCount: countSchema.nullable().describe('Null until the download completes.'),
});
export type ListExport = z.infer<typeof listExportSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  at: instantSchema,
  action: z.enum(auditActions),
  actorType: z.enum(['applicant', 'staff', 'system']),
  actorId: idSchema.nullable(),
  actorName: z.string().nullable().describe('Given for staff only.'),
  requestId: idSchema.nullable(),
  folio: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const reportEndpoints = {
  'GET /review/elections/:id/dashboard': {
    summary: "Read an election's figures",
    params: idParamsSchema,
    response: dashboardSchema,
  },
  'GET /review/elections/:id/accepted.csv': {
    summary:
      'Export the accepted requests of one modality; the Export-Number header numbers the file',
    params: idParamsSchema,
    query: z.object({
      modality: z.enum(modalities),
      since: z.coerce.number<number>().pipe(z.int32().positive()).optional(),
    }),
    produces: ['text/csv'],
  },
  'GET /review/elections/:id/exports': {
    summary: 'List earlier exports, newest first',
    params: idParamsSchema,
    response: z.array(listExportSchema),
  },
  'GET /review/audit': {
    summary: 'Read the audit trail of a case or a person, newest first',
    query: z.object({
      requestId: idSchema.optional(),
      actorId: idSchema.optional(),
      cursor: z
        .string()
        .regex(/^\d{1,18}$/)
        .optional(),
    }),
    response: createPageSchema(auditEntrySchema),
  },
} as const satisfies EndpointTable;
