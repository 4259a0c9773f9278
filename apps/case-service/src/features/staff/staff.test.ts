import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@voter/rules';
import { URI } from 'otpauth';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { runAdminCommand } from '../../../../../test/support/admin-command';
import { createCaller } from '../../../../../test/support/caller';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';
import { advanceRealTime, createEmail } from '../../../../../test/support/sign-in';

const PASSWORD = 'una frase bastante larga';
const CODE_PERIOD_MS = 30_000;

const service = useTestService();
let admin;

beforeEach(async () => {
  // Freezes the time, so that no authenticator code expires during a call.
  advanceRealTime(0);
  await service.database.updateTable('staff').set({ is_disabled: true }).execute();
  admin = await service.createStaff('admin');
});

const openInvitation = (token) => service.call('POST /staff/invitation/open', { body: { token } });
const getSessionStatus = async ({ call }) => (await call('GET /staff/session')).status;
const updateMember = (id, body, caller = admin) =>
  caller.call('PATCH /admin/staff/:id', { params: { id }, body });
const resetMember = (id) => admin.call('POST /admin/staff/:id/reset', { params: { id }, body: {} });

function postInvitation(overrides = {}, idempotencyKey?) {
  const body = { name: 'Inés Prueba', email: createEmail(), role: 'reviewer', ...overrides };
  return admin.call('POST /admin/staff', { body, idempotencyKey });
}

async function readMailedToken(email) {
  await service.runDueJobs();
  const { text } = service.mail.messages.findLast(({ to }) => to === email);
  return /\/back-office\/invitation#(\S+)/.exec(text)[1];
}

async function inviteMember() {
  const { id, email } = (await postInvitation()).body;
  const token = await readMailedToken(email);
  const authenticator = URI.parse((await openInvitation(token)).body.authenticatorUri);
  const sendCredentials = (name, overrides) =>
    service.call(name, {
      body: { token, email, password: PASSWORD, code: authenticator.generate(), ...overrides },
    });
  return {
    id,
    email,
    token,
    acceptInvitation: (overrides?) => sendCredentials('POST /staff/invitation/accept', overrides),
    signIn: (overrides?) => sendCredentials('POST /staff/session', overrides),
  };
}

async function createActiveMember() {
  const member = await inviteMember();
  const { accessToken } = (await member.acceptInvitation()).body;
  advanceRealTime(CODE_PERIOD_MS);
  return { ...member, call: createCaller(service.url, accessToken) };
}

