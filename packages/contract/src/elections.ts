import { locales, modalities } from '@voter/rules';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  dateSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  labelSchema,
  noteSchema,
} from './primitives';

export const MAX_AUTHORITY_PHONES = 10;

const linkSchema = z.url({ protocol: /^https$/ }).max(500);

/** What an admin enters. The authority and privacy notice are required, so any election can be current. */
const electionDefinitionSchema = z.object({
  name: labelSchema,
  electionDate: dateSchema,
  timeZone: labelSchema,
  minValidityYear: z
    .int()
    .min(2000)
    .max(9999)
    .optional()
    .describe("By default, the election's year."),
  registrationOpensAt: instantSchema,
  registrationClosesAt: instantSchema,
  cancelClosesAt: instantSchema,
  retentionDate: dateSchema.describe('The last day on which submitted records are kept.'),
  modalities: z.array(z.enum(modalities)).min(1).max(modalities.length),
  windows: z.partialRecord(
    z.enum(modalities),
    z.object({ opensAt: instantSchema, closesAt: instantSchema }),
  ),
  authority: z.object({
    name: labelSchema,
    links: z.object({ requirements: linkSchema, cardStatus: linkSchema }),
    phones: z
      .array(
        z.object({
          country: z
            .string()
            .regex(/^[A-Z]{2}$/)
            .nullable()
            .describe('Where to call from; null is anywhere else.'),
          number: z.string().regex(/^\+?[\d ()-]{3,30}$/),
        }),
      )
      .min(1)
      .max(MAX_AUTHORITY_PHONES),
  }),
  privacyNotice: z.object({
    version: labelSchema,
    url: linkSchema,
    summary: z.record(z.enum(locales), noteSchema.trim().min(1)),
  }),
});
export type ElectionDefinition = z.infer<typeof electionDefinitionSchema>;

const electionSchema = electionDefinitionSchema.extend({ id: idSchema, minValidityYear: z.int() });
export type Election = z.infer<typeof electionSchema>;

const currentElectionSchema = electionSchema.extend({ serverTime: instantSchema });
export type CurrentElection = z.infer<typeof currentElectionSchema>;

const managedElectionSchema = electionSchema.extend({ isCurrent: z.boolean() });
export type ManagedElection = z.infer<typeof managedElectionSchema>;

export const electionEndpoints = {
  'GET /elections/current': {
    summary: 'Read the current election',
    response: currentElectionSchema,
  },
  'GET /review/elections': {
    summary: 'List all elections, newest first',
    response: z.array(managedElectionSchema),
  },
  'PUT /admin/elections/:id': {
    summary: 'Create or change an election',
    params: idParamsSchema,
    body: electionDefinitionSchema,
    response: managedElectionSchema,
  },
  'POST /admin/elections/:id/make-current': {
    summary: 'Make an election the current one',
    params: idParamsSchema,
    body: emptySchema,
    response: managedElectionSchema,
  },
} as const satisfies EndpointTable;
