import type {
  Observation,
  RequestDocument,
  Revision,
  StatusEvent,
  VoterRequest,
} from '@voter/contract';
import {
  findTransition,
  type Action,
  type CancelReason,
  type Claim,
  type Modality,
  type RequestContent,
  type RequestFields,
  type Status,
  type Target,
} from '@voter/rules';

export type StoredDocument = Omit<RequestDocument, 'requestId' | 'state' | 'url'>;
export type StoredObservation = Omit<Observation, 'requestId' | 'message'>;

/** Everything about one submitted request. It is read, changed and saved as a whole. */
export interface StoredRequest extends RequestFields {
  id: string;
  folio: string;
  accountId: string;
  electionId: string;
  modality: Modality;
  status: Status;
  version: number;
  submittedAt: string;
  updatedAt: string;
  /** Identifies the content as first submitted, so that a repeat is recognised after any edit. */
  submissionHash: string;
  documents: StoredDocument[];
  /** The lists below are oldest first. */
  earlierDocuments: StoredDocument[];
  observations: StoredObservation[];
  statusEvents: Omit<StatusEvent, 'requestId'>[];
  revisions: Revision[];
  editableFields: Target[];
  /** Until when the case waits for an answer or an edit; see `getQueue`. */
  awaitedUntil: string | null;
  rejection: VoterRequest['rejection'];
  cancellation: { reason: CancelReason; details: string | null } | null;
  /** It may have expired; see `isClaimLive`. */
  claim: Claim | null;
}

export function getContent({ card, person, address, documents }: StoredRequest): RequestContent {
  const mediaIds = Object.fromEntries(documents.map(({ kind, mediaId }) => [kind, mediaId]));
  return { card, person, address, mediaIds };
}

/** For an action that a guard has already allowed. */
export function getNextStatus({ status }: StoredRequest, action: Action): Status {
  const transition = findTransition(status, action);
  if (!transition) throw new Error(`Status ${status} does not allow the action ${action}`);
  return transition.to;
}
