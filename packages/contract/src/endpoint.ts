import type { z } from 'zod';

export interface Endpoint {
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** An identical call is a repeat even without an Idempotency-Key, as when it names a version. */
  isIdentifiedByBody?: true;
  /** The media type of a body that is not JSON. */
  consumes?: 'multipart/form-data';
  /** The status of a successful call; 200 by default. */
  status?: 201 | 204;
  response?: z.ZodType;
  /** The media types of a response that is a file. */
  produces?: readonly string[];
}

/** Keyed by method and path, so a client needs only the types and ships no schema. */
export type EndpointTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  Endpoint
>;
