import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { problemSchema, type Endpoint } from '@voter/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Access } from './access';
import { PROBLEM_MEDIA_TYPE } from './problem';

/** Serves `/openapi.json`, which lists the routes that the router adds afterwards. */
export async function registerOpenApi(http: FastifyInstance, publicUrl: string): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Voter registration case service', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url }) => ({ url, schema: { hide: true } }),
  });
  http.get('/openapi.json', () => http.swagger());
}

export function describeOperation(endpoint: Endpoint, access: Access): SwaggerTransform {
  const schema = {
    summary: endpoint.summary,
    description: `Access: ${access}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    consumes: endpoint.consumes && [endpoint.consumes],
    params: endpoint.params,
    querystring: endpoint.query,
    body: endpoint.body,
    response: {
      [endpoint.status ?? 200]: describeSuccess(endpoint),
      default: describeContent('A problem document', [PROBLEM_MEDIA_TYPE], problemSchema),
    },
  };
  return (route) => jsonSchemaTransform({ ...route, schema });
}

function describeSuccess({ produces, response }: Endpoint): object {
  if (produces) return describeContent('The file', produces, z.file());
  if (response) return describeContent('Success', ['application/json'], response);
  return z.null().describe('No content');
}

function describeContent(
  description: string,
  mediaTypes: readonly string[],
  schema: z.ZodType,
): object {
  return { description, content: Object.fromEntries(mediaTypes.map((type) => [type, { schema }])) };
}
