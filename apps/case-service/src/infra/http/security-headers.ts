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
 * nested scope replaces the policy of the outer one. The headers also reach a hijacked reply.
 */
export function createSecurityHeadersHook(
  pageDirectives?: CspDirectives,
): (request: FastifyRequest, reply: FastifyReply, done: () => void) => void {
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
  return (request, reply, done) => {
    reply.raw.setHeader('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, done);
  };
}
