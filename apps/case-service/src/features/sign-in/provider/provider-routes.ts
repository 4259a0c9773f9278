import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Provider } from 'oidc-provider';
import { ISSUER_PATH } from '../../../infra/credentials/access-token';

const FORM_MEDIA_TYPE = 'application/x-www-form-urlencoded';

const readPaths = [
  '/.well-known/openid-configuration',
  '/.well-known/oauth-authorization-server',
  '/jwks',
  '/authorize',
  '/authorize/:attemptId',
];

/** Hands the protocol's endpoints to `provider`. */
export function registerProviderRoutes(scope: FastifyInstance, provider: Provider): void {
  const handleRequest = provider.callback();

  async function forwardRequest(
    { raw, body, url }: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    // The provider derives its mount path from the difference between these two.
    Object.assign(raw, { originalUrl: url, url: url.slice(ISSUER_PATH.length) });
    if (body !== undefined) {
      // It takes only forms, so a JSON body is presented as a form that is already parsed.
      raw.headers['content-type'] = FORM_MEDIA_TYPE;
      Object.assign(raw, { body });
    }
    reply.hijack();
    await handleRequest(raw, reply.raw);
  }

  // Leaves a form unread, for the provider to parse.
  scope.addContentTypeParser(FORM_MEDIA_TYPE, (_request, _payload, done) => done(null));
  for (const path of readPaths) scope.get(path, forwardRequest);
  scope.post('/token', forwardRequest);
  scope.post('/revoke', forwardRequest);
}
