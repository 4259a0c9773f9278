import {
  cancelReasons,
  documentKinds,
  modalities,
  observationReasons,
  observationStates,
  reasonCodes,
  statuses,
  targets,
} from '@voter/rules';
import { z } from 'zod';
import { countSchema, dateSchema, idSchema, instantSchema, versionSchema } from './primitives';
import { mediaIdSchema } from './uploads';

export const documentSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  kind: z.enum(documentKinds),
  mediaId: mediaIdSchema,
  mime: z.string(),
  bytes: countSchema,
  uploadedAt: instantSchema,
  state: z.enum(['uploaded', 'rejected']).describe('Rejected while an open observation names it.'),
  url: z.string(),
});
export type RequestDocument = z.infer<typeof documentSchema>;

const observationSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  target: z.enum(targets),
  reasonCode: z.enum(observationReasons),
  note: z.string().nullable().describe("The reviewer's own words, if any."),
  message: z.string().describe("The note, or else the reason's text in the applicant's language."),
  raisedAt: instantSchema,
  dueAt: instantSchema,
  state: z.enum(observationStates),
  reply: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
});
export type Observation = z.infer<typeof observationSchema>;

const statusEventSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  from: z.enum(statuses),
  to: z.enum(statuses),
  at: instantSchema,
  note: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const requestSchema = z.object({
  id: idSchema,
  folio: z.string(),
  accountId: idSchema,
  electionId: idSchema,
  modality: z.enum(modalities),
  status: z.enum(statuses),
  version: versionSchema,
  createdAt: instantSchema,
  submittedAt: instantSchema,
  updatedAt: instantSchema,
  cancelClosesAt: instantSchema.describe("From the request's own election."),
  retentionDate: dateSchema.describe("From the request's own election."),
  editableFields: z.array(z.enum(targets)),
  cancelReason: z.enum(cancelReasons).nullable(),
  cancelDetails: z.string().nullable(),
  rejection: z.object({ reasonCode: z.enum(reasonCodes), note: z.string().nullable() }).nullable(),
  card: z.object({
    fullName: z.string(),
    voterKey: z.string(),
    cic: z.string(),
    ocr: z.string(),
    birthDate: dateSchema,
    sex: z.string().describe('H (hombre), M (mujer) or X.'),
    validityYear: z.int(),
    frontImageId: mediaIdSchema,
    backImageId: mediaIdSchema,
  }),
  person: z.object({
    populationCode: z.string(),
    email: z.string(),
    phone: z.string(),
    residenceCountry: z.string(),
  }),
  address: z.object({
    street: z.string(),
    number: z.string(),
    unit: z.string().nullable(),
    neighborhood: z.string().nullable(),
    city: z.string(),
    region: z.string().nullable(),
    postalCode: z.string().nullable(),
    country: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  }),
  documents: z.array(documentSchema),
  observations: z.array(observationSchema).describe('Oldest first.'),
  statusEvents: z.array(statusEventSchema).describe('Oldest first.'),
});

/** Named so that it does not shadow the global `Request` of the Fetch API. */
export type VoterRequest = z.infer<typeof requestSchema>;
