import { readFile } from 'node:fs/promises';
import { staffRoles } from '@voter/rules';
import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { readHeadingFont } from '../../apps/case-service/src/features/sign-in/pages/assets';
import { isLoopbackHost } from '../options';
import type { StandInService } from '../stand-in-service';
import { issueToken } from '../stand-ins/token-issuer';
import { renderConsolePage } from './page';
import { findSampleFile } from './sample-sets';

const HTML_TYPE = 'text/html; charset=utf-8';

const tokenBodySchema = z.object({
  sub: z.string().min(1).max(200),
  email: z.string().includes('@').max(254),
  role: z
    .enum(staffRoles)
    .nullish()
    .transform((role) => role ?? undefined),
});
const clockBodySchema = z.object({ now: z.iso.datetime({ offset: true }).nullable() });

export interface DevConsole {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the console on loopback only, since it issues tokens to any caller. */
export async function startConsole(service: StandInService, port = 0): Promise<DevConsole> {
  const server = fastify({ forceCloseConnections: true });

  // Refuses a web page whose own host name resolves to loopback (DNS rebinding).
  server.addHook('onRequest', (request, reply, done) => {
    if (isLoopbackHost(request.hostname)) done();
    else void reply.code(403).send({ message: 'The Host header must name a loopback address.' });
  });
  server.setErrorHandler((error, _request, reply) =>
    error instanceof z.ZodError
      ? reply.code(422).send({ message: z.prettifyError(error) })
      : reply.send(error),
  );
  addStandInRoutes(server, service);
  addPageRoutes(server, service);

  return { url: await server.listen({ host: '127.0.0.1', port }), stop: () => server.close() };
}

function addStandInRoutes(server: FastifyInstance, service: StandInService): void {
  const { collaborators, mail, push, clock } = service;

  server.post('/token', async ({ body }) => ({
    accessToken: await issueToken(collaborators, tokenBodySchema.parse(body)),
  }));

  server.get('/mail', () => mail.messages.map(({ html, ...message }) => message));

  server.get('/push', ({ headers: { origin = '' } }, reply) => {
    // The app's notification tray polls this route from its own origin.
    if (collaborators.settings.allowedOrigins.includes(origin)) {
      reply.header('access-control-allow-origin', origin);
    }
    return push.messages;
  });

  server.get('/clock', () => ({ now: clock.now() }));

  server.put('/clock', async ({ body }) => {
    const { now } = clockBodySchema.parse(body);
    await service.moveClock(now === null ? null : new Date(now));
    return { now: clock.now() };
  });
}

function addPageRoutes(server: FastifyInstance, service: StandInService): void {
  server.get('/', (_request, reply) =>
    reply.type(HTML_TYPE).send(renderConsolePage(service).markup),
  );

  server.get<{ Params: { index: string } }>('/mail/:index', ({ params }, reply) => {
    const message = service.mail.messages[Number(params.index)];
    if (!message) return reply.code(404).send({ message: 'No caught mail has this index.' });
    return reply
      .type(HTML_TYPE)
      .header('content-security-policy', "script-src 'none'")
      .send(message.html);
  });

  server.get<{ Params: { name: string } }>('/samples/:name', async ({ params }, reply) => {
    const file = findSampleFile(params.name);
    if (!file) return reply.code(404).send({ message: 'No sample file has this name.' });
    return reply.type(file.mimeType).send(await file.render());
  });

  server.get('/assets/page.css', async (_request, reply) =>
    reply.type('text/css').send(await readFile(new URL('page.css', import.meta.url))),
  );
  server.get('/assets/page-script.js', async (_request, reply) =>
    reply.type('text/javascript').send(await readFile(new URL('page-script.js', import.meta.url))),
  );
  server.get('/assets/heading.woff2', async (_request, reply) =>
    reply.type('font/woff2').send(await readHeadingFont()),
  );
}
