import type { Election, VoterRequest } from '@voter/contract';
import {
  documentKinds,
  getFieldValue,
  isDocumentKind,
  isDocumentRequired,
  listOpenObservations,
  type DocumentKind,
} from '@voter/rules';
import { toRequestFields } from '../samples';
import { buildDemoFields, getDemoObservation, renderDemoDocument } from './case-content';
import type { DemoAction, DemoCase } from './cases';
import type { DemoClient } from './demo-client';

export interface CaseContext {
  demoCase: DemoCase;
  election: Election;
  applicant: DemoClient;
  reviewer: DemoClient;
  /** When the seeding began. Documents are dated from it. */
  seededAt: Date;
}

export const CASE_ACTIONS: Record<DemoAction, (context: CaseContext) => Promise<void>> = {
  submit: submitRequest,
  claim: claimCase,
  observe: observeDefect,
  answer: correctDefect,
  accept: acceptRequest,
  reject: rejectRequest,
  cancel: cancelRequest,
};

async function submitRequest(context: CaseContext): Promise<void> {
  const { demoCase, election, applicant } = context;
  const { requestId: id, modality, locale } = demoCase;
  const consentVersion = election.privacyNotice.version;
  await applicant.call('PATCH /account', { body: { consentVersion, locale } });

  const documents = await Promise.all(
    documentKinds
      .filter((kind) => isDocumentRequired(kind, modality))
      .map(async (kind) => ({ kind, mediaId: await uploadDocument(context, kind) })),
  );
  // Reading a card is slow, so only the case that shows a difference from the reading has one.
  const [front, back] = documents;
  if (demoCase.defect === 'mistyped_cic' && front && back) {
    const body = { frontImageId: front.mediaId, backImageId: back.mediaId };
    // The reader is unavailable on some platforms, where the case simply lacks this check.
    await applicant.call('POST /card-readings', { body, retry: false }).catch(() => undefined);
  }
  await applicant.call('POST /requests', {
    body: { id, electionId: election.id, modality, ...buildDemoFields(demoCase), documents },
  });
}

async function claimCase({ demoCase, reviewer }: CaseContext): Promise<void> {
  const params = { id: demoCase.requestId };
  await reviewer.call('POST /review/requests/:id/claim', { params, body: {} });
}

async function observeDefect(context: CaseContext): Promise<void> {
  const { id, version } = await readRequest(context);
  const { target, reasonCode, note } = getDemoObservation(context.demoCase);
  const params = { id };
  await context.reviewer.call('POST /review/requests/:id/observations', {
    params,
    body: { version, observations: [{ target, reasonCode }] },
  });
  await context.reviewer.call('POST /review/requests/:id/notes', { params, body: { text: note } });
}

async function correctDefect(context: CaseContext): Promise<void> {
  const { demoCase, applicant } = context;
  const { id, version, observations } = await readRequest(context);
  const { target, reply } = getDemoObservation(demoCase);
  const value = isDocumentKind(target)
    ? await uploadDocument({ ...context, demoCase: { ...demoCase, defect: undefined } }, target)
    : getFieldValue(toRequestFields(demoCase.person), target);
  const replies = listOpenObservations(observations).map((open) => ({
    observationId: open.id,
    reply,
  }));
  await applicant.call('POST /requests/:id/responses', {
    params: { id },
    body: { version, changes: { [target]: value }, replies },
  });
}

async function acceptRequest(context: CaseContext): Promise<void> {
  // An answered case returns to its queue unclaimed.
  if (context.demoCase.defect) await claimCase(context);
  const { id, version } = await readRequest(context);
  await context.reviewer.call('POST /review/requests/:id/accept', {
    params: { id },
    body: { version },
  });
}

async function rejectRequest(context: CaseContext): Promise<void> {
  const { id, version } = await readRequest(context);
  const reasonCode = context.demoCase.defect === 'duplicate_voter' ? 'duplicate' : 'not_eligible';
  await context.reviewer.call('POST /review/requests/:id/reject', {
    params: { id },
    body: { version, reasonCode },
  });
}

async function cancelRequest({ demoCase, applicant }: CaseContext): Promise<void> {
  await applicant.call('POST /requests/:id/cancel', {
    params: { id: demoCase.requestId },
    body: { reason: 'changing_modality' },
  });
}

function readRequest({ demoCase, applicant }: CaseContext): Promise<VoterRequest> {
  return applicant.call('GET /requests/:id', { params: { id: demoCase.requestId } });
}

async function uploadDocument(
  { demoCase, applicant, seededAt }: CaseContext,
  kind: DocumentKind,
): Promise<string> {
  const content = await renderDemoDocument(demoCase, kind, seededAt);
  return applicant.uploadFile(demoCase.requestId, kind, content);
}
