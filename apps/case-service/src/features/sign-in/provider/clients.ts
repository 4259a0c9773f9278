import type { ClientMetadata } from 'oidc-provider';
import type { ServiceSettings } from '../../../infra/settings';

export const WEB_CLIENT_ID = 'voter-web';
export const PHONE_CLIENT_ID = 'voter-phone';
const PHONE_APP_URL = 'registrovoto://';

export function listClients({
  publicUrl,
  appUrl,
  extraRedirectUris = [],
}: ServiceSettings): ClientMetadata[] {
  const isWebUri = (uri: string): boolean => /^https?:/.test(uri);
  return [
    {
      client_id: WEB_CLIENT_ID,
      application_type: 'web',
      redirect_uris: [
        ...new Set([
          `${publicUrl}/app/sign-in`,
          `${appUrl}/sign-in`,
          ...extraRedirectUris.filter(isWebUri),
        ]),
      ],
    },
    {
      client_id: PHONE_CLIENT_ID,
      application_type: 'native',
      redirect_uris: [
        `${PHONE_APP_URL}sign-in`,
        // A native client may use any port on a loopback address (RFC 8252).
        'http://127.0.0.1/sign-in',
        ...extraRedirectUris.filter((uri) => !isWebUri(uri)),
      ],
    },
  ];
}

/** Browsers apply the `form-action` policy to every redirect that follows a form. */
export function listRedirectSources(settings: ServiceSettings): string[] {
  const sources = listClients(settings).flatMap(({ application_type, redirect_uris = [] }) =>
    redirect_uris.map((uri) => {
      const { origin, protocol } = new URL(uri);
      if (application_type === 'web') return origin;
      return protocol === 'http:' ? `${origin}:*` : protocol;
    }),
  );
  return [...new Set(sources)];
}

export function getClientAppUrl({ appUrl }: ServiceSettings, clientId: unknown): string {
  return clientId === PHONE_CLIENT_ID ? PHONE_APP_URL : `${appUrl}/`;
}
