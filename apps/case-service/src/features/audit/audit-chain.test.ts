import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { runAdminCommand } from '../../../../../test/support/admin-command';
import { useTestService } from '../../../../../test/support/service';
import { createSystemCall } from '../../infra/http/principal';
import { CHAIN_BATCH_SIZE } from './audit-chain-store';
import { recordAudit } from './audit-store';
import { formatLink, parseLink } from './chain-link';
import { verifyAuditChain } from './verify-audit-chain';

const service = useTestService();

const addEntry = (database = service.database) =>
  recordAudit(database, createSystemCall(new Date()), { action: 'case_read' });

function getLoggedHead() {
  const heads = service.logLines.flatMap((line) => JSON.parse(line).head ?? []).map(parseLink);
  return heads.toSorted((first, second) => first.position - second.position).at(-1);
}

/** Changes the table as its owner could, verifies the chain, and rolls the change back. */
async function verifyAfterTampering(statement) {
  const transaction = await service.database.startTransaction().execute();
  try {
    await sql`alter table audit_entries disable trigger user`.execute(transaction);
    await sql.raw(statement).execute(transaction);
    return await verifyAuditChain(
      { ...service.collaborators, database: transaction },
      getLoggedHead(),
    );
  } finally {
    await transaction.rollback().execute();
  }
}

beforeAll(async () => {
  await service.database.transaction().execute(async (transaction) => {
    for (let count = 0; count < CHAIN_BATCH_SIZE + 5; count++) await addEntry(transaction);
  });
  await service.runDueJobs();
});

describe('the table', () => {
  test.each([
    "update audit_entries set action = 'case_accepted'",
    'update audit_entries set chain_position = null, chain_hash = null',
    'delete from audit_entries',
    'truncate audit_entries',
  ])('refuses: %s', async (statement) => {
    await expect(sql.raw(statement).execute(service.database)).rejects.toThrow('append-only');
  });
});

describe('chaining', () => {
  async function expectEveryEntryChained() {
    const entries = await service.database.selectFrom('audit_entries').select('id').execute();
    const head = { position: entries.length, hash: getLoggedHead().hash };
    expect(await verifyAuditChain(service.collaborators)).toEqual({ kind: 'intact', head });
  }

  test('covers every entry and logs the head', expectEveryEntryChained);

  test('takes an entry that commits after one with a higher id was chained', async () => {
    const slowTransaction = await service.database.startTransaction().execute();
    await addEntry(slowTransaction);
    await addEntry();
    await service.runDueJobs();
    await slowTransaction.commit().execute();
    await service.runDueJobs();
    await expectEveryEntryChained();
  });

  test('in two instances at once makes one chain', async () => {
    const other = await service.startInstance();
    await addEntry();
    await Promise.all([service.runDueJobs(), other.runDueJobs()]);
    await expectEveryEntryChained();
  });
});

describe('verification', () => {
  test.each([
    ['at', "at + interval '1 millisecond'"],
    ['action', "'case_accepted'"],
    ['actor_type', "'staff'"],
    ['actor_id', `'${randomUUID()}'`],
    ['request_id', `'${randomUUID()}'`],
    ['subject_id', "'other'"],
  ])('finds a changed %s', async (column, value) => {
    const verdict = await verifyAfterTampering(
      `update audit_entries set ${column} = ${value} where chain_position = 7`,
    );
    expect(verdict).toMatchObject({ kind: 'entry_changed', position: 7 });
  });

  test.each([
    ['the first entry', 'chain_position = 1', 1],
    ['an entry in the middle', 'chain_position = 7', 7],
    ['the end of the chain', 'chain_position >= 7', 7],
    ['every entry', 'true', 1],
  ])('finds the removal of %s', async (_title, condition, position) => {
    const verdict = await verifyAfterTampering(`delete from audit_entries where ${condition}`);
    expect(verdict).toEqual({ kind: 'entry_removed', position });
  });
});

describe('verify-audit', () => {
  test('passes against an earlier head', async () => {
    const earlierHead = formatLink(getLoggedHead());
    await addEntry();
    await service.runDueJobs();
    expect(await runAdminCommand(service, ['verify-audit', '--head', earlierHead])).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining(formatLink(getLoggedHead())),
    });
  });

  test('fails against the head of another chain', async () => {
    const result = await runAdminCommand(service, [
      'verify-audit',
      '--head',
      `7:${'0'.repeat(64)}`,
    ]);
    expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringContaining('position 7') });
  });
});
