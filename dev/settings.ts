import type { ServiceSettings } from '../apps/case-service/src/infra/settings';
import type { DevOptions } from './options';
import type { Ports } from './ports';

export function getDevUrls({
  ports,
  publicHost,
}: DevOptions): Record<keyof Ports | 'expoGo', string> {
  return {
    service: `http://${publicHost}:${ports.service}`,
    console: `http://localhost:${ports.console}`,
    // Always localhost: browsers give Web Crypto to no other origin over plain HTTP.
    app: `http://localhost:${ports.app}`,
    backOffice: `http://localhost:${ports.backOffice}/back-office`,
    expoGo: `exp://${publicHost}:${ports.app}`,
  };
}

/** In development the front ends have their own origins, which the service must allow. */
export function getDevSettings(options: DevOptions): Partial<ServiceSettings> {
  const urls = getDevUrls(options);
  return {
    databasePoolSize: 16,
    appUrl: urls.app,
    backOfficeUrl: urls.backOffice,
    allowedOrigins: [urls.app, new URL(urls.backOffice).origin].flatMap(listLoopbackSpellings),
    extraRedirectUris: [`${urls.app}/sign-in`, `${urls.expoGo}/--/sign-in`].flatMap(
      listLoopbackSpellings,
    ),
  };
}

function listLoopbackSpellings(url: string): string[] {
  return [...new Set([url, url.replace('localhost', '127.0.0.1')])];
}
