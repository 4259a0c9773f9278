import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { runAdminCommand } from '../../../../../test/support/admin-command';
import { storeCardReading } from '../../../../../test/support/card-reading';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';
import { listStoredMediaIds } from '../../../../../test/support/upload';
import { createSystemCall } from '../../infra/http/principal';
import { applyRetention } from './apply-retention';

const service = useTestService();
let admin, accepted, observed, laterRequest;

async function saveElection(id, changes = {}) {
  const body = { ...service.election, ...changes };
  expect((await admin.call('PUT /admin/elections/:id', { params: { id }, body })).status).toBe(200);
}

// Three requests belong to an election whose retention has ended, and one to a later election.
beforeAll(async () => {
  admin = await service.createStaff('admin');
  await (await service.createApplicant()).submitRequest();
  accepted = await createClaimedCase(service);
  await storeCardReading(service, accepted.request);
  await accepted.takeAction('notes', { text: 'Called the helpline' });
  await accepted.takeAction('accept');
  observed = await createClaimedCase(service);
  const observations = [{ target: 'signature', reasonCode: 'unreadable' }];
  await observed.takeAction('observations', { observations });

  const laterId = randomUUID();
  await saveElection(laterId);
  await admin.call('POST /admin/elections/:id/make-current', { params: { id: laterId } });
  laterRequest = await observed.applicant.submitRequest({ electionId: laterId });
  await saveElection(service.election.id, {
    electionDate: '2020-06-07',
    retentionDate: '2021-06-07',
    timeZone: 'America/Mexico_City',
  });
});

test("the retention date ends at midnight in the election's time zone", async () => {
  async function isDueAt(instant) {
    const call = createSystemCall(new Date(instant));
    const reports = await applyRetention(service.collaborators, call, { isDryRun: true });
    return reports.find(({ election }) => election.id === service.election.id).isDue;
  }
  expect(await isDueAt('2021-06-07T23:59:59-05:00')).toBe(false);
  expect(await isDueAt('2021-06-08T00:00:00-05:00')).toBe(true);
});

describe('after a dry run and then a real run', () => {
  let dryRun, realRun;
  beforeAll(async () => {
    dryRun = await runAdminCommand(service, ['apply-retention', '--dry-run']);
    realRun = await runAdminCommand(service, ['apply-retention']);
  });

  const listRows = (table) => service.database.selectFrom(table).selectAll().execute();

  test('the dry run reported what the real run then found and erased', () => {
    expect(dryRun.stdout).toContain('would erase 3 requests and 12 files');
    expect(realRun.stdout).toContain('erased 3 requests and 12 files');
  });

  test("only the later election's files remain", async () => {
    const keptIds = laterRequest.documents.map(({ mediaId }) => mediaId);
    expect((await listStoredMediaIds(service)).sort()).toEqual(keptIds.sort());
  });

  test('a request keeps no sealed data, hash or link to its account', async () => {
    const row = (await listRows('requests')).find(({ id }) => id === accepted.request.id);
    expect(Object.values(row).filter(Buffer.isBuffer)).toEqual([]);
    expect(row.account_id).not.toBe(accepted.applicant.accountId);
  });

  test.each(['case_notes', 'card_readings'])('%s is empty', async (table) => {
    expect(await listRows(table)).toEqual([]);
  });

  test('an account loses the request and the phone copied from it', async () => {
    const { body } = await accepted.applicant.call('GET /account/export');
    expect(body).toMatchObject({ account: { phone: null }, requests: [], uploads: [] });
  });

  test('an account keeps its request and phone of a later election', async () => {
    const { body } = await observed.applicant.call('GET /account/export');
    const { id, person } = laterRequest;
    expect(body).toMatchObject({ account: { phone: person.phone }, requests: [{ id }] });
  });

  test('the dashboard keeps the counts', async () => {
    const params = { id: service.election.id };
    await service.runDueJobs();
    const { body } = await admin.call('GET /review/elections/:id/dashboard', { params });
    expect(body.total).toBe(3);
  });

  test('staff can no longer open or find an erased case', async () => {
    const { id, folio } = accepted.request;
    expect((await admin.call('GET /review/requests/:id', { params: { id } })).status).toBe(404);
    const { body } = await admin.call('POST /review/search', { body: { text: folio } });
    expect(body.items).toEqual([]);
  });

  test('the queues hold only the later request', async () => {
    await service.runDueJobs();
    const { body: counts } = await admin.call('GET /review/queues');
    expect(Object.entries(counts).filter(([, count]) => count > 0)).toEqual([['new', 1]]);
  });

  test('the exported list has no rows', async () => {
    const { body } = await admin.call('GET /review/elections/:id/accepted.csv', {
      params: { id: service.election.id },
      query: { modality: accepted.request.modality },
    });
    expect(body.toString().trim().split('\n')).toEqual([expect.stringMatching(/folio/i)]);
  });

  test('background work runs without errors, even past an erased deadline', async () => {
    service.clock.moveTo(new Date(service.election.cancelClosesAt));
    await service.runDueJobs();
    expect(service.logLines.filter((line) => line.includes('"err"'))).toEqual([]);
  });
});
