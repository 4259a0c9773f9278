import type { PushScreen } from '@voter/contract';

export interface RequestLink {
  requestId: string;
  screen: 'detail' | 'observations' | 'edit';
}

const REQUEST_PATH = /\/requests\/([\da-f-]{36})(?:\/(\w+))?\/?(?:[?#]|$)/i;

export function parseRequestUrl(url: string): RequestLink | null {
  const [, requestId, subpath] = REQUEST_PATH.exec(url) ?? [];
  if (!requestId) return null;
  return {
    requestId,
    screen: subpath === 'observations' || subpath === 'edit' ? subpath : 'detail',
  };
}

const screensByPushName = new Map<unknown, RequestLink['screen']>([
  ['Observations', 'observations'],
  ['EditRequest', 'edit'],
] satisfies [PushScreen, RequestLink['screen']][]);

/** A screen that this release does not know opens the request's detail. */
export function parsePushData(data: unknown): RequestLink | null {
  if (typeof data !== 'object') return null;
  const { requestId, screen }: Record<string, unknown> = { ...data };
  if (typeof requestId !== 'string') return null;
  return { requestId, screen: screensByPushName.get(screen) ?? 'detail' };
}
