import type { Observation, RequestDocument, VoterRequest } from '@voter/contract';
import { listOpenObservations, wording, type Locale } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { signMediaUrl } from '../uploads/media-url';
import {
  getContent,
  type StoredDocument,
  type StoredObservation,
  type StoredRequest,
} from './stored-request';

/** Builds the wire shape. Responses are not filtered afterwards, so every field is named here. */
export async function presentRequest(
  collaborators: Pick<Collaborators, 'elections' | 'sealer' | 'settings'>,
  request: StoredRequest,
  locale: Locale,
): Promise<VoterRequest> {
  const { id: requestId, cancellation } = request;
  const election = await collaborators.elections.getElection(request.electionId);
  const { card_front: frontImageId = '', card_back: backImageId = '' } =
    getContent(request).mediaIds;
  const observedTargets = listOpenObservations(request.observations).map(({ target }) => target);

  return {
    id: requestId,
    folio: request.folio,
    accountId: request.accountId,
    electionId: request.electionId,
    modality: request.modality,
    status: request.status,
    version: request.version,
    // A draft lives on the device, so for the service a request begins at submission.
    createdAt: request.submittedAt,
    submittedAt: request.submittedAt,
    updatedAt: request.updatedAt,
    cancelClosesAt: election.cancelClosesAt,
    retentionDate: election.retentionDate,
    editableFields: request.editableFields,
    cancelReason: cancellation?.reason ?? null,
    cancelDetails: cancellation?.details ?? null,
    rejection: request.rejection,
    card: { frontImageId, backImageId, ...request.card },
    person: request.person,
    address: request.address,
    documents: request.documents.map((document) => {
      const state = observedTargets.includes(document.kind) ? 'rejected' : 'uploaded';
      return presentDocument(collaborators, requestId, document, state);
    }),
    observations: request.observations.map((entry) => presentObservation(requestId, entry, locale)),
    statusEvents: request.statusEvents.map((event) => ({ requestId, ...event })),
  };
}

export function presentDocument(
  collaborators: Pick<Collaborators, 'sealer' | 'settings'>,
  requestId: string,
  document: StoredDocument,
  state: RequestDocument['state'] = 'uploaded',
): RequestDocument {
  return { requestId, state, url: signMediaUrl(collaborators, document.mediaId), ...document };
}

function presentObservation(
  requestId: string,
  observation: StoredObservation,
  locale: Locale,
): Observation {
  const { problem, remedy } = wording[locale].reasons[observation.reasonCode];
  return { requestId, message: observation.note ?? `${problem} ${remedy}`, ...observation };
}
