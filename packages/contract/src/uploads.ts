import {
  cardSides,
  documentKinds,
  fileFormats,
  mimeTypes,
  photoAdviceCodes,
  photoWarningCodes,
  readableFields,
  sexes,
} from '@voter/rules';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { countSchema, dateSchema, idParamsSchema, idSchema } from './primitives';

/** Opaque to clients. The service answers `media_not_found` for any value that it did not issue. */
export const mediaIdSchema = z.string().min(1).max(200);

export const uploadSchema = z.object({
  mediaId: mediaIdSchema,
  bytes: countSchema,
  format: z.enum(fileFormats),
  url: z.string().describe('Signed and short-lived; needs no token.'),
  warnings: z.array(z.enum(photoWarningCodes)),
});
export type Upload = z.infer<typeof uploadSchema>;

export const cardReadingSchema = z.object({
  fields: z
    .object({
      fullName: z.string(),
      voterKey: z.string(),
      cic: z.string(),
      ocr: z.string(),
      birthDate: dateSchema,
      sex: z.enum(sexes),
      validityYear: z.int(),
      populationCode: z.string(),
    })
    .partial(),
  unsure: z.array(z.enum(readableFields)),
  advice: z.array(z.object({ side: z.enum(cardSides), code: z.enum(photoAdviceCodes) })),
});

export const uploadEndpoints = {
  'POST /uploads': {
    summary: 'Upload a JPEG, PNG or PDF for a request',
    consumes: 'multipart/form-data',
    body: z.object({ requestId: idSchema, kind: z.enum(documentKinds), file: z.file() }),
    status: 201,
    response: uploadSchema,
  },
  'GET /media/:id': {
    summary: 'Download a file through its signed URL',
    params: idParamsSchema,
    query: z.object({ expires: z.string().max(20), signature: z.string().max(100) }).partial(),
    produces: Object.values(mimeTypes),
  },
  'POST /card-readings': {
    summary: 'Read the fields of a voter card from two uploaded photos',
    body: z.object({ frontImageId: mediaIdSchema, backImageId: mediaIdSchema }),
    response: cardReadingSchema,
  },
} as const satisfies EndpointTable;
