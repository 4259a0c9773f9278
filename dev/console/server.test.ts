import { request } from 'undici';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCaller } from '../../test/support/caller';
import { createClaimedCase } from '../../test/support/cases';
import { useTestService } from '../../test/support/service';
import { startConsole } from './server';

const APP_ORIGIN = 'http://localhost:8081';
const service = useTestService({ settings: { allowedOrigins: [APP_ORIGIN] } });
let devConsole;

beforeAll(async () => {
  devConsole = await startConsole(service);
});
afterAll(() => devConsole.stop());

const fetchPath = (path, options) => fetch(devConsole.url + path, options);
const readJson = async (path) => (await fetchPath(path)).json();

function sendJson(method, path, body) {
  const headers = { 'content-type': 'application/json' };
  return fetchPath(path, { method, headers, body: JSON.stringify(body) });
}

async function createTokenCaller(identity) {
  const { accessToken } = await (await sendJson('POST', '/token', identity)).json();
  return createCaller(service.url, accessToken);
}

test('POST /token gives a new subject an account', async () => {
  const call = await createTokenCaller({ sub: 'ana', email: 'ana@example.org' });

  const { body } = await call('GET /account');

  expect(body).toMatchObject({ authUserId: 'ana', email: 'ana@example.org' });
});

test('POST /token with a role gives a member of staff', async () => {
  const call = await createTokenCaller({ sub: 'luis', email: 'luis@example.org', role: 'admin' });

  expect((await call('GET /staff/session')).body.role).toBe('admin');
});

test.each([
  ['POST', '/token', { sub: 'ana', email: 'ana@example.org', role: 'owner' }, 'role'],
  ['PUT', '/clock', { now: 'tomorrow' }, 'now'],
])('%s %s names the invalid field', async (method, path, body, field) => {
  const response = await sendJson(method, path, body);

  expect(response.status).toBe(422);
  expect((await response.json()).message).toContain(`at ${field}`);
});

test('GET /mail lists what the service sent', async () => {
  const applicant = await service.createApplicant();
  const { folio } = await applicant.submitRequest();
  await service.runDueJobs();

  const messages = await readJson('/mail');

  expect(messages.filter(({ to }) => to === applicant.email)).toMatchObject([
    { subject: expect.any(String), text: expect.stringContaining(folio) },
  ]);
});

test('GET /push lists what the service sent', async () => {
  const pushToken = 'ExponentPushToken[console]';
  const { applicant, takeAction } = await createClaimedCase(service);
  await applicant.call('PATCH /account', { body: { pushToken } });
  const { id } = await takeAction('accept');
  await service.runDueJobs();

  expect((await readJson('/push')).at(-1)).toMatchObject({
    to: pushToken,
    data: { requestId: id, screen: 'RequestDetail' },
  });
});

test('PUT /clock runs the jobs that fall due', async () => {
  const { applicant, takeAction } = await createClaimedCase(service);
  const observations = [{ target: 'address_proof', reasonCode: 'too_old' }];
  const observed = await takeAction('observations', { observations });

  await sendJson('PUT', '/clock', { now: observed.observations[0].dueAt });

  expect((await applicant.readRequest(observed.id)).status).toBe('rejected');
});

test('PUT /clock with null restores real time', async () => {
  await sendJson('PUT', '/clock', { now: '2001-01-01T00:00:00Z' });
  const realTime = Date.now();

  await sendJson('PUT', '/clock', { now: null });

  const { body } = await service.call('GET /elections/current');
  expect(Date.parse(body.serverTime)).toBeGreaterThanOrEqual(realTime);
});

test.each([
  ['/push', APP_ORIGIN, APP_ORIGIN],
  ['/push', 'https://example.org', null],
  ['/mail', APP_ORIGIN, null],
])('GET %s from %s allows the origin %s', async (path, origin, expectedOrigin) => {
  const { headers } = await fetchPath(path, { headers: { origin } });

  expect(headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});

test('a request whose Host header is not a loopback name is refused', async () => {
  const response = await request(`${devConsole.url}/mail`, { headers: { host: 'example.org' } });

  expect(response.statusCode).toBe(403);
});

test("a message's subject stays text on the page", async () => {
  const content = { subject: '<b>Aviso</b>', text: 'Hola', html: '<p>Hola</p>' };
  await service.collaborators.mailer.sendMail('ana@example.org', content);

  expect(await (await fetchPath('/')).text()).toContain('&lt;b&gt;Aviso&lt;/b&gt;');
});

test('every file that the page links to is served', async () => {
  const page = await (await fetchPath('/')).text();
  const paths = [...page.matchAll(/(?:href|src)="(\/[^"]*)"/g)].map(([, path]) => path);

  const responses = await Promise.all(paths.map((path) => fetchPath(path, { method: 'HEAD' })));

  expect(paths).toContain('/samples/phone-card-front.jpeg');
  expect(responses.filter(({ ok }) => !ok).map(({ url }) => url)).toEqual([]);
});
