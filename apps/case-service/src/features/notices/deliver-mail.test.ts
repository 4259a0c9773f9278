import { randomUUID } from 'node:crypto';
import { DAY_MS, formatInstant, wording } from '@voter/rules';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';
import { mailDelivery } from './deliver-mail';
import { insertNotice, listNotices } from './notice-store';
import { leaseDueNotices } from './outbox-store';

const service = useTestService();

const observations = [
  { target: 'signature', reasonCode: 'signature_differs' },
  { target: 'address_proof', reasonCode: 'too_old', message: 'Es de <b>marzo</b>' },
];

async function deliverMailTo({ email }) {
  await service.runDueJobs();
  return service.mail.messages.filter(({ to }) => to === email);
}

const deliverLastMailTo = async (applicant) => (await deliverMailTo(applicant)).at(-1);
const deliverTitlesTo = async (applicant) =>
  (await deliverMailTo(applicant)).map(({ text }) => text.split('\n')[0]);

async function createSubmittedRequest() {
  const applicant = await service.createApplicant();
  return { applicant, request: await applicant.submitRequest() };
}

test('a notice goes to the sign-in address, not to the contact address', async () => {
  const { applicant, request } = await createSubmittedRequest();

  expect(await deliverMailTo(applicant)).toHaveLength(1);
  expect(await deliverMailTo(request.person)).toEqual([]);
});

test('a notice gives the folio, the helpline and a link to the request', async () => {
  const { applicant, request } = await createSubmittedRequest();

  const { text } = await deliverLastMailTo(applicant);

  expect(text).toContain(request.folio);
  expect(text).toContain(service.election.authority.phones[0].number);
  expect(text).toContain(`${service.url}/app/requests/${request.id}\n`);
});

test("a notice is in the account's language", async () => {
  const { applicant } = await createSubmittedRequest();
  await applicant.call('PATCH /account', { body: { locale: 'en' } });

  expect(await deliverTitlesTo(applicant)).toEqual(['We received your request']);
});

test.each(['text', 'html'])(
  'the %s part names each defect, its remedy and the deadline',
  async (part) => {
    const { applicant, takeAction } = await createClaimedCase(service);
    const request = await takeAction('observations', { observations });
    const { reasons, targets } = wording.es;

    const content = (await deliverLastMailTo(applicant))[part];

    for (const { target, reasonCode } of observations) {
      expect(content).toContain(`${targets[target]}: ${reasons[reasonCode].title}`);
      expect(content).toContain(reasons[reasonCode].remedy);
    }
    expect(content).toContain(
      formatInstant(request.observations[0].dueAt, 'es', 'America/Mexico_City'),
    );
    expect(content).toContain(`/requests/${request.id}/observations`);
  },
);

test("a reviewer's note stays text in the HTML part", async () => {
  const { applicant, takeAction } = await createClaimedCase(service);
  await takeAction('observations', { observations });

  expect((await deliverLastMailTo(applicant)).html).toContain('Es de &lt;b&gt;marzo&lt;/b&gt;');
});

test('an unlock names the fields and links to the edit screen', async () => {
  const { applicant, takeAction } = await createClaimedCase(service);
  const { id } = await takeAction('unlock', { fields: ['address.postalCode'] });

  const { text } = await deliverLastMailTo(applicant);

  expect(text).toContain('Código postal');
  expect(text).toContain(`/requests/${id}/edit`);
});

test('a rejection names its reason', async () => {
  const { applicant, takeAction } = await createClaimedCase(service);
  await takeAction('reject', { reasonCode: 'not_eligible' });

  expect((await deliverLastMailTo(applicant)).text).toContain(
    wording.es.reasons.not_eligible.problem,
  );
});

test('a rejection for want of an answer names the defects again', async () => {
  const { applicant, takeAction } = await createClaimedCase(service);
  await takeAction('observations', { observations });
  await service.runDueJobs();
  service.clock.moveTo(new Date(Date.now() + 11 * DAY_MS));

  const { text } = await deliverLastMailTo(applicant);

  expect(text).toContain(wording.es.reasons.unanswered.title);
  expect(text).toContain(wording.es.reasons.signature_differs.title);
});

