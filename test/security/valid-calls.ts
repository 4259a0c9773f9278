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

const defineApplicantCall =
  (buildInput = () => ({})) =>
  async (service) => {
    const applicant = await service.createApplicant();
    return { token: applicant.token, ...(await buildInput(applicant, service)) };
  };

const defineAdminCall =
  (buildInput = () => ({})) =>
  async (service) => ({
    token: (await service.createStaff('admin')).token,
    ...(await buildInput(service)),
  });

const defineElectionCall = (input) =>
  defineAdminCall(({ election }) => ({ params: { id: election.id }, ...input }));

const defineMemberCall = (body) =>
  defineAdminCall(async (service) => ({
    params: { id: (await service.createStaff()).staffId },
    body,
  }));

/** `caller` is the case's applicant or reviewer, or a supervisor. `firstAction` sets the status. */
const defineCaseCall =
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
  'GET /account': defineApplicantCall(),
  'GET /account/export': defineApplicantCall(),
  'DELETE /account': defineApplicantCall(),
  'PATCH /account': defineApplicantCall((_applicant, { election }) => ({
    body: { consentVersion: election.privacyNotice.version, locale: 'en', pushToken: randomUUID() },
  })),
  'POST /uploads': defineApplicantCall(async () => {
    const file = new Blob([await createPageImage().jpeg().toBuffer()]);
    return { body: { requestId: randomUUID(), kind: 'signature', file } };
  }),
  'GET /media/:id': defineApplicantCall(async (applicant) => {
    const { mediaId, url } = (await sendUpload(applicant)).body;
    return { params: { id: mediaId }, query: Object.fromEntries(new URL(url).searchParams) };
  }),
  'POST /card-readings': defineApplicantCall(async (applicant) => {
    const mediaId = await applicant.uploadFile(randomUUID(), 'card_front', await createPdf());
    return { body: { frontImageId: mediaId, backImageId: mediaId } };
  }),
  'POST /locations/reverse-geocode': defineApplicantCall(() => ({
    body: { lat: 34.05, lng: -118.24 },
  })),
  'POST /requests': defineApplicantCall(async (applicant) => ({
    body: await applicant.prepareSubmission({ address: { lat: 34.05, lng: -118.24 } }),
  })),
  'GET /requests': defineApplicantCall(),
  'DELETE /requests/:id': defineApplicantCall(() => ({ params: { id: randomUUID() } })),
  'GET /requests/:id': defineCaseCall('applicant'),
  'GET /requests/:id/receipt.pdf': defineCaseCall('applicant'),
  'PATCH /requests/:id': defineCaseCall(
    'applicant',
    async ({ id }, { applicant }) => ({
      changes: { ...CHANGES, signature: await applicant.uploadFile(id, 'signature') },
    }),
    ['unlock', { fields: [...Object.keys(CHANGES), 'signature'] }],
  ),
  'POST /requests/:id/responses': defineCaseCall(
    'applicant',
    ({ observations }) => ({
      changes: CHANGES,
      replies: [{ observationId: observations.at(-1).id, reply: 'Reply' }],
    }),
    OBSERVE,
  ),
  'POST /requests/:id/cancel': defineCaseCall('applicant', () => ({
    reason: 'other',
    details: 'Details',
  })),

  'GET /review/requests/:id': defineCaseCall('reviewer'),
  'POST /review/requests/:id/claim': defineCaseCall('reviewer'),
  'POST /review/requests/:id/release': defineCaseCall('reviewer'),
  'POST /review/requests/:id/observations': defineCaseCall('reviewer', () => ({
    observations: [{ ...OBSERVATIONS[0], message: 'Note', dueAt: getLaterInstant(10) }],
  })),
  'POST /review/requests/:id/unlock': defineCaseCall('reviewer', () => ({ fields: ['signature'] })),
  'POST /review/requests/:id/accept': defineCaseCall('reviewer', () => ({})),
  'POST /review/requests/:id/reject': defineCaseCall('reviewer', () => REJECTION),
  'POST /review/requests/:id/revoke': defineCaseCall('supervisor', () => REJECTION, ['accept']),
  'POST /review/requests/:id/extend': defineCaseCall(
    'supervisor',
    () => ({ dueAt: getLaterInstant(20) }),
    OBSERVE,
  ),
  'POST /review/requests/:id/withdraw': defineCaseCall(
    'supervisor',
    ({ observations }) => ({ observationId: observations[0].id }),
    OBSERVE,
  ),
  'POST /review/requests/:id/notes': defineCaseCall('reviewer', () => ({ text: 'Note' })),
  'POST /review/requests/:id/resend': defineCaseCall('reviewer', async ({ id }, { reviewer }) => {
    const { body } = await reviewer.call('GET /review/requests/:id', { params: { id } });
    return { noticeId: body.notices[0].id };
  }),
  'GET /review/queues': defineAdminCall(),
  'GET /review/queues/:queue': defineAdminCall(() => ({
    params: { queue: 'new' },
    query: { cursor: `1_${randomUUID()}` },
  })),
  'POST /review/reservation': defineAdminCall(() => ({ body: { queue: 'new' } })),
  'POST /review/next-case': defineAdminCall(() => ({ body: { queue: 'new' } })),
  'POST /review/search': defineAdminCall(({ election }) => ({
    body: {
      text: 'Ana',
      electionId: election.id,
      status: 'submitted',
      modality: 'abroad_postal',
      country: 'US',
      cursor: `1_${randomUUID()}`,
    },
  })),
  'GET /review/audit': defineAdminCall(() => ({
    query: { requestId: randomUUID(), actorId: randomUUID(), cursor: '1' },
  })),

  'GET /review/elections': defineAdminCall(),
  'GET /review/elections/:id/dashboard': defineElectionCall(),
  'GET /review/elections/:id/exports': defineElectionCall(),
  'GET /review/elections/:id/accepted.csv': defineAdminCall(async ({ createStaff, election }) => {
    const input = { params: { id: election.id }, query: { modality: 'abroad_postal' } };
    await (await createStaff('supervisor')).call('GET /review/elections/:id/accepted.csv', input);
    return { ...input, query: { ...input.query, since: 1 } };
  }),
  'PUT /admin/elections/:id': defineAdminCall(() => ({
    params: { id: randomUUID() },
    body: buildDemoElection(new Date()),
  })),
  'POST /admin/elections/:id/make-current': defineElectionCall(),

  'GET /staff/session': defineAdminCall(),
  'DELETE /staff/session': defineAdminCall(),
  'GET /review/staff': defineAdminCall(),
  'POST /admin/staff': defineAdminCall(() => ({
    body: { name: 'Ana', email: createEmail(), role: 'reviewer', locale: 'en' },
  })),
  'PATCH /admin/staff/:id': defineMemberCall({ role: 'supervisor', isDisabled: false }),
  'POST /admin/staff/:id/reset': defineMemberCall({}),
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
