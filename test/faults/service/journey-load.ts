import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { documentKinds, isDocumentRequired } from '@voter/rules';
import { buildUploadForm } from '../../../dev/demo/demo-client';
import { generatePerson, toRequestFields } from '../../../dev/samples/person';
import { issueToken } from '../../../dev/stand-ins/token-issuer';
import { createCaller } from '../../support/caller';
import { createPageImage } from '../../support/files';
import { createRetryingClient } from './retrying-client';

const CONCURRENT_JOURNEY_COUNT = 6;
const MODALITY = 'abroad_postal';

/** Runs journeys against `instanceUrls`, several at once, until `stop`. */
export async function startJourneyLoad(service, instanceUrls: string[]) {
  const events = new EventEmitter();
  const createClient = (token) =>
    createRetryingClient(instanceUrls, token, () => events.emit('acknowledged'));
  const reviewer = createClient((await service.createStaff('reviewer')).token);
  const journeys = [];
  let startedCount = 0;
  let isStopping = false;

  async function repeatJourneys() {
    while (!isStopping) {
      startedCount += 1;
      journeys.push(await runJourney(service, { createClient, reviewer, seed: startedCount }));
    }
  }
  const completion = Promise.all(Array.from({ length: CONCURRENT_JOURNEY_COUNT }, repeatJourneys));

  return {
    async waitForWrites(writeCount: number) {
      for (let index = 0; index < writeCount; index += 1) {
        await Promise.race([once(events, 'acknowledged'), completion]);
      }
    },
    /** Finishes the journeys in progress, and gives what was acknowledged in each journey. */
    async stop() {
      isStopping = true;
      await completion;
      return journeys;
    },
  };
}

async function runJourney({ url, collaborators, election }, { createClient, reviewer, seed }) {
  const id = randomUUID();
  const params = { id };
  const email = `${id}@example.org`;
  const pushToken = `ExponentPushToken[${id}]`;
  const reply = `Reply ${seed}`;
  const token = await issueToken(collaborators, { sub: id, email });
  const applicant = createClient(token);
  const files = [];

  async function uploadDocument(kind) {
    // The size identifies the file after the service has re-encoded it.
    const size = { width: 200 + seed, height: 150 + files.length };
    const content = await createPageImage(size.width, size.height).jpeg().toBuffer();
    const { mediaId } = await applicant.upload(buildUploadForm(id, kind, content));
    files.push({ mediaId, ...size });
    return { kind, mediaId };
  }

  const consentVersion = election.privacyNotice.version;
  await applicant.call('PATCH /account', { body: { consentVersion, pushToken } });
  const documents = [];
  for (const kind of documentKinds) {
    if (isDocumentRequired(kind, MODALITY)) documents.push(await uploadDocument(kind));
  }
  const fields = toRequestFields(generatePerson(seed));
  const { folio } = await applicant.call('POST /requests', {
    body: { id, electionId: election.id, modality: MODALITY, ...fields, documents },
  });

  const claimed = await reviewer.call('POST /review/requests/:id/claim', { params, body: {} });
  const observations = [{ target: 'address_proof', reasonCode: 'too_old' }];
  const observed = await reviewer.call('POST /review/requests/:id/observations', {
    params,
    body: { version: claimed.version, observations },
  });

  const changes = { address_proof: (await uploadDocument('address_proof')).mediaId };
  const replies = [{ observationId: observed.observations[0].id, reply }];
  const { version } = await applicant.call('POST /requests/:id/responses', {
    params,
    body: { version: observed.version, changes, replies },
  });
  await reviewer.call('POST /review/requests/:id/claim', { params, body: {} });
  await reviewer.call('POST /review/requests/:id/accept', { params, body: { version } });

  return { id, folio, email, pushToken, reply, files, call: createCaller(url, token) };
}
