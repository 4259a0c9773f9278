import { STATUS_CODES } from 'node:http';
import { problemStatuses, type Problem } from '@voter/contract';
import type { FastifyReply } from 'fastify';
import { DatabaseUnavailableError } from '../database/connection';
import { refuse, type Refusal } from '../refusal';

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

const DEFAULT_RETRY_AFTER_SECONDS = 1;

export function toProblem({ code, errors }: Refusal): Problem {
  const status = problemStatuses[code];
  return { type: 'about:blank', title: STATUS_CODES[status] ?? code, status, code, errors };
}

export function sendProblem(reply: FastifyReply, refusal: Refusal): FastifyReply {
  const problem = toProblem(refusal);
  if (refusal.code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  if (refusal.code === 'busy' || refusal.code === 'rate_limited') {
    reply.header('retry-after', refusal.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
  }
  return reply.code(problem.status).type(PROBLEM_MEDIA_TYPE).send(problem);
}

/** Answers an error that Fastify, a plugin or a handler threw. */
export function sendError(reply: FastifyReply, error: unknown): FastifyReply {
  const refusal = classifyError(error);
  // A client's error is not logged, because its message can quote the body or URL.
  if (problemStatuses[refusal.code] >= 500) reply.log.error({ err: error }, 'Request failed');
  // Fastify would close the connection, and a client that is still sending would miss the answer.
  reply.removeHeader('connection');
  return sendProblem(reply, refusal);
}

function classifyError(error: unknown): Refusal {
  if (error instanceof DatabaseUnavailableError) return refuse('busy');

  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 404 || status === 414) return refuse('not_found');
  if (status === 413) return refuse('body_too_large');
  if (status === 415) return refuse('unsupported_media_type');
  if (status === 503) return refuse('busy');
  return refuse(status >= 400 && status < 500 ? 'malformed_request' : 'internal_error');
}
