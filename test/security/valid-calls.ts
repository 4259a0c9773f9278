import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@voter/rules';
import { TOTP } from 'otpauth';
import { inviteAdmin } from '../../apps/case-service/src/features/staff/invite-staff';
import { createSystemCall } from '../../apps/case-service/src/infra/http/principal';
import { buildDemoElection } from '../../dev/demo/election';
import { createClaimedCase } from '../support/cases';
import { createPageImage, createPdf } from '../support/files';
import { createEmail } from '../support/sign-in';
import { sendUpload } from '../support/upload';

const PASSWORD = 'a long enough password';
const CHANGES = {
  'card.fullName': 'PRUEBA EJEMPLO ANA',
  'card.birthDate': '1970-01-02',
  'card.validityYear': 2035,
  'person.email': 'ana@example.org',
  'person.phone': '+12135550123',
  'address.country': 'US',
};
const getLaterInstant = (dayCount) => addMilliseconds(new Date(), dayCount * DAY_MS).toISOString();
const OBSERVATIONS = Object.keys(CHANGES).map((target) => ({ target, reasonCode: 'data_differs' }));
const OBSERVE = ['observations', { observations: OBSERVATIONS }];
const REJECTION = { reasonCode: 'not_eligible', note: 'Note' };

const asApplicant =
  (buildInput = () => ({})) =>
  async (service) => {
    const applicant = await service.createApplicant();
    return { token: applicant.token, ...(await buildInput(applicant, service)) };
  };

const asAdmin =
  (buildInput = () => ({})) =>
  async (service) => ({
    token: (await service.createStaff('admin')).token,
    ...(await buildInput(service)),
  });

const onElection = (input) =>
  asAdmin(({ election }) => ({ params: { id: election.id }, ...input }));

const onMember = (body) =>
  asAdmin(async (service) => ({ params: { id: (await service.createStaff()).staffId }, body }));

/** `caller` is the case's applicant or reviewer, or a supervisor. `firstAction` sets the status. */
const onCase =
  (caller, buildBody?, firstAction = ['claim']) =>
  async (service) => {
    const claimedCase = await createClaimedCase(service);
    const request = await claimedCase.takeAction(...firstAction);
    const { token } = claimedCase[caller] ?? (await service.createStaff(caller));
    const body = buildBody && {
      version: request.version,
      ...(await buildBody(request, claimedCase)),
    };
    return { token, params: { id: request.id }, ...(body && { body }) };
  };

async function openInvitation({ call, collaborators }) {
  const invitee = { name: 'Ana', email: createEmail(), locale: 'es' };
  const token = await inviteAdmin(collaborators, createSystemCall(new Date()), invitee);
  const { body } = await call('POST /staff/invitation/open', { body: { token } });
  const authenticator = new TOTP({ secret: body.authenticatorSecret });
  const acceptance = { token, password: PASSWORD, code: authenticator.generate() };
  return { email: invitee.email, authenticator, acceptance };
}

