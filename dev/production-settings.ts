import { pathToFileURL } from 'node:url';
import type { SecretKey } from '../apps/case-service/src/infra/sealing/keyring';

interface Deployment {
  url: string;
  databaseUrl: string;
  secretKeys: SecretKey[];
  mail: { url: string };
  mediaDirectory: string;
}

export function formatSecretKeys(secretKeys: SecretKey[]): string {
  return secretKeys.map(({ id, bytes }) => `${id}:${bytes.toString('base64')}`).join(',');
}

/** The eight required settings, for a service at `url`. */
export function getRequiredSettings({
  url,
  databaseUrl,
  secretKeys,
  mail,
  mediaDirectory,
}: Deployment): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SECRET_KEYS: formatSecretKeys(secretKeys),
    HOST: '127.0.0.1',
    PORT: new URL(url).port,
    PUBLIC_URL: url,
    SMTP_URL: mail.url,
    MAIL_FROM: 'registro@example.org',
    MEDIA_URL: pathToFileURL(mediaDirectory).href,
  };
}
