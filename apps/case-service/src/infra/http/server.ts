import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { refuse } from '../refusal';
import type { ServiceSettings } from '../settings';
import { drainConnectionsOnClose } from './drain-connections';
import { DRAIN_TIMEOUT_MS, MAX_JSON_BYTES, REQUEST_TIMEOUT_MS } from './limits';
import { registerOpenApi } from './openapi';
import { PROBLEM_MEDIA_TYPE, sendError, sendProblem, toProblem } from './problem';
import { createSecurityHeadersHook } from './security-headers';
import { registerStaticSites } from './static-sites';

/** Builds the HTTP server with all that its routes share. Every failure is a problem document. */
export async function createHttpServer(
  settings: ServiceSettings,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const setSecurityHeaders = createSecurityHeadersHook();
  const http = fastify({
    loggerInstance: logger,
    // Fastify's own lines hold the URL, whose query can hold a signature or a sign-in code.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // A HEAD request would run a GET handler, and so number an export that nobody receives.
    exposeHeadRoutes: false,
    frameworkErrors(error, request, reply) {
      setSecurityHeaders(request, reply, () => void sendError(reply, error));
    },
    clientErrorHandler: (_error, socket) => refuseMalformedHttp(socket),
  });

  http.setErrorHandler((error, _request, reply) => sendError(reply, error));
  http.setNotFoundHandler((_request, reply) => sendProblem(reply, refuse('not_found')));
  http.addHook('onRequest', setSecurityHeaders);
  drainConnectionsOnClose(http, DRAIN_TIMEOUT_MS);
  registerRequestLog(http);
  registerJsonParser(http);
  // A multipart body is left unread, for its route's handler to stream.
  http.addContentTypeParser('multipart/form-data', (_request, _payload, done) => done(null));

  if (settings.allowedOrigins.length > 0) {
    await http.register(cors, {
      origin: settings.allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Content-Disposition', 'Export-Number', 'Retry-After', 'X-Request-Id'],
      maxAge: 3600,
    });
  }
  await http.register(rateLimit, { global: false });
  await registerOpenApi(http, settings.publicUrl);
  await registerStaticSites(http, settings);
  return http;
}

function registerRequestLog(http: FastifyInstance): void {
  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  http.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'Request completed',
    );
    done();
  });
}

/** Takes JSON only, and an empty body, which many clients label as JSON on every call. */
function registerJsonParser(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') done(null, undefined);
      else void parseJson(request, text, done);
    },
  );
}

/** Answers a request that Node could not parse, for which no reply object exists. */
function refuseMalformedHttp(socket: Socket): void {
  const problem = toProblem(refuse('malformed_request'));
  const body = JSON.stringify(problem);
  const head = [
    `HTTP/1.1 ${problem.status} ${problem.title}`,
    `Content-Type: ${PROBLEM_MEDIA_TYPE}`,
    `Content-Length: ${body.length}`,
    "Content-Security-Policy: default-src 'none';frame-ancestors 'none'",
    'X-Content-Type-Options: nosniff',
    'Cache-Control: no-store',
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
