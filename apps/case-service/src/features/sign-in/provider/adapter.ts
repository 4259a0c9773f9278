import { addMilliseconds } from '@voter/rules';
import { errors, type Adapter, type AdapterPayload } from 'oidc-provider';
import type { Collaborators } from '../../../collaborators';
import {
  consumeAuthorizationCode,
  consumeRefreshToken,
  deleteGrantOfToken,
  deleteGrantTokens,
  deleteRecord,
  findSealedPayload,
  saveRecord,
} from './oidc-store';

const doNothing = (): Promise<undefined> => Promise.resolve(undefined);

const nullAdapter: Adapter = {
  upsert: doNothing,
  find: doNothing,
  findByUid: doNothing,
  findByUserCode: doNothing,
  consume: doNothing,
  destroy: doNothing,
  revokeByGrantId: doNothing,
};

/** Stores one of oidc-provider's models. An id is the token itself, so only its hash is kept. */
export function createAdapter(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  model: string,
): Adapter {
  // Without a browser session every request behaves as `prompt=login`, so the next person at a
  // shared computer is never signed in as the last. Clients are static.
  if (model === 'Session' || model === 'Client') return nullAdapter;

  const hashId = (id: string, idModel = model): Buffer => sealer.hash(`oidc:${idModel}`, id);
  const consumeRecord = model === 'RefreshToken' ? consumeRefreshToken : consumeAuthorizationCode;

  return {
    ...nullAdapter,
    upsert: (id, payload, expiresInSeconds = 0) =>
      saveRecord(database, {
        id_hash: hashId(id),
        grant_hash: payload.grantId ? hashId(payload.grantId, 'Grant') : null,
        auth_user_id: payload.accountId ?? payload.result?.login?.accountId ?? null,
        rotation: payload.rotations ?? null,
        sealed_payload: sealer.sealJson(`oidc:${model}:${id}`, payload),
        expires_at: addMilliseconds(new Date(), expiresInSeconds * 1000),
      }),
    async find(id) {
      const sealed = await findSealedPayload(database, hashId(id), new Date());
      return sealed && sealer.openJson<AdapterPayload>(`oidc:${model}:${id}`, sealed);
    },
    // Reuse is detected here and not in `find`, because only here are check and update atomic.
    async consume(id) {
      if (await consumeRecord(database, hashId(id))) return;
      await deleteGrantOfToken(database, hashId(id));
      throw new errors.InvalidGrant(`${model} was already used`);
    },
    destroy: (id) => deleteRecord(database, hashId(id)),
    revokeByGrantId: (grantId) => deleteGrantTokens(database, hashId(grantId, 'Grant')),
  };
}
