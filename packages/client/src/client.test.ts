import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createClient } from './client';
import { createOAuthClient } from './oauth-client';
import { fail, succeed } from './result';

/** `respond` gives a reply, or null to drop the connection. */
async function startServer(respond) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const request = { method, url, headers, body: await text(incoming) };
    const reply = respond(request, requests.push(request));
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requests };
}

async function startClient(respond, tokenSource = {}) {
  const { baseUrl, requests } = await startServer(respond);
  return { client: createClient({ baseUrl, createId: randomUUID, ...tokenSource }), requests };
}

const createJson = (value, status = 200) => ({ status, body: JSON.stringify(value) });
const createProblem = (status, problem, headers = {}) => ({
  ...createJson(problem, status),
  headers: { 'Content-Type': 'application/problem+json', ...headers },
});
const cancellation = { params: { id: 'r1' }, body: { reason: 'other' } };

describe('call', () => {
  test('sends the method, path and JSON body of the endpoint', async () => {
    const { client, requests } = await startClient(() => createJson({ folio: 'F' }));
    const result = await client.call('POST /requests/:id/cancel', cancellation);
    expect(result).toEqual(succeed({ folio: 'F' }));
    expect(requests).toMatchObject([
      { method: 'POST', url: '/requests/r1/cancel', body: '{"reason":"other"}' },
    ]);
  });

  test('keeps a parameter inside its path segment', async () => {
    const { client, requests } = await startClient(() => createJson({}));
    await client.call('GET /requests/:id', { params: { id: '../account?$&' } });
    expect(requests[0].url).toBe('/requests/..%2Faccount%3F%24%26');
  });

  test('omits undefined query values', async () => {
    const { client, requests } = await startClient(() => createJson({}));
    await client.call('GET /review/audit', { query: { cursor: '7', actorId: undefined } });
    expect(requests[0].url).toBe('/review/audit?cursor=7');
  });

  test('succeeds on a response without content', async () => {
    const { client } = await startClient(() => ({ status: 204 }));
    expect(await client.call('DELETE /account')).toEqual(succeed(undefined));
  });

  test('gives a refusal as a value, without retrying', async () => {
    const problem = { code: 'invalid', errors: [{ path: 'reason', code: 'required' }] };
    const { client, requests } = await startClient(() => createProblem(422, problem));
    const result = await client.call('POST /requests/:id/cancel', cancellation);
    expect(result).toEqual({ ok: false, failure: problem });
    expect(requests).toHaveLength(1);
  });

  test('repeats a write whose reply was lost under the same idempotency key', async () => {
    const { client, requests } = await startClient((_, count) => count > 1 && createJson({}));
    expect((await client.call('POST /requests/:id/cancel', cancellation)).ok).toBe(true);
    const [firstKey, secondKey] = requests.map(({ headers }) => headers['idempotency-key']);
    expect(firstKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
  });

  test('gives separate writes separate idempotency keys', async () => {
    const { client, requests } = await startClient(() => createJson({}));
    await client.call('POST /requests/:id/cancel', cancellation);
    await client.call('POST /requests/:id/cancel', cancellation);
    expect(new Set(requests.map(({ headers }) => headers['idempotency-key'])).size).toBe(2);
  });

  test('gives the first failure, with its Retry-After, when told not to retry', async () => {
    const busy = createProblem(503, { code: 'busy' }, { 'Retry-After': '2' });
    const { client, requests } = await startClient(() => busy);
    const result = await client.call('GET /account', { retry: false });
    expect(result.failure).toMatchObject({ code: 'busy', retryAfterMs: 2000 });
    expect(requests).toHaveLength(1);
  });

  test.each([
    [200, 'network'],
    [404, 'internal_error'],
    [502, 'internal_error'],
  ])("never takes a proxy's page with status %i for the service's answer", async (status, code) => {
    const { client } = await startClient(() => ({ status, body: '<html>' }));
    expect(await client.call('GET /account', { retry: false })).toEqual(fail(code));
  });
});

describe('tokens', () => {
  const acceptNewToken = ({ headers }) =>
    headers.authorization === 'Bearer new'
      ? createJson({})
      : createProblem(401, { code: 'unauthenticated' });

  test('concurrent calls share one refresh', async () => {
    const refreshAccessToken = vi.fn(async () => succeed('new'));
    const { client } = await startClient(acceptNewToken, { refreshAccessToken });
    const results = await Promise.all([client.call('GET /account'), client.call('GET /requests')]);
    expect(results.map(({ ok }) => ok)).toEqual([true, true]);
    expect(refreshAccessToken).toHaveBeenCalledOnce();
  });

  test('a rejected token is refreshed and the call is sent again', async () => {
    const refreshAccessToken = vi.fn(async () => succeed('new'));
    const tokenSource = { getAccessToken: () => 'old', refreshAccessToken };
    const { client } = await startClient(acceptNewToken, tokenSource);
    expect((await client.call('GET /account')).ok).toBe(true);
    expect(refreshAccessToken).toHaveBeenCalledExactlyOnceWith('old');
  });

  test.each([
    ['invalid_grant', createJson({ error: 'invalid_grant' }, 400), 'unauthenticated'],
    ["a proxy's 400", { status: 400, body: '<html>' }, 'network'],
    ['an outage', { status: 503 }, 'busy'],
    ['a dropped connection', null, 'network'],
  ])('only invalid_grant ends a session: %s', async (_, reply, code) => {
    const { baseUrl } = await startServer(() => reply);
    expect(await createOAuthClient(baseUrl, 'voter-web').refreshTokens('r')).toEqual(fail(code));
  });
});

test('download gives all the bytes of a file that arrives in many chunks', async () => {
  const body = Buffer.alloc(500_000, 'receipt');
  const { client } = await startClient(() => ({ status: 200, body }));
  const result = await client.download('GET /requests/:id/receipt.pdf', { params: { id: 'r1' } });
  expect(body.equals(result.value.bytes)).toBe(true);
});
