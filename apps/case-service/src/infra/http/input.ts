import type { Endpoint, ProblemError } from '@voter/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { refuse, type Refusal } from '../refusal';
import { MAX_JSON_DEPTH } from './limits';

const MAX_REPORTED_ERRORS = 50;

export interface Input {
  params: unknown;
  query: unknown;
  body: unknown;
}

/** The parser checks a request against `endpoint`. A multipart body is left for the handler to read. */
export function createInputParser(
  endpoint: Endpoint,
): (request: FastifyRequest) => Input | Refusal {
  const paramsSchema = compileSchema(endpoint.params);
  const querySchema = compileSchema(endpoint.query);
  const bodySchema = endpoint.consumes ? undefined : compileSchema(endpoint.body);

  return (request) => {
    const params = paramsSchema?.safeParse(request.params);
    if (params?.error) return refuse('not_found');
    if (request.mediaType === 'multipart/form-data' && !endpoint.consumes) {
      return refuse('unsupported_media_type');
    }
    if (exceedsDepth(request.body, MAX_JSON_DEPTH)) {
      return refuse('invalid', { errors: [{ path: '', code: 'too_deep', count: MAX_JSON_DEPTH }] });
    }

    const query = querySchema?.safeParse(request.query, { reportInput: true });
    const body = bodySchema?.safeParse(request.body ?? {}, { reportInput: true });
    const error = query?.error ?? body?.error;
    if (error) return refuseInvalidInput(error);
    return { params: params?.data, query: query?.data, body: body?.data };
  };
}

function compileSchema(schema: z.ZodType | undefined): z.ZodType | undefined {
  return schema && z.compile(schema);
}

export function refuseInvalidInput({ issues }: z.ZodError): Refusal {
  return refuse('invalid', { errors: issues.flatMap(describeIssue).slice(0, MAX_REPORTED_ERRORS) });
}

/** Uses the rules' error codes where one fits, so that clients word both alike. */
function describeIssue(issue: z.core.$ZodIssue): ProblemError[] {
  const path = issue.path.join('.');
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ path: [...issue.path, key].join('.'), code: 'unknown_key' }));
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return [{ path, code: 'required' }];
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return [{ path, code: 'too_long', count: Number(issue.maximum) }];
  }
  return [{ path, code: issue.code === 'invalid_value' ? 'invalid_choice' : issue.code }];
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}
