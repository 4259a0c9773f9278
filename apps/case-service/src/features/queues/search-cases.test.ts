import { beforeAll, expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { copyRequest } from '../../../../../test/support/copy-request';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();
let reviewer;
let request;
let domesticRequest;

beforeAll(async () => {
  const applicant = await service.createApplicant({ email: 'sign-in@example.org' });
  request = await applicant.submitRequest({
    card: { fullName: 'MUÑOZ PRUEBA INÉS', voterKey: 'MXPRIN55031714M700' },
    person: { populationCode: 'MUPI550317MJCXRN01', email: 'contact@example.org' },
  });
  ({ reviewer, request: domesticRequest } = await createClaimedCase(service, {
    modality: 'early_domestic',
  }));
  const { id } = await (await service.createApplicant()).submitRequest();
  await copyRequest(service, id, 27);
});

const searchCases = async (body) => (await reviewer.call('POST /review/search', { body })).body;

test.each([
  'mxprin 550317 14m700',
  'mupi550317mjcxrn01',
  ' Contact@Example.org',
  'sign-in@example.org',
  'ines munoz prueba',
])('%j finds the case', async (text) => {
  expect((await searchCases({ text })).items).toMatchObject([{ id: request.id }]);
});

test('a folio finds the case in any case and grouping', async () => {
  const text = request.folio.toLowerCase().replaceAll('-', ' ');

  expect((await searchCases({ text })).items).toMatchObject([{ id: request.id }]);
});

test.each([{ status: 'in_review' }, { modality: 'early_domestic' }, { country: 'MX' }])(
  'the filter %j works without text',
  async (filter) => {
    expect((await searchCases(filter)).items).toMatchObject([
      { id: domesticRequest.id, holderName: reviewer.name },
    ]);
  },
);

test('a filter narrows a search by text', async () => {
  expect((await searchCases({ text: request.folio, status: 'accepted' })).items).toEqual([]);
});

test('pages give every case once, newest first', async () => {
  const first = await searchCases({});
  const second = await searchCases({ cursor: first.nextCursor });
  const items = [...first.items, ...second.items];
  const times = items.map(({ submittedAt }) => submittedAt);

  expect(new Set(items.map(({ id }) => id)).size).toBe(30);
  expect(times).toEqual(times.toSorted().reverse());
});

test('a malformed cursor is refused', async () => {
  expect(await searchCases({ cursor: 'page-2' })).toMatchObject({
    code: 'invalid',
    errors: [{ path: 'cursor' }],
  });
});
