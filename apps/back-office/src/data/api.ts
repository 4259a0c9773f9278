import { createClient, type Client, type Result } from '@voter/client';
import { lockSession, readSession } from './session-store';

function getAccessToken(): string | null {
  return readSession()?.accessToken ?? null;
}

const client = createClient({ baseUrl: '', createId: () => crypto.randomUUID(), getAccessToken });

async function lockIfUnauthenticated<Value>(call: Promise<Result<Value>>): Promise<Result<Value>> {
  const accessToken = getAccessToken();
  const result = await call;
  if (!result.ok && result.failure.code === 'unauthenticated') lockSession(accessToken);
  return result;
}

export const callService: Client['call'] = (name, ...input) =>
  lockIfUnauthenticated(client.call(name, ...input));

export const downloadFromService: Client['download'] = (name, ...input) =>
  lockIfUnauthenticated(client.download(name, ...input));

export const { downloadSignedUrl } = client;
