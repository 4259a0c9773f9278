import { createHash } from 'node:crypto';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { Collaborators } from '../../collaborators';
import { ISSUER_PATH } from '../../infra/credentials/access-token';
import { rateLimits } from '../../infra/http/limits';
import { sendProblem } from '../../infra/http/problem';
import { createSecurityHeadersHook } from '../../infra/http/security-headers';
import { refuse } from '../../infra/refusal';
import type { ServiceSettings } from '../../infra/settings';
import { registerPageRoutes } from './page-routes';
import { HEADING_FONT_PATH, pageScript, readHeadingFont, styleSheet } from './pages/assets';
import { listRedirectSources } from './provider/clients';
import { createProvider } from './provider/provider';
import { registerProviderRoutes } from './provider/provider-routes';

const MAX_FORM_BYTES = 8192;

/** Serves everything under the issuer's path. All of it is public. */
export async function registerSignInRoutes(
  http: FastifyInstance,
  collaborators: Collaborators,
): Promise<void> {
  const provider = createProvider(collaborators);
  const headingFont = await readHeadingFont();

  async function registerIssuer(issuer: FastifyInstance): Promise<void> {
    addIssuerHooks(issuer, collaborators.settings);
    issuer.get(HEADING_FONT_PATH, (_request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(headingFont),
    );
    await issuer.register(formBody, { bodyLimit: MAX_FORM_BYTES });
    registerPageRoutes(issuer, collaborators, provider);
    registerProviderRoutes(issuer, provider);
  }

  await http.register(registerIssuer, { prefix: ISSUER_PATH });
}

function addIssuerHooks(issuer: FastifyInstance, settings: ServiceSettings): void {
  issuer.addHook(
    'onRequest',
    createSecurityHeadersHook({
      styleSrc: [hashSource(styleSheet)],
      scriptSrc: [hashSource(pageScript)],
      fontSrc: ["'self'"],
      imgSrc: ['data:'],
      formAction: ["'self'", ...listRedirectSources(settings)],
    }),
  );

  // The provider's URLs and its cookies' Secure flag follow PUBLIC_URL, whatever a caller sends.
  const { host, protocol } = new URL(settings.publicUrl);
  issuer.addHook('onRequest', ({ raw }, _reply, done) => {
    raw.headers['x-forwarded-host'] = host;
    raw.headers['x-forwarded-proto'] = protocol.replace(':', '');
    done();
  });

  const countStart = issuer.createRateLimit(rateLimits.signInStart);
  const countOtherCall = issuer.createRateLimit(rateLimits.read);
  issuer.addHook('onRequest', async (request, reply) => {
    const isStart = request.routeOptions.url === `${ISSUER_PATH}/authorize`;
    const usage = await (isStart ? countStart(request) : countOtherCall(request));
    return usage.isAllowed || !usage.isExceeded
      ? undefined
      : sendProblem(reply, refuse('rate_limited', { retryAfterSeconds: usage.ttlInSeconds }));
  });
}

function hashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}