describe('an invitation', () => {
  test('signs the member in once they set a password and prove their authenticator', async () => {
    const { call, email } = await createActiveMember();

    expect((await call('GET /staff/session')).body).toMatchObject({
      email,
      role: 'reviewer',
      state: 'active',
    });
  });

  test('is accepted by one of two simultaneous calls', async () => {
    const { acceptInvitation } = await inviteMember();

    const responses = await Promise.all([acceptInvitation(), acceptInvitation()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test.each([
    [{ password: 'muy corta' }, { path: 'password', code: 'characters_missing', count: 6 }],
    [{ code: '12345' }, { path: 'code', code: 'wrong_code' }],
  ])('refuses %j', async (overrides, expected) => {
    const { acceptInvitation } = await inviteMember();

    expect((await acceptInvitation(overrides)).body.errors).toEqual([expected]);
  });

  test('expires after three days', async () => {
    const { token } = await inviteMember();
    advanceRealTime(3 * DAY_MS);

    expect((await openInvitation(token)).status).toBe(404);
  });

  test('stops working when the member is disabled', async () => {
    const { acceptInvitation, id } = await inviteMember();
    await updateMember(id, { isDisabled: true });

    expect((await acceptInvitation()).status).toBe(404);
  });

  test('is refused for the address of another member', async () => {
    const { email } = await inviteMember();

    expect((await postInvitation({ email: email.toUpperCase() })).body.code).toBe('staff_exists');
  });

  test('is safe to repeat under its idempotency key', async () => {
    const [invitee, key] = [{ email: createEmail() }, randomUUID()];
    const { body } = await postInvitation(invitee, key);

    expect(await postInvitation(invitee, key)).toMatchObject({ status: 201, body });
  });

  test('is e-mailed after a mail outage', async () => {
    await service.mail.stop();
    onTestFinished(() => service.mail.restart());
    const { email } = (await postInvitation()).body;
    await service.runDueJobs();
    await service.mail.restart();

    expect((await openInvitation(await readMailedToken(email))).status).toBe(200);
  });

  test('for an admin is printed by the invite-admin command', async () => {
    const email = createEmail();

    const { stdout } = await runAdminCommand(service, ['invite-admin', email]);

    expect(stdout).toContain(`/back-office/invitation#${await readMailedToken(email)}`);
    expect((await admin.call('GET /review/staff')).body.at(-1)).toMatchObject({
      email,
      role: 'admin',
    });
  });
});

describe('invite-admin with the address of a member', () => {
  test('keeps their name and language', async () => {
    const { id, name, email } = (await postInvitation({ locale: 'en' })).body;
    await runAdminCommand(service, ['invite-admin', email]);
    await service.runDueJobs();
    expect((await admin.call('GET /review/staff')).body.at(-1)).toMatchObject({
      id,
      name,
      role: 'admin',
    });
    expect(service.mail.messages.findLast(({ to }) => to === email).text).toContain('Hello');
  });

  test('releases their claims', async () => {
    const { call, email } = await createActiveMember();
    const params = { id: (await (await service.createApplicant()).submitRequest()).id };
    expect((await call('POST /review/requests/:id/claim', { params })).status).toBe(200);
    await runAdminCommand(service, ['invite-admin', email]);
    expect((await admin.call('GET /review/requests/:id', { params })).body.claim).toBeNull();
  });
});

describe('signing in', () => {
  test.each([
    { email: 'nobody@example.org' },
    { password: 'otra frase muy distinta' },
    { code: '' },
  ])('with %j is refused without naming the wrong part', async (overrides) => {
    const { signIn } = await createActiveMember();

    const { body } = await signIn(overrides);

    expect([body.code, body.errors]).toEqual(['unauthenticated', undefined]);
  });

  test('accepts an authenticator code once', async () => {
    const { signIn } = await createActiveMember();

    const responses = await Promise.all([signIn(), signIn(), signIn()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test('is limited after ten failures', async () => {
    const { signIn } = await createActiveMember();
    for (let index = 0; index < 10; index += 1) await signIn({ code: '' });

    expect((await signIn()).body.code).toBe('rate_limited');
  });
});

describe('a session', () => {
  test('ends after half an hour without a call', async () => {
    const member = await createActiveMember();
    advanceRealTime(30 * MINUTE_MS);

    expect(await getSessionStatus(member)).toBe(401);
  });

  test('in use lasts twelve hours', async () => {
    const member = await createActiveMember();
    let minutes = 0;
    while (minutes < 24 * 60 && (await getSessionStatus(member)) === 200) {
      advanceRealTime(20 * MINUTE_MS);
      minutes += 20;
    }

    expect(minutes).toBe(12 * 60);
  });

  test('ends at sign-out', async () => {
    const member = await createActiveMember();
    await member.call('DELETE /staff/session');

    expect(await getSessionStatus(member)).toBe(401);
  });

  test('follows a change of role at once', async () => {
    const { call, id } = await createActiveMember();
    expect((await call('GET /review/staff')).status).toBe(403);

    await updateMember(id, { role: 'supervisor' });

    expect((await call('GET /review/staff')).status).toBe(200);
  });
});

describe('an admin', () => {
  test('disables a member at once', async () => {
    const member = await createActiveMember();
    await updateMember(member.id, { isDisabled: true });

    expect(await getSessionStatus(member)).toBe(401);
    expect((await member.signIn()).status).toBe(401);
  });

  test.each([
    ['disabling', (id) => updateMember(id, { isDisabled: true })],
    ['resetting', resetMember],
  ])("releases a member's claims by %s them", async (_name, changeMember) => {
    const { request, reviewer } = await createClaimedCase(service);
    await changeMember(reviewer.staffId);

    const { body } = await admin.call('GET /review/requests/:id', { params: { id: request.id } });

    expect(body.claim).toBeNull();
  });

  test('enables a member again without reviving their sessions', async () => {
    const member = await createActiveMember();
    await updateMember(member.id, { isDisabled: true });
    await updateMember(member.id, { isDisabled: false });

    expect(await getSessionStatus(member)).toBe(401);
    expect((await member.signIn()).status).toBe(200);
  });

  test("replaces a member's credentials and sessions with a new invitation", async () => {
    const member = await createActiveMember();
    await resetMember(member.id);

    expect(await getSessionStatus(member)).toBe(401);
    expect((await member.signIn()).status).toBe(401);
    expect((await openInvitation(await readMailedToken(member.email))).status).toBe(200);
  });

  test.each([
    ['demoted', (id) => updateMember(id, { role: 'supervisor' })],
    ['disabled', (id) => updateMember(id, { isDisabled: true })],
    ['reset', resetMember],
  ])('cannot be %s while no other admin is active', async (_name, changeMember) => {
    await postInvitation({ role: 'admin' });

    expect((await changeMember(admin.staffId)).body.errors).toEqual([
      { path: 'id', code: 'last_admin' },
    ]);
    expect(await getSessionStatus(admin)).toBe(200);
  });

  test('remains when two disable each other at once', async () => {
    const other = await service.createStaff('admin');

    const responses = await Promise.all([
      updateMember(other.staffId, { isDisabled: true }, admin),
      updateMember(admin.staffId, { isDisabled: true }, other),
    ]);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

test("every step of a member's life is audited", async () => {
  const { call, id, signIn } = await createActiveMember();
  await call('DELETE /staff/session');
  await signIn();
  await updateMember(id, { role: 'supervisor' });
  await resetMember(id);

  const entries = await service.database
    .selectFrom('audit_entries')
    .select('action')
    .where(({ or }) => or({ actor_id: id, subject_id: id }))
    .orderBy('id')
    .execute();

  expect(entries.map(({ action }) => action)).toEqual(
    ['invited', 'joined', 'signed_out', 'signed_in', 'updated', 'reset'].map(
      (step) => `staff_${step}`,
    ),
  );
});
