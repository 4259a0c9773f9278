import { isOneOf, locales, type Locale } from '@voter/rules';
import {
  errors,
  Provider,
  type Account,
  type Configuration,
  type Grant,
  type KoaContextWithOIDC,
} from 'oidc-provider';
import type { Collaborators } from '../../../collaborators';
import { ACCESS_TOKEN_ALGORITHM, ISSUER_PATH } from '../../../infra/credentials/access-token';
import { findAccount } from '../../accounts/account-store';
import { findAccountId } from '../identity-store';
import { lifetimeSeconds } from '../lifetimes';
import { classifyFailure, renderFailurePage } from '../pages/failure-page';
import { createAdapter } from './adapter';
import { getClientAppUrl, listClients, PHONE_CLIENT_ID } from './clients';
import { deriveIdTokenKey, ID_TOKEN_ALGORITHM } from './signing-key';

type ProviderCollaborators = Pick<Collaborators, 'database' | 'logger' | 'sealer' | 'settings'>;

export function createProvider(collaborators: ProviderCollaborators): Provider {
  const { logger, sealer, settings } = collaborators;
  const provider = new Provider(settings.publicUrl + ISSUER_PATH, {
    adapter: (model) => createAdapter(collaborators, model),
    jwks: { keys: [deriveIdTokenKey(sealer.getKey('tokens'))] },
    cookies: { keys: [sealer.getKey('cookies').export()] },
    routes: { authorization: '/authorize', revocation: '/revoke' },
    discovery: { ui_locales_supported: [...locales] },
    features: configureFeatures(collaborators),

    clients: listClients(settings),
    clientAuthMethods: ['none'],
    clientDefaults: {
      grant_types: ['authorization_code', 'refresh_token'],
      id_token_signed_response_alg: ID_TOKEN_ALGORITHM,
      token_endpoint_auth_method: 'none',
    },
    clientBasedCORS: (_context, origin, { redirectUris = [] }) =>
      redirectUris.some((uri) => uri.startsWith(`${origin}/`)),
    responseTypes: ['code'],
    pkce: { required: () => true },
    claims: { openid: ['sub'], email: ['email', 'email_verified'] },

    findAccount: (_context, authUserId) => findOidcAccount(collaborators, authUserId),
    loadExistingGrant: grantRequestedScopes,
    extraTokenClaims: ({ oidc }) => ({ account_id: oidc.account?.id, email: oidc.account?.email }),
    issueRefreshToken: () => true,
    rotateRefreshToken: true,
    expiresWithSession: () => false,
    ttl: {
      AccessToken: lifetimeSeconds.accessToken,
      IdToken: lifetimeSeconds.accessToken,
      AuthorizationCode: lifetimeSeconds.authorizationCode,
      Interaction: lifetimeSeconds.signInAttempt,
      Session: lifetimeSeconds.signInAttempt,
      Grant: lifetimeSeconds.session,
      RefreshToken: (_context, _token, { clientId }) =>
        clientId === PHONE_CLIENT_ID
          ? lifetimeSeconds.idlePhoneSession
          : lifetimeSeconds.idleWebSession,
    },

    interactions: {
      // The path names the client and language, which the page of an expired attempt still needs.
      url: (_context, { params, uid }) =>
        `${ISSUER_PATH}/sign-in/${String(params.client_id)}/${chooseLocale(params.ui_locales)}/${uid}`,
    },
    renderError(context, _output, error) {
      const { ui_locales: uiLocales, client_id: clientId } = context.query;
      const locale = chooseLocale(uiLocales ?? context.acceptsLanguages([...locales]));
      const appUrl = getClientAppUrl(settings, clientId);
      context.type = 'html';
      context.body = renderFailurePage(locale, classifyFailure(error), appUrl).markup;
    },
  });

  // The forwarded headers that it then trusts are overwritten from PUBLIC_URL on every request.
  provider.proxy = true;
  provider.on('server_error', (_context, error) => logger.error({ err: error }, 'Sign-in failed'));
  return provider;
}

function configureFeatures({ sealer, settings }: ProviderCollaborators): Configuration['features'] {
  const disabled = { enabled: false };
  return {
    devInteractions: disabled,
    dPoP: disabled,
    pushedAuthorizationRequests: disabled,
    rpInitiatedLogout: disabled,
    userinfo: disabled,
    revocation: {
      enabled: true,
      allowedPolicy: (_context, client, token) => token.clientId === client.clientId,
    },
    // Access tokens are JWTs only when they are issued for a resource.
    resourceIndicators: {
      defaultResource: () => settings.publicUrl,
      useGrantedResource: () => true,
      getResourceServerInfo(_context, resource) {
        if (resource !== settings.publicUrl) throw new errors.InvalidTarget();
        const sign = { alg: ACCESS_TOKEN_ALGORITHM, key: sealer.getKey('tokens') } as const;
        return { scope: '', accessTokenFormat: 'jwt', jwt: { sign } };
      },
    },
  };
}

async function findOidcAccount(
  { database, sealer }: ProviderCollaborators,
  authUserId: string,
): Promise<Account | undefined> {
  const id = await findAccountId(database, authUserId);
  const account = id ? await findAccount(database, sealer, id) : null;
  if (!account) return undefined;
  const { email } = account;
  return {
    accountId: authUserId,
    id,
    email,
    claims: () => ({ sub: authUserId, email, email_verified: true }),
  };
}

/** Both clients are our own app, so there is no consent page. One grant is one session. */
async function grantRequestedScopes({ oidc }: KoaContextWithOIDC): Promise<Grant> {
  const grant = new oidc.provider.Grant({
    accountId: oidc.account?.accountId,
    clientId: oidc.client?.clientId,
  });
  grant.addOIDCScope('openid email offline_access');
  await grant.save();
  return grant;
}

/** `uiLocales` lists language tags by preference, separated by spaces. */
function chooseLocale(uiLocales: unknown): Locale {
  const tags = typeof uiLocales === 'string' ? uiLocales.toLowerCase().split(' ') : [];
  return (
    tags.map((tag) => tag.split('-')[0]).find((language) => isOneOf(locales, language)) ?? 'es'
  );
}
