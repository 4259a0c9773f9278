import { z } from 'zod';
import type { EndpointTable } from './endpoint';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const localitySchema = z.object({ country: z.string().nullable(), city: z.string().nullable() });
export type Locality = z.infer<typeof localitySchema>;

export const locationEndpoints = {
  // A POST keeps the coordinates out of URLs and logs.
  'POST /locations/reverse-geocode': {
    summary: 'Find the country and city at a coordinate',
    body: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
    response: localitySchema,
  },
} as const satisfies EndpointTable;
