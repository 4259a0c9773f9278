import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { readRequest } from './read-requests';
import { submitRequest } from './submit-request';

// Calling the use cases directly puts every call of a test in one batch, which HTTP cannot promise.

const service = useTestService();

async function prepareDraft(overrides = {}) {
  const applicant = await service.createApplicant();
  return { applicant, body: await applicant.prepareSubmission(overrides) };
}

function submitTogether(drafts) {
  return Promise.all(
    drafts.map(({ applicant: { accountId }, body }) => {
      const call = {
        actor: { kind: 'applicant', accountId },
        now: new Date(),
        idempotencyKey: null,
      };
      return submitRequest(service.collaborators, call, body);
    }),
  );
}

test('each submission of a batch copies its phone to its own account', async () => {
  const phones = ['+13235550101', '+13235550102', '+13235550103'];
  const drafts = await Promise.all(phones.map((phone) => prepareDraft({ person: { phone } })));

  await submitTogether(drafts);

  const accounts = await Promise.all(drafts.map(({ applicant }) => applicant.call('GET /account')));
  expect(accounts.map(({ body }) => body.phone)).toEqual(phones);
});

test('an erased account does not shift the facts of the rest of its batch', async () => {
  const draft = await prepareDraft();
  const erased = {
    applicant: { accountId: randomUUID() },
    body: { ...draft.body, id: randomUUID() },
  };

  const results = await submitTogether([erased, draft]);

  expect(results).toMatchObject([{ code: 'unauthenticated' }, { id: draft.body.id }]);
});

test('a conflict does not fail the rest of its batch', async () => {
  const [first, other] = await Promise.all([prepareDraft(), prepareDraft()]);
  const conflicting = { ...first, body: await first.applicant.prepareSubmission() };

  const results = await submitTogether([first, conflicting, other]);

  const outcomes = results.map((result) => result.code ?? result.status).sort();
  expect(outcomes).toEqual(['active_request_exists', 'submitted', 'submitted']);
});

test("each read of a batch gives only its caller's request", async () => {
  const [first, second] = await Promise.all([prepareDraft(), prepareDraft()]);
  await submitTogether([first, second]);
  const readAs = (reader, owner) =>
    readRequest(service.collaborators, reader.applicant.accountId, owner.body.id);

  const results = await Promise.all([
    readAs(second, first),
    readAs(first, first),
    readAs(second, second),
  ]);

  expect(results).toMatchObject([
    { code: 'not_found' },
    { id: first.body.id },
    { id: second.body.id },
  ]);
});
