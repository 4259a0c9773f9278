import { describe, expect, test } from 'vitest';
import { createDraft } from '../drafts/draft';
import {
  applyAttachmentEvent,
  discardDraft,
  emptyWork,
  listAttachments,
  reconcileWork,
} from './unsent-work';

const proof = { id: 'a', requestId: 'r1', kind: 'address_proof', state: 'uploaded', mediaId: 'm1' };
const request = {
  id: 'r1',
  folio: 'F',
  status: 'observed',
  editableFields: ['address_proof'],
  documents: [],
};

const createDraftWork = (patch = {}) => ({
  ...emptyWork,
  draft: { ...createDraft('r1', 'abroad_postal', new Date(0)), ...patch },
  attachments: [proof],
});

describe('a draft', () => {
  test('is deleted with its attachments, and queued for deletion on the service', () => {
    expect(discardDraft(createDraftWork())).toEqual({ ...emptyWork, deletedDraftIds: ['r1'] });
  });

  test('cannot be deleted while the outcome of its submission is unknown', () => {
    const work = createDraftWork({ isSubmissionPending: true });
    expect(discardDraft(work)).toBe(work);
  });

  test('becomes the last submission when the service lists its id', () => {
    expect(reconcileWork(createDraftWork(), request)).toEqual({
      ...emptyWork,
      lastSubmission: { id: 'r1', folio: 'F' },
    });
  });

  test('is not affected by other requests', () => {
    const work = createDraftWork();
    expect(
      reconcileWork(work, { ...request, id: 'r0', status: 'cancelled', editableFields: [] }),
    ).toBe(work);
  });

  test('does not count an outdated address proof', () => {
    expect(listAttachments(createDraftWork({ isAddressProofOutdated: true }), 'r1')).toEqual([]);
  });

  test('counts the proof that replaces an outdated one', () => {
    const event = { type: 'attached', file: { ...proof, id: 'b' } };
    const work = applyAttachmentEvent(createDraftWork({ isAddressProofOutdated: true }), event);
    expect(listAttachments(work, 'r1')).toMatchObject([{ id: 'b' }]);
  });
});

describe('a half-written answer', () => {
  const corrections = { r1: { fields: {}, replies: { o1: 'Aquí está' } } };
  const work = { ...emptyWork, corrections, attachments: [proof] };

  test('stays while the request is observed', () => {
    expect(reconcileWork(work, request)).toEqual(work);
  });

  test('loses the values and files of targets that were locked again', () => {
    const fields = { 'card.cic': '1', 'person.phone': '55', 'person.phoneCountry': 'MX' };
    const typedWork = { ...work, corrections: { r1: { fields, replies: {} } } };
    const result = reconcileWork(typedWork, { ...request, editableFields: ['person.phone'] });
    expect(Object.keys(result.corrections.r1.fields)).toEqual([
      'person.phone',
      'person.phoneCountry',
    ]);
    expect(result.attachments).toEqual([]);
  });

  test('is dropped once the request is locked', () => {
    expect(reconcileWork(work, { ...request, status: 'accepted', editableFields: [] })).toEqual(
      emptyWork,
    );
  });

  test('is dropped if the service has its file, even when the request is observed again', () => {
    expect(reconcileWork(work, { ...request, documents: [{ mediaId: 'm1' }] })).toEqual(emptyWork);
  });
});
