import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { waitForBlockedStatement } from '../../../../../test/support/database-faults';
import { useTestService } from '../../../../../test/support/service';
import { createSystemCall } from '../../infra/http/principal';
import { findRequest } from './request-store';
import { insertSubmission } from './submission-store';

const service = useTestService();

function listRows(table, requestId) {
  return service.database
    .selectFrom(table)
    .selectAll()
    .where('request_id', '=', requestId)
    .execute();
}

/** Commits the deletion after the submission has read its facts, and before it writes. */
async function submitDuringDeletion(applicant, body, table, id) {
  const deletion = await service.database.startTransaction().execute();
  await deletion.deleteFrom(table).where('id', '=', id).execute();
  const response = applicant.call('POST /requests', { body });
  await waitForBlockedStatement(service);
  await deletion.commit().execute();
  return response;
}

test('fifty simultaneous submissions of one request make one request and one folio', async () => {
  const applicant = await service.createApplicant();
  const body = await applicant.prepareSubmission();

  const responses = await Promise.all(
    Array.from({ length: 50 }, () =>
      applicant.call('POST /requests', { body, idempotencyKey: randomUUID() }),
    ),
  );

  const { body: requests } = await applicant.call('GET /requests');
  expect(requests).toHaveLength(1);
  expect(responses).toMatchObject(
    Array(50).fill({ status: 201, body: { folio: requests[0].folio } }),
  );
  expect(await listRows('notices', body.id)).toHaveLength(1);
  const auditEntries = await listRows('audit_entries', body.id);
  expect(auditEntries.filter(({ action }) => action === 'request_submitted')).toHaveLength(1);
});

test('simultaneous different requests from one account make one', async () => {
  const applicant = await service.createApplicant();
  const bodies = await Promise.all([1, 2, 3].map(() => applicant.prepareSubmission()));

  const responses = await Promise.all(
    bodies.map((body) => applicant.call('POST /requests', { body })),
  );

  const outcomes = responses.map(({ body }) => body.code ?? body.status).sort();
  expect(outcomes).toEqual(['active_request_exists', 'active_request_exists', 'submitted']);
});

test('a submission that loses an upload to clean-up writes nothing', async () => {
  const applicant = await service.createApplicant();
  const body = await applicant.prepareSubmission();

  const response = await submitDuringDeletion(
    applicant,
    body,
    'uploads',
    body.documents[0].mediaId,
  );

  expect(response.body.errors).toEqual([{ path: 'card_front', code: 'media_not_found' }]);
  expect(await listRows('uploads', body.id)).toMatchObject(Array(3).fill({ is_attached: false }));
  expect(await listRows('notices', body.id)).toEqual([]);
});

test('a submission that loses its account to erasure writes nothing', async () => {
  const applicant = await service.createApplicant();
  const body = await applicant.prepareSubmission();

  const response = await submitDuringDeletion(applicant, body, 'accounts', applicant.accountId);

  expect(response.body.code).toBe('unauthenticated');
  expect(await findRequest(service.database, service.collaborators.sealer, body.id)).toBeNull();
});

test('an insert fails on a taken folio and succeeds with a new one', async () => {
  const { database, sealer } = service.collaborators;
  const { id } = await (await service.createApplicant()).submitRequest();
  const { accountId } = await service.createApplicant();
  const existing = await findRequest(database, sealer, id);
  const request = { ...existing, id: randomUUID(), accountId, documents: [] };
  const call = createSystemCall(new Date());

  expect(await insertSubmission(database, sealer, call, request)).toBe(false);
  expect(await insertSubmission(database, sealer, call, { ...request, folio: '333-444-666' })).toBe(
    true,
  );
});
