import { succeed } from '@voter/client';
import { describe, expect, test } from 'vitest';
import { openTestScope } from '../../../test/test-scope';
import { attachFile } from '../attachments/attach-file';
import { signedOutSession } from '../session/session';
import { getWorkKey, removeWork } from '../storage/storage-keys';
import { listAttachments } from '../work/unsent-work';
import { startDraftFrom } from './copy-request';
import { applyTypedValue } from './draft';
import { emptyFields } from './draft-fields';
import { editDraft } from './update-draft';

const bytes = Buffer.from('%PDF-1.7');

/** Copies a request with one document of `kind`, whose download lasts until `interrupt` ends. */
async function copyRequest(kind, interrupt) {
  const scope = await openTestScope({
    async downloadSignedUrl() {
      await interrupt(scope);
      return succeed({ bytes });
    },
  });
  const request = { ...emptyFields, modality: 'abroad_postal', observations: [] };
  await startDraftFrom(scope, { ...request, documents: [{ kind }] });
  return scope;
}

function changeStreet(scope) {
  editDraft(scope, (draft) => applyTypedValue(draft, 'address.street', 'Oak Street'));
}

function listAttachedKinds(scope) {
  const work = scope.work.getState();
  return listAttachments(work, work.draft.id).map(({ kind }) => kind);
}

test.each(['address_proof', 'stay_proof'])('a copied %s is attached', async (kind) => {
  const scope = await copyRequest(kind, () => undefined);

  expect(listAttachedKinds(scope)).toEqual([kind]);
});

describe('during the download', () => {
  test('a change of address outdates the copied proof', async () => {
    const scope = await copyRequest('address_proof', changeStreet);

    expect(listAttachedKinds(scope)).toEqual([]);
  });

  test("the person's own proof is not tied to the earlier address", async () => {
    const attachProof = (scope) => {
      const slot = { requestId: scope.work.getState().draft.id, kind: 'address_proof' };
      return attachFile(scope, slot, { bytes, format: 'pdf' });
    };
    const scope = await copyRequest('address_proof', attachProof);

    changeStreet(scope);

    expect(listAttachedKinds(scope)).toEqual(['address_proof']);
  });

  test('a change to the early vote keeps a proof of stay out of the justification slot', async () => {
    const chooseEarlyVote = (scope) =>
      editDraft(scope, (draft) => ({ ...draft, modality: 'early_domestic' }));

    const scope = await copyRequest('stay_proof', chooseEarlyVote);

    expect(listAttachedKinds(scope)).toEqual([]);
  });

  test('a sign-out that deletes the draft leaves no file in storage', async () => {
    const endSession = ({ device, session, userId }) => {
      session.update(() => signedOutSession);
      return removeWork(device, userId);
    };

    const { device, userId } = await copyRequest('card_front', endSession);

    const keys = await device.storage.listKeys();
    expect(keys.filter((key) => key.startsWith(getWorkKey(userId, '')))).toEqual([]);
  });
});
