import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { MAX_JSON_BYTES } from './limits';

const ALLOWED_ORIGIN = 'https://app.example.org';
const service = useTestService({ settings: { allowedOrigins: [ALLOWED_ORIGIN] } });

const fetchPath = (path, options) => fetch(`${service.url}${path}`, options);

async function sendBody(body, contentType = 'application/json') {
  const { token } = await service.createApplicant();
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  return fetchPath('/account', { method: 'PATCH', headers, body });
}

describe('a problem document', () => {
  test.each([
    ['malformed JSON', 'malformed_request', () => sendBody('{"locale":')],
    ['a __proto__ key', 'malformed_request', () => sendBody('{"__proto__":{}}')],
    ['a body that is not an object', 'invalid', () => sendBody('[]')],
    ['deep nesting', 'invalid', () => sendBody(`{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`)],
    ['an oversize body', 'body_too_large', () => sendBody(' '.repeat(MAX_JSON_BYTES + 1))],
    ['a body that is still being sent', 'body_too_large', () => sendBody(' '.repeat(20_000_000))],
    ['another content type', 'unsupported_media_type', () => sendBody('{}', 'text/plain')],
    ['an unknown route', 'not_found', () => fetchPath('/unknown')],
    ['an unknown method', 'not_found', () => fetchPath('/account', { method: 'PUT' })],
    ['an overlong id', 'not_found', () => fetchPath(`/requests/${'a'.repeat(500)}`)],
    ['a malformed URL', 'malformed_request', () => fetchPath('/requests/%E0%A4%A')],
    [
      'oversize headers',
      'malformed_request',
      () => fetchPath('/account', { headers: { cookie: 'a'.repeat(20_000) } }),
    ],
  ])('answers %s with %s', async (_title, code, sendRequest) => {
    const response = await sendRequest();
    expect(response.headers.get('content-type')).toContain('application/problem+json');
    expect(await response.json()).toMatchObject({ code, status: response.status });
  });
});

describe('headers', () => {
  test.each(['/elections/current', '/unknown', '/requests/%E0%A4%A'])(
    '%s is not cached, framed or sniffed',
    async (path) => {
      expect(Object.fromEntries((await fetchPath(path)).headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
      });
    },
  );

  const sendPreflight = (origin) =>
    fetchPath('/account', {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'PATCH' },
    });

  test('an allowed origin may send PATCH', async () => {
    const { headers } = await sendPreflight(ALLOWED_ORIGIN);
    expect(headers.get('access-control-allow-origin')).toBe(ALLOWED_ORIGIN);
    expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  });

  test('another origin is not allowed', async () => {
    const { headers } = await sendPreflight('https://other.example.org');
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });
});

describe('the log', () => {
  async function readLogEntries(response) {
    const requestId = response.headers.get('x-request-id');
    const listLines = () => service.logLines.filter((line) => line.includes(requestId));
    await expect.poll(listLines, { timeout: 60_000 }).not.toHaveLength(0);
    return listLines().map((line) => JSON.parse(line));
  }

  test("has one entry for a call, under the response's request id", async () => {
    const entries = await readLogEntries(await fetchPath(`/requests/${randomUUID()}`));
    expect(entries).toMatchObject([{ method: 'GET', route: '/requests/:id', status: 401 }]);
  });

  test.each([
    ['path or query', () => fetchPath('/OROZCO?signature=OROZCO')],
    ['malformed body', () => sendBody('{"name": OROZCO}')],
  ])('holds no %s', async (_title, sendRequest) => {
    expect(JSON.stringify(await readLogEntries(await sendRequest()))).not.toContain('OROZCO');
  });
});