test('a mail outage delays notices, which then arrive once and in order', async () => {
  await service.mail.stop();
  onTestFinished(() => service.mail.restart());
  const { applicant, takeAction } = await createClaimedCase(service);
  await takeAction('accept');
  expect(await deliverMailTo(applicant)).toEqual([]);

  await service.mail.restart();

  expect(await deliverTitlesTo(applicant)).toEqual([
    'Recibimos su solicitud',
    'Su solicitud está en revisión',
    'Su solicitud fue aceptada',
  ]);
});

test('two instances send each notice once', async () => {
  const { applicant } = await createClaimedCase(service);
  const other = await service.startInstance();

  await Promise.all([service.runDueJobs(), other.runDueJobs()]);

  expect(await deliverMailTo(applicant)).toHaveLength(2);
});

test('a notice that a killed process had leased is sent when the lease ends', async () => {
  const { applicant, request } = await createSubmittedRequest();
  await leaseDueNotices(service.database, 'email', 100);
  expect(await deliverMailTo(applicant)).toEqual([]);

  await service.database
    .updateTable('notices')
    .set((expression) => ({ email_due_at: expression('email_due_at', '+', '-30 seconds') }))
    .where('request_id', '=', request.id)
    .execute();

  expect(await deliverMailTo(applicant)).toHaveLength(1);
});

test('a message that the server refuses for good is recorded and blocks no later one', async () => {
  const { request } = await createClaimedCase(service);
  const sendMail = vi.fn().mockResolvedValueOnce('refused').mockResolvedValue('sent');
  const instance = await service.startInstance({ mailer: { sendMail, close: vi.fn() } });

  await instance.runDueJobs();

  const notices = await listNotices(service.database, request.id);
  expect(notices.map(({ email }) => email.outcome)).toEqual(['failed', 'sent']);
});

test('a reviewer sends a notice again, once for one idempotency key', async () => {
  const { applicant, request, reviewer } = await createClaimedCase(service);
  const [{ id: noticeId }] = await listNotices(service.database, request.id);
  const options = { params: { id: request.id }, body: { noticeId }, idempotencyKey: randomUUID() };

  await reviewer.call('POST /review/requests/:id/resend', options);
  await reviewer.call('POST /review/requests/:id/resend', options);

  expect((await deliverTitlesTo(applicant)).slice(2)).toEqual(['Recibimos su solicitud']);
});

test('the acceptance of a revoked request cannot be sent again', async () => {
  const { reviewer, takeAction } = await createClaimedCase(service);
  const { id } = await takeAction('accept');
  const { id: noticeId } = (await listNotices(service.database, id)).at(-1);
  await takeAction('revoke', { reasonCode: 'duplicate' }, await service.createStaff('supervisor'));

  const { body } = await reviewer.call('POST /review/requests/:id/resend', {
    params: { id },
    body: { noticeId },
  });

  expect(body.code).toBe('wrong_status');
});

test('an erased account gets no more mail', async () => {
  const { applicant, takeAction } = await createClaimedCase(service);
  const { id } = await takeAction('reject', { reasonCode: 'not_eligible' });
  await applicant.call('DELETE /account');

  expect(await deliverMailTo(applicant)).toEqual([]);
  expect((await listNotices(service.database, id)).at(-1).email.outcome).toBe('skipped');
});

test('a pass that must yield still sends one batch', async () => {
  await service.runDueJobs();
  const { applicant, request } = await createSubmittedRequest();
  // A batch takes only the oldest pending notice of a request.
  await insertNotice(service.database, {
    requestId: request.id,
    kind: 'accepted',
    createdAt: new Date(),
  });

  await mailDelivery.run(service.collaborators, new AbortController().signal, () => true);

  expect(service.mail.messages.filter(({ to }) => to === applicant.email)).toHaveLength(1);
});
