import { modalities, statuses } from '@voter/rules';
import { z } from 'zod';
import { caseSchema } from './case';
import type { EndpointTable } from './endpoint';
import {
  countSchema,
  createPageSchema,
  cursorSchema,
  idSchema,
  instantSchema,
  typedTextSchema,
} from './primitives';
import { claimableQueueNames, queueNames } from './queue-names';
import { documentSchema, requestSchema } from './request';

const caseSummarySchema = requestSchema
  .pick({ id: true, folio: true, modality: true, status: true, submittedAt: true, updatedAt: true })
  .extend({
    fullName: z.string(),
    country: z.string(),
    dueAt: instantSchema.nullable(),
    holderName: z.string().nullable(),
  });
export type CaseSummary = z.infer<typeof caseSummarySchema>;

const casePageSchema = createPageSchema(caseSummarySchema);
export type CasePage = z.infer<typeof casePageSchema>;

const queueChoiceSchema = z.object({ queue: z.enum(claimableQueueNames).optional() });

export const queueEndpoints = {
  'GET /review/queues': {
    summary: 'Count the cases in each queue',
    response: z.record(z.enum(queueNames), countSchema),
  },
  'GET /review/queues/:queue': {
    summary: 'List a queue in order of receipt',
    params: z.object({ queue: z.enum(queueNames) }),
    query: z.object({ cursor: cursorSchema.optional() }),
    response: casePageSchema,
  },
  'POST /review/next-case': {
    summary: "Claim the caller's reserved case, or else the oldest, answered ones first",
    body: queueChoiceSchema,
    response: z.object({ case: caseSchema.nullable() }),
  },
  'POST /review/reservation': {
    summary: "Reserve the caller's next case, and give its documents for loading in advance",
    body: queueChoiceSchema,
    response: z.object({ documents: z.array(documentSchema) }),
  },
  // A POST keeps names and codes out of URLs and logs.
  'POST /review/search': {
    summary: 'Find cases by folio, voter key, CURP, e-mail or whole name, newest first',
    body: z.object({
      text: typedTextSchema.optional(),
      electionId: idSchema.optional(),
      status: z.enum(statuses).optional(),
      modality: z.enum(modalities).optional(),
      country: z
        .string()
        .regex(/^[A-Z]{2}$/)
        .optional(),
      cursor: cursorSchema.optional(),
    }),
    response: casePageSchema,
  },
} as const satisfies EndpointTable;
