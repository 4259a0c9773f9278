import { endpoints } from '@voter/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { rateLimits } from './limits';

const service = useTestService();

describe('access', () => {
  test.each(['', 'Bearer', 'Bearer not-a-token', 'Basic YTpi'])(
    'the authorization %j is unauthenticated',
    async (authorization) => {
      expect((await service.call('GET /account', { headers: { authorization } })).status).toBe(401);
    },
  );

  test('it is checked before the input', async () => {
    expect((await service.call('POST /requests', { body: {} })).status).toBe(401);
  });

  test("staff cannot use any applicant's route", async () => {
    const admin = await service.createStaff('admin');
    const names = [...service.routePolicies]
      .filter(([, { access }]) => access === 'applicant')
      .map(([name]) => name);
    const responses = await Promise.all(names.map((name) => admin.call(name)));
    expect(new Set(responses.map(({ body }) => body.code))).toEqual(new Set(['forbidden']));
  });
});

describe('input', () => {
  test('a malformed id in a path is not found', async () => {
    const applicant = await service.createApplicant();
    expect((await applicant.call('GET /requests/:id', { params: { id: 'r-81' } })).status).toBe(
      404,
    );
  });

  test.each([
    [{ changes: {} }, { path: 'version', code: 'required' }],
    [
      { version: '1', changes: {} },
      { path: 'version', code: 'invalid_type' },
    ],
    [
      { version: 1, changes: { status: 'accepted' } },
      { path: 'changes.status', code: 'unknown_key' },
    ],
  ])('a body of the wrong shape names the field: %j', async (body, error) => {
    const applicant = await service.createApplicant();
    const response = await applicant.call('PATCH /requests/:id', {
      params: { id: applicant.accountId },
      body,
    });
    expect(response.body).toMatchObject({ code: 'invalid', errors: [error] });
  });
});

test('a rate limit stops one account and no other', async () => {
  const [runaway, neighbour] = [await service.createApplicant(), await service.createApplicant()];
  // A frozen date keeps every call in one window, however slow the machine is.
  vi.setSystemTime(new Date());
  onTestFinished(() => vi.useRealTimers());
  for (let count = 1; count < rateLimits.write.max; count++) await runaway.call('POST /requests');

  expect((await runaway.call('POST /requests')).status).toBe(422);
  const response = await runaway.call('POST /requests');
  expect(response.body.code).toBe('rate_limited');
  expect(response.headers.get('retry-after')).toBe('60');
  expect((await neighbour.call('POST /requests')).status).toBe(422);
});

describe('the OpenAPI document', () => {
  const readDocument = async () => (await fetch(`${service.url}/openapi.json`)).json();

  test('lists exactly the endpoints of the contract', async () => {
    const names = Object.entries((await readDocument()).paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      ),
    );
    expect(names.sort()).toEqual(Object.keys(endpoints).sort());
  });

  test('describes the body, the response and the problems of an operation', async () => {
    const hasProperty = (name) => ({ schema: { properties: { [name]: expect.anything() } } });
    expect((await readDocument()).paths['/requests'].post).toMatchObject({
      security: [{ bearer: [] }],
      requestBody: { content: { 'application/json': hasProperty('card') } },
      responses: {
        201: { content: { 'application/json': hasProperty('folio') } },
        default: { content: { 'application/problem+json': hasProperty('code') } },
      },
    });
  });
});