/** For each endpoint, creates the records for a call that succeeds, and gives its token and input. */
export const validCalls = {
  'GET /elections/current': () => ({}),
  'GET /account': asApplicant(),
  'GET /account/export': asApplicant(),
  'DELETE /account': asApplicant(),
  'PATCH /account': asApplicant((_applicant, { election }) => ({
    body: { consentVersion: election.privacyNotice.version, locale: 'en', pushToken: randomUUID() },
  })),
  'POST /uploads': asApplicant(async () => {
    const file = new Blob([await createPageImage().jpeg().toBuffer()]);
    return { body: { requestId: randomUUID(), kind: 'signature', file } };
  }),
  'GET /media/:id': asApplicant(async (applicant) => {
    const { mediaId, url } = (await sendUpload(applicant)).body;
    return { params: { id: mediaId }, query: Object.fromEntries(new URL(url).searchParams) };
  }),
  'POST /card-readings': asApplicant(async (applicant) => {
    const mediaId = await applicant.uploadFile(randomUUID(), 'card_front', await createPdf());
    return { body: { frontImageId: mediaId, backImageId: mediaId } };
  }),
  'POST /locations/reverse-geocode': asApplicant(() => ({ body: { lat: 34.05, lng: -118.24 } })),
  'POST /requests': asApplicant(async (applicant) => ({
    body: await applicant.prepareSubmission({ address: { lat: 34.05, lng: -118.24 } }),
  })),
  'GET /requests': asApplicant(),
  'DELETE /requests/:id': asApplicant(() => ({ params: { id: randomUUID() } })),
  'GET /requests/:id': onCase('applicant'),
  'GET /requests/:id/receipt.pdf': onCase('applicant'),
  'PATCH /requests/:id': onCase(
    'applicant',
    async ({ id }, { applicant }) => ({
      changes: { ...CHANGES, signature: await applicant.uploadFile(id, 'signature') },
    }),
    ['unlock', { fields: [...Object.keys(CHANGES), 'signature'] }],
  ),
  'POST /requests/:id/responses': onCase(
    'applicant',
    ({ observations }) => ({
      changes: CHANGES,
      replies: [{ observationId: observations.at(-1).id, reply: 'Reply' }],
    }),
    OBSERVE,
  ),
  'POST /requests/:id/cancel': onCase('applicant', () => ({ reason: 'other', details: 'Details' })),

  'GET /review/requests/:id': onCase('reviewer'),
  'POST /review/requests/:id/claim': onCase('reviewer'),
  'POST /review/requests/:id/release': onCase('reviewer'),
  'POST /review/requests/:id/observations': onCase('reviewer', () => ({
    observations: [{ ...OBSERVATIONS[0], message: 'Note', dueAt: getLaterInstant(10) }],
  })),
  'POST /review/requests/:id/unlock': onCase('reviewer', () => ({ fields: ['signature'] })),
  'POST /review/requests/:id/accept': onCase('reviewer', () => ({})),
  'POST /review/requests/:id/reject': onCase('reviewer', () => REJECTION),
  'POST /review/requests/:id/revoke': onCase('supervisor', () => REJECTION, ['accept']),
  'POST /review/requests/:id/extend': onCase(
    'supervisor',
    () => ({ dueAt: getLaterInstant(20) }),
    OBSERVE,
  ),
  'POST /review/requests/:id/withdraw': onCase(
    'supervisor',
    ({ observations }) => ({ observationId: observations[0].id }),
    OBSERVE,
  ),
  'POST /review/requests/:id/notes': onCase('reviewer', () => ({ text: 'Note' })),
  'POST /review/requests/:id/resend': onCase('reviewer', async ({ id }, { reviewer }) => {
    const { body } = await reviewer.call('GET /review/requests/:id', { params: { id } });
    return { noticeId: body.notices[0].id };
  }),
  'GET /review/queues': asAdmin(),
  'GET /review/queues/:queue': asAdmin(() => ({
    params: { queue: 'new' },
    query: { cursor: `1_${randomUUID()}` },
  })),
  'POST /review/next-case': asAdmin(() => ({ body: { queue: 'new' } })),
  'POST /review/search': asAdmin(({ election }) => ({
    body: {
      text: 'Ana',
      electionId: election.id,
      status: 'submitted',
      modality: 'abroad_postal',
      country: 'US',
      cursor: `1_${randomUUID()}`,
    },
  })),
  'GET /review/audit': asAdmin(() => ({
    query: { requestId: randomUUID(), actorId: randomUUID(), cursor: '1' },
  })),

  'GET /review/elections': asAdmin(),
  'GET /review/elections/:id/dashboard': onElection(),
  'GET /review/elections/:id/exports': onElection(),
  'GET /review/elections/:id/accepted.csv': asAdmin(async ({ createStaff, election }) => {
    const input = { params: { id: election.id }, query: { modality: 'abroad_postal' } };
    await (await createStaff('supervisor')).call('GET /review/elections/:id/accepted.csv', input);
    return { ...input, query: { ...input.query, since: 1 } };
  }),
  'PUT /admin/elections/:id': asAdmin(() => ({
    params: { id: randomUUID() },
    body: buildDemoElection(new Date()),
  })),
  'POST /admin/elections/:id/make-current': onElection(),

  'GET /staff/session': asAdmin(),
  'DELETE /staff/session': asAdmin(),
  'GET /review/staff': asAdmin(),
  'POST /admin/staff': asAdmin(() => ({
    body: { name: 'Ana', email: createEmail(), role: 'reviewer', locale: 'en' },
  })),
  'PATCH /admin/staff/:id': onMember({ role: 'supervisor', isDisabled: false }),
  'POST /admin/staff/:id/reset': onMember({}),
  'POST /staff/invitation/open': async (service) => ({
    body: { token: (await openInvitation(service)).acceptance.token },
  }),
  'POST /staff/invitation/accept': async (service) => ({
    body: (await openInvitation(service)).acceptance,
  }),
  'POST /staff/session': async (service) => {
    const { email, authenticator, acceptance } = await openInvitation(service);
    await service.call('POST /staff/invitation/accept', { body: acceptance });
    const code = authenticator.generate({ timestamp: Date.now() + 1000 * authenticator.period });
    return { body: { email, password: PASSWORD, code } };
  },
};
