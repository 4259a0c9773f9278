import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { waitForBlockedStatement } from '../../../../../test/support/database-faults';
import { useTestService } from '../../../../../test/support/service';
import { sendUpload } from '../../../../../test/support/upload';

const service = useTestService();
let applicant;
let requestId;
beforeEach(async () => {
  applicant = await service.createApplicant();
  requestId = randomUUID();
});

function listRows(table) {
  return service.database
    .selectFrom(table)
    .selectAll()
    .where('request_id', '=', requestId)
    .execute();
}

/** Commits `applyChange` after the upload has written its file, and before it is recorded. */
async function uploadDuringChange(applyChange) {
  const transaction = await service.database.startTransaction().execute();
  await transaction.selectFrom('accounts').select('id').forUpdate().execute();
  const response = sendUpload(applicant, { requestId });
  await waitForBlockedStatement(service);
  await applyChange(transaction);
  await transaction.commit().execute();
  return response;
}

describe.each([
  [
    'whose account is erased',
    'unauthenticated',
    (transaction) => transaction.deleteFrom('accounts').execute(),
  ],
  [
    "whose file's deletion becomes due",
    'busy',
    (transaction) =>
      transaction
        .updateTable('file_deletions')
        .set({ due_at: new Date(0) })
        .execute(),
  ],
])('an upload %s meanwhile', (_title, code, applyChange) => {
  test(`answers ${code}`, async () => {
    expect((await uploadDuringChange(applyChange)).body.code).toBe(code);
  });

  test.each(['uploads', 'audit_entries'])('leaves no row in %s', async (table) => {
    await uploadDuringChange(applyChange);
    expect(await listRows(table)).toEqual([]);
  });
});
