import type { VoterRequest } from '@voter/contract';
import { refuse, type Refusal } from '../../infra/refusal';
import { checkAccount } from '../accounts/check-account';
import { presentRequest } from './present-request';
import type { RequestCollaborators } from './request-collaborators';
import { findOwnRequest, listOwnRequests } from './request-store';

export async function readRequest(
  collaborators: RequestCollaborators,
  accountId: string,
  requestId: string,
): Promise<VoterRequest | Refusal> {
  const { database, sealer } = collaborators;
  const found = await findOwnRequest(database, sealer, accountId, requestId);
  if (found) return presentRequest(collaborators, found.request, found.locale);
  return (await checkAccount(collaborators, accountId, 'exists')) ?? refuse('not_found');
}

/** Newest first. */
export async function readRequests(
  collaborators: RequestCollaborators,
  accountId: string,
): Promise<VoterRequest[]> {
  const found = await listOwnRequests(collaborators.database, collaborators.sealer, accountId);
  return Promise.all(
    found.map(({ request, locale }) => presentRequest(collaborators, request, locale)),
  );
}
