import { IncomingMessage } from 'node:http';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Provider } from 'oidc-provider';
import { z } from 'zod';
import { ISSUER_PATH } from '../../../infra/credentials/access-token';
import { WEB_CLIENT_ID } from './clients';

const readPaths = [
  '/.well-known/openid-configuration',
  '/.well-known/oauth-authorization-server',
  '/jwks',
  '/authorize',
  '/authorize/:attemptId',
];

/** Any other body counts as an empty form, which the provider refuses with an OAuth error. */
const fieldsSchema = z.record(z.string(), z.string()).catch({});
type Fields = z.infer<typeof fieldsSchema>;

/** Hands the protocol's endpoints to `provider`. */
export function registerProviderRoutes(scope: FastifyInstance, provider: Provider): void {
  const handleRequest = provider.callback();

  function forwardRequest(message: IncomingMessage, reply: FastifyReply): Promise<void> {
    const { url } = reply.request;
    // The provider derives its mount path from the difference between these two.
    Object.assign(message, { originalUrl: url, url: url.slice(ISSUER_PATH.length) });
    hijackReply(reply);
    return handleRequest(message, reply.raw);
  }

  for (const path of readPaths) scope.get(path, ({ raw }, reply) => forwardRequest(raw, reply));

  scope.post('/token', async ({ body, raw }, reply) => {
    const fields = fieldsSchema.parse(body);
    const impliedFields = await findImpliedFields(provider, fields);
    await forwardRequest(buildFormRequest(raw, { ...impliedFields, ...fields }), reply);
  });

  scope.post('/revoke', ({ body, raw }, reply) =>
    forwardRequest(buildFormRequest(raw, fieldsSchema.parse(body)), reply),
  );
}

/** Keeps the headers that the hooks have set, except for CORS, which the provider decides by client. */
function hijackReply(reply: FastifyReply): void {
  for (const [name, value] of Object.entries(reply.getHeaders())) {
    if (value !== undefined && !name.startsWith('access-control-'))
      reply.raw.setHeader(name, value);
  }
  reply.hijack();
}

/** A code or refresh token implies its grant type and its client, which has no secret to prove. */
async function findImpliedFields(provider: Provider, fields: Fields): Promise<Fields> {
  const { client_id: clientId, code, refresh_token: refreshToken = '' } = fields;
  const grantType = code ? 'authorization_code' : 'refresh_token';
  if (clientId) return { grant_type: grantType };

  const token = await (code
    ? provider.AuthorizationCode.find(code)
    : provider.RefreshToken.find(refreshToken));
  // With either client, an unknown token gets `invalid_grant`.
  return { grant_type: grantType, client_id: token?.clientId ?? WEB_CLIENT_ID };
}

/** The provider takes only a form that is still unread, while Fastify has read a form or JSON. */
function buildFormRequest(
  { headers, method, socket }: IncomingMessage,
  fields: Fields,
): IncomingMessage {
  const form = new URLSearchParams(fields).toString();
  const message = new IncomingMessage(socket);
  message.method = method;
  message.headers = {
    ...headers,
    'content-type': 'application/x-www-form-urlencoded',
    'content-length': String(form.length),
  };
  message.complete = true;
  message.push(form);
  message.push(null);
  return message;
}
