import { parse } from 'csv-parse/sync';
import { beforeAll, expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { copyRequest } from '../../../../../test/support/copy-request';
import { useTestService } from '../../../../../test/support/service';
import { markListEntry } from './list-store';

const service = useTestService();
let supervisor;

beforeAll(async () => {
  supervisor = await service.createStaff('supervisor');
});

function requestExport(query) {
  return supervisor.call('GET /review/elections/:id/accepted.csv', {
    params: { id: service.election.id },
    query: { modality: 'abroad_postal', ...query },
  });
}

async function exportList(query = {}) {
  const { body: bytes, headers } = await requestExport(query);
  return {
    bytes,
    number: headers.get('export-number'),
    rows: parse(bytes, { bom: true, columns: true }),
  };
}

async function createAcceptedCase(overrides = {}) {
  const claimed = await createClaimedCase(service, overrides);
  const { id, folio } = await claimed.takeAction('accept');

  async function editRequest(changes) {
    const { version } = await claimed.takeAction(
      'unlock',
      { fields: Object.keys(changes) },
      supervisor,
    );
    const response = await claimed.applicant.call('PATCH /requests/:id', {
      params: { id },
      body: { version, changes },
    });
    expect(response.status).toBe(200);
  }
  const cancelRequest = () =>
    claimed.applicant.call('POST /requests/:id/cancel', {
      params: { id },
      body: { reason: 'other' },
    });
  return { id, folio, editRequest, cancelRequest };
}

const addressColumns = [
  'street',
  'number',
  'unit',
  'neighborhood',
  'city',
  'region',
  'postalCode',
  'country',
];

test.each([
  ['abroad_postal', addressColumns],
  ['early_domestic', addressColumns],
  ['abroad_electronic', ['email', 'phone']],
  ['abroad_inperson', []],
])('the %s list has only the columns that it needs', async (modality, extraColumns) => {
  await createAcceptedCase({ modality });
  const { rows } = await exportList({ modality });

  expect(Object.keys(rows[0])).toEqual(['folio', 'fullName', 'voterKey', ...extraColumns]);
});

test('a list holds only accepted requests of its modality', async () => {
  const { rows: earlierRows } = await exportList();
  await createClaimedCase(service);
  await createAcceptedCase({ modality: 'abroad_electronic' });
  await (await createAcceptedCase()).cancelRequest();

  expect((await exportList()).rows).toEqual(earlierRows);
});

test('the file starts with the byte order mark that makes Excel read accents', async () => {
  expect((await exportList()).bytes.toString('hex', 0, 3)).toBe('efbbbf');
});

test.each(['=SUM(A1)', '+1', '-1', '@A1', '＝SUM(A1)'])(
  'the cell %s cannot run as a formula',
  async (street) => {
    const { folio } = await createAcceptedCase({ address: { street } });
    const { rows } = await exportList();

    expect(rows.find((row) => row.folio === folio).street).toBe(`'${street}`);
  },
);

test('since gives the rows added, changed and removed after an earlier export', async () => {
  const [moved, cancelled] = [await createAcceptedCase(), await createAcceptedCase()];
  const { number } = await exportList();
  const added = await createAcceptedCase();
  await moved.editRequest({ 'address.street': 'Calle Ñandú' });
  await cancelled.cancelRequest();

  const { rows } = await exportList({ since: number });

  expect(Object.fromEntries(rows.map(({ folio, change }) => [folio, change]))).toEqual({
    [added.folio]: 'added',
    [moved.folio]: 'changed',
    [cancelled.folio]: 'removed',
  });
});

test('since omits changes that the recipient could not see', async () => {
  const listed = await createAcceptedCase();
  const { number } = await exportList();
  await listed.editRequest({ 'person.phone': '+13125550147' });
  await (await createAcceptedCase()).cancelRequest();

  expect((await exportList({ since: number })).rows).toEqual([]);
});

test('a case accepted during an export is in that export or the next, never both', async () => {
  const cases = await Promise.all(Array.from({ length: 6 }, () => createClaimedCase(service)));
  const { number } = await exportList();

  const [first] = await Promise.all([
    exportList({ since: number }),
    ...cases.map(({ takeAction }) => takeAction('accept')),
  ]);
  const second = await exportList({ since: first.number });

  const folios = [...first.rows, ...second.rows].map(({ folio }) => folio);
  expect(folios.sort()).toEqual(cases.map(({ request }) => request.folio).sort());
});

test('a list longer than one batch is complete, and its export is recorded', async () => {
  const modality = 'abroad_inperson';
  const original = await createAcceptedCase({ modality });
  const { number: since } = await exportList({ modality });
  for (const id of await copyRequest(service, original.id, 501)) {
    await markListEntry(service.database, { id, modality, electionId: service.election.id });
  }

  const { rows } = await exportList({ modality, since });
  const { body: exports } = await supervisor.call('GET /review/elections/:id/exports', {
    params: { id: service.election.id },
  });

  expect(new Set(rows.map(({ folio }) => folio)).size).toBe(501);
  expect(exports[0]).toMatchObject({
    number: Number(since) + 1,
    rowCount: 501,
    staffName: supervisor.name,
  });
});

test('since must name an earlier export', async () => {
  expect((await requestExport({ since: '9999' })).body).toMatchObject({
    code: 'invalid',
    errors: [{ path: 'since' }],
  });
});
