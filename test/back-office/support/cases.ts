import { randomUUID } from 'node:crypto';
import type { Stack } from '../../support/browser/stack';
import { createClaimedCase } from '../../support/cases';

export async function createSubmittedCase(stack: Stack, overrides = {}) {
  const applicant = await stack.createApplicant();
  return { applicant, request: await applicant.submitRequest(overrides) };
}

export async function createCaseWithAddressProof(stack: Stack, content: Buffer) {
  const applicant = await stack.createApplicant();
  const id = randomUUID();
  const documents = await Promise.all(
    ['card_front', 'card_back', 'signature', 'address_proof'].map(async (kind) => ({
      kind,
      mediaId: await applicant.uploadFile(id, kind, kind === 'address_proof' ? content : undefined),
    })),
  );
  return applicant.submitRequest({ id, documents });
}

export async function createAcceptedCase(stack: Stack, overrides = {}) {
  const claimed = await createClaimedCase(stack, overrides);
  return { ...claimed, request: await claimed.takeAction('accept') };
}

/** The postal code, 90012, and the proof of address are observed. */
export async function createObservedCase(stack: Stack) {
  const claimed = await createClaimedCase(stack, { address: { postalCode: '90012' } });
  const observations = [
    { target: 'address.postalCode', reasonCode: 'data_differs' },
    { target: 'address_proof', reasonCode: 'too_old' },
  ];
  return { ...claimed, request: await claimed.takeAction('observations', { observations }) };
}

/** The applicant changed the postal code to 90013, with a reply, and replaced the proof. */
export async function createAnsweredCase(stack: Stack) {
  const { applicant, request } = await createObservedCase(stack);
  const { id, version, observations } = request;
  const changes = {
    'address.postalCode': '90013',
    address_proof: await applicant.uploadFile(id, 'address_proof'),
  };
  const replies = [{ observationId: observations[0].id, reply: 'I mistyped the last digit.' }];
  const { body } = await applicant.call('POST /requests/:id/responses', {
    params: { id },
    body: { version, changes, replies },
  });
  return { applicant, request: body };
}
