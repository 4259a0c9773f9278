import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

export type CspDirectives = Record<string, string[]>;

const DENY_ALL: CspDirectives = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
  objectSrc: ["'none'"],
};

/**
 * Builds an `onRequest` hook whose content security policy allows only `pageDirectives`. A hook in a
 * nested scope replaces the policy of the outer one.
 */
export function createSecurityHeadersHook(
  pageDirectives?: CspDirectives,
): (request: FastifyRequest, reply: FastifyReply, done: () => void) => void {
  const headers = { 'cache-control': 'no-store', ...buildHelmetHeaders(pageDirectives) };
  return (_request, reply, done) => {
    reply.headers(headers);
    done();
  };
}

/** helmet runs once, because one `setHeader` on a response makes Node process all its headers twice. */
function buildHelmetHeaders(pageDirectives?: CspDirectives): OutgoingHttpHeaders {
  const isForPages = pageDirectives !== undefined;
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { ...DENY_ALL, ...pageDirectives } },
    xFrameOptions: { action: 'deny' },
    originAgentCluster: isForPages,
    xDnsPrefetchControl: isForPages,
    // Only Internet Explorer, Flash and XSS filters that browsers have removed read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(response.req, response, (error) => {
    if (error) throw new Error('helmet rejected pageDirectives', { cause: error });
  });
  return response.getHeaders();
}
