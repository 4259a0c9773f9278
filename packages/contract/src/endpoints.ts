import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { caseEndpoints } from './case';
import { electionEndpoints } from './elections';
import { locationEndpoints } from './locations';
import { queueEndpoints } from './queues';
import { reportEndpoints } from './reports';
import { requestEndpoints } from './request-endpoints';
import { staffEndpoints } from './staff';
import { uploadEndpoints } from './uploads';

/** The source of the service's validation, its OpenAPI document and the client's types. */
export const endpoints = {
  ...electionEndpoints,
  ...accountEndpoints,
  ...uploadEndpoints,
  ...locationEndpoints,
  ...requestEndpoints,
  ...caseEndpoints,
  ...queueEndpoints,
  ...reportEndpoints,
  ...staffEndpoints,
};

export type EndpointName = keyof typeof endpoints;

type Part = 'params' | 'query' | 'body' | 'response';

/** What a caller sends as the part `Key`; undefined when the endpoint has no such part. */
export type InputOf<Name extends EndpointName, Key extends Part> =
  (typeof endpoints)[Name] extends Record<Key, infer Schema extends z.ZodType>
    ? z.input<Schema>
    : undefined;

/** The part `Key` after parsing; undefined when the endpoint has no such part. */
export type OutputOf<Name extends EndpointName, Key extends Part> =
  (typeof endpoints)[Name] extends Record<Key, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined;

export type BodyOf<Name extends EndpointName> = OutputOf<Name, 'body'>;
export type ResponseOf<Name extends EndpointName> = OutputOf<Name, 'response'>;
