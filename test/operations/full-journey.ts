import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { renderAddressProof, renderCardPhotos, renderSignature } from '../../dev/samples';
import { generatePerson, toRequestFields } from '../../dev/samples/person';
import { createApplicantActions } from '../support/applicant';
import { createCaller } from '../support/caller';
import { POLL_OPTIONS } from '../support/service-process';
import { startSignIn } from '../support/sign-in';
import { createStaff } from '../support/staff-member';

const TEXTS = {
  email: 'xochiquetzal.iturbide@example.org',
  password: 'jacarandas over the aqueduct',
  pushToken: 'ExponentPushToken[quetzalcoatlus]',
  street: 'Bougainvillea Boulevard',
  newStreet: 'Chrysanthemum Crescent',
  message: 'The bill shows another street',
  reply: 'I moved in with my granddaughter',
  note: 'Confirmed through the helpline',
  details: 'Returning to care for my brother',
};

/**
 * Takes one invented person from the hosted sign-in to a cancelled request, through every route
 * that handles personal data. Gives each personal value and credential that was sent or received.
 */
export async function runFullJourney(instance) {
  const person = generatePerson(7, { country: 'US' });
  const { tokens, authorizationCode } = await signInWithNewPassword(instance);
  const call = requireSuccess(createCaller(instance.url, tokens.access_token));
  const supervisor = await createStaff(instance, 'supervisor');

  const request = await readCardAndSubmit(call, instance.election, person);
  const params = { id: request.id };
  await reviewAndExport(requireSuccess(supervisor.call), call, request);
  for (const { url } of request.documents) assert.ok((await fetch(url)).ok);
  await call('GET /requests/:id/receipt.pdf', { params });
  await call('POST /requests/:id/cancel', {
    params,
    body: { reason: 'other', details: TEXTS.details },
  });
  await vi.waitUntil(
    () => instance.mail.messages.some(({ subject }) => /cancel/i.test(subject)),
    POLL_OPTIONS,
  );
  await call('GET /account/export');

  const { fullName, voterKey, cic, ocr, birthDate } = request.card;
  const { populationCode, email, phone } = request.person;
  return [
    ...Object.values(TEXTS),
    ...[fullName, voterKey, cic, ocr, birthDate, populationCode, email, phone.slice(-10)],
    ...[...fullName.split(' '), request.address.city].filter((word) => word.length >= 6),
    ...[supervisor.email, supervisor.token, tokens.access_token, tokens.refresh_token],
    authorizationCode,
    new URL(request.documents[0].url).searchParams.get('signature'),
  ];
}

function requireSuccess(call) {
  return async (name, options) => {
    const response = await call(name, options);
    assert.ok(response.status < 300, `${name}: ${JSON.stringify(response.body)}`);
    return response;
  };
}

async function signInWithNewPassword(instance) {
  const { visit, requestCode, redeemCode } = await startSignIn(instance);
  await visit('/code', { code: await requestCode(TEXTS.email, '/reset') });
  const redirect = await visit('/new-password', { password: TEXTS.password });
  return {
    tokens: await redeemCode(redirect),
    authorizationCode: redirect.url.searchParams.get('code'),
  };
}

async function readCardAndSubmit(call, election, person) {
  const { uploadFile, submitRequest } = createApplicantActions(call, election.id);
  const consentVersion = election.privacyNotice.version;
  await call('PATCH /account', { body: { consentVersion, pushToken: TEXTS.pushToken } });

  const id = randomUUID();
  const { front, back } = await renderCardPhotos({ seed: 7, tier: 'scan', person });
  const files = {
    card_front: front,
    card_back: back,
    address_proof: await renderAddressProof(person, { format: 'pdf' }),
    signature: await renderSignature(person),
  };
  const documents = [];
  for (const [kind, content] of Object.entries(files)) {
    documents.push({ kind, mediaId: await uploadFile(id, kind, content) });
  }

  const [frontImageId, backImageId] = documents.map(({ mediaId }) => mediaId);
  const reading = await call('POST /card-readings', { body: { frontImageId, backImageId } });
  assert.equal(reading.body.fields.cic, person.card.cic);

  const fields = toRequestFields(person);
  const address = { ...fields.address, street: TEXTS.street };
  return submitRequest({ id, ...fields, address, documents });
}

async function reviewAndExport(callAsStaff, callAsApplicant, { id, card, electionId, modality }) {
  const params = { id };
  const takeAction = async (action, body) =>
    (await callAsStaff(`POST /review/requests/:id/${action}`, { params, body })).body;

  await callAsStaff('POST /review/search', { body: { text: card.fullName } });
  const observed = await takeAction('observations', {
    version: (await takeAction('claim')).version,
    observations: [
      { target: 'address.street', reasonCode: 'data_differs', message: TEXTS.message },
    ],
  });
  await callAsApplicant('POST /requests/:id/responses', {
    params,
    body: {
      version: observed.version,
      changes: { 'address.street': TEXTS.newStreet },
      replies: [{ observationId: observed.observations[0].id, reply: TEXTS.reply }],
    },
  });
  await takeAction('notes', { text: TEXTS.note });
  await takeAction('accept', { version: (await takeAction('claim')).version });

  const list = await callAsStaff('GET /review/elections/:id/accepted.csv', {
    params: { id: electionId },
    query: { modality },
  });
  assert.ok(list.body.includes(TEXTS.newStreet));
}
