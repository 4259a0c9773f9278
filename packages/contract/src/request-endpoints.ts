import { cancelReasons, documentKinds, mimeTypes, modalities, targets } from '@voter/rules';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { latitudeSchema, longitudeSchema } from './locations';
import { idParamsSchema, idSchema, noteSchema, typedTextSchema, versionSchema } from './primitives';
import { requestSchema } from './request';
import { mediaIdSchema } from './uploads';

// These schemas check only the shape. The rules tidy and validate the values.
const submissionSchema = z.object({
  id: idSchema,
  electionId: z.string().max(100),
  modality: z.enum(modalities),
  card: z.object({
    fullName: typedTextSchema,
    voterKey: typedTextSchema,
    cic: typedTextSchema,
    ocr: typedTextSchema,
    birthDate: typedTextSchema,
    sex: typedTextSchema,
    validityYear: z.union([z.number(), typedTextSchema]),
  }),
  person: z.object({
    populationCode: typedTextSchema,
    email: typedTextSchema,
    phone: typedTextSchema,
    residenceCountry: typedTextSchema,
  }),
  address: z.object({
    street: typedTextSchema,
    number: typedTextSchema,
    unit: typedTextSchema.nullish(),
    neighborhood: typedTextSchema.nullish(),
    city: typedTextSchema,
    region: typedTextSchema.nullish(),
    postalCode: typedTextSchema.nullish(),
    country: typedTextSchema,
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
  }),
  documents: z
    .array(z.object({ kind: z.enum(documentKinds), mediaId: mediaIdSchema }))
    .max(documentKinds.length),
});
export type Submission = z.infer<typeof submissionSchema>;

const submissionResultSchema = requestSchema.pick({
  id: true,
  folio: true,
  status: true,
  version: true,
});
export type SubmissionResult = z.infer<typeof submissionResultSchema>;

export const fieldValueSchema = z.union([typedTextSchema, z.number(), z.null()]);
const changesSchema = z.partialRecord(z.enum(targets), fieldValueSchema);

export const requestEndpoints = {
  'POST /requests': {
    summary: 'Submit a request',
    body: submissionSchema,
    status: 201,
    response: submissionResultSchema,
  },
  'GET /requests': {
    summary: "List the caller's requests, newest first",
    response: z.array(requestSchema),
  },
  'GET /requests/:id': {
    summary: 'Read a request',
    params: idParamsSchema,
    response: requestSchema,
  },
  'DELETE /requests/:id': {
    summary: "Delete a draft's uploads and card readings",
    params: idParamsSchema,
    status: 204,
  },
  'PATCH /requests/:id': {
    summary: 'Change unlocked fields',
    isIdentifiedByBody: true,
    params: idParamsSchema,
    body: z.object({ version: versionSchema, changes: changesSchema }),
    response: requestSchema,
  },
  'POST /requests/:id/responses': {
    summary: 'Answer every open observation',
    isIdentifiedByBody: true,
    params: idParamsSchema,
    body: z.object({
      version: versionSchema,
      changes: changesSchema.default({}),
      replies: z
        .array(z.object({ observationId: idSchema, reply: noteSchema.nullish() }))
        .max(targets.length)
        .default([]),
    }),
    response: requestSchema,
  },
  'POST /requests/:id/cancel': {
    summary: 'Cancel a request',
    isIdentifiedByBody: true,
    params: idParamsSchema,
    body: z.object({ reason: z.enum(cancelReasons), details: noteSchema.nullish() }),
    response: requestSchema,
  },
  'GET /requests/:id/receipt.pdf': {
    summary: 'Download the receipt',
    params: idParamsSchema,
    produces: [mimeTypes.pdf],
  },
} as const satisfies EndpointTable;
