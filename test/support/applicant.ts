import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { documentKinds, isAbroad, isDocumentRequired, type DocumentKind } from '@voter/rules';
import { buildUploadForm } from '../../dev/demo/demo-client';
import { generatePerson, toRequestFields } from '../../dev/samples/person';
import { issueToken } from '../../dev/stand-ins/token-issuer';
import { createCaller } from './caller';
import { createPageImage } from './files';

let personCount = 0;
let imageCount = 0;

/** `hasConsented: false` gives an account as it is just after its first sign-in. */
export async function createApplicant(
  { url, collaborators, election },
  { sub = randomUUID(), email = `${sub}@example.org`, hasConsented = true } = {},
) {
  const token = await issueToken(collaborators, { sub, email });
  const call = createCaller(url, token);
  const body = hasConsented ? { consentVersion: election.privacyNotice.version } : {};
  const response = await call('PATCH /account', { body });
  assert.equal(response.status, 200, JSON.stringify(response.body));
  return {
    accountId: response.body.id,
    email,
    token,
    call,
    ...createApplicantActions(call, election.id),
  };
}

/** The steps of an applicant's journey. Each asserts that it succeeded. */
export function createApplicantActions(call: ReturnType<typeof createCaller>, electionId: string) {
  async function uploadFile(requestId: string, kind: DocumentKind, content?: Buffer) {
    const body = buildUploadForm(requestId, kind, content ?? (await createDistinctImage()));
    const response = await call('POST /uploads', { body });
    assert.equal(response.status, 201, JSON.stringify(response.body));
    return response.body.mediaId;
  }

  /** Builds a valid body for a new invented person. `card`, `person` and `address` are merged in. */
  async function prepareSubmission({
    id = randomUUID(),
    modality = 'abroad_postal',
    card,
    person,
    address,
    ...overrides
  } = {}) {
    personCount += 1;
    const country = isAbroad(modality) ? 'US' : 'MX';
    const fields = toRequestFields(generatePerson(personCount, { country }));
    const kinds = documentKinds.filter((kind) => isDocumentRequired(kind, modality));
    const uploadDocuments = () =>
      Promise.all(kinds.map(async (kind) => ({ kind, mediaId: await uploadFile(id, kind) })));
    return {
      id,
      electionId,
      modality,
      card: { ...fields.card, ...card },
      person: { ...fields.person, ...person },
      address: { ...fields.address, ...address },
      documents: overrides.documents ?? (await uploadDocuments()),
      ...overrides,
    };
  }

  async function readRequest(id: string) {
    const response = await call('GET /requests/:id', { params: { id } });
    assert.equal(response.status, 200, JSON.stringify(response.body));
    return response.body;
  }

  /** Gives the whole request. */
  async function submitRequest(overrides = {}) {
    const response = await call('POST /requests', { body: await prepareSubmission(overrides) });
    assert.equal(response.status, 201, JSON.stringify(response.body));
    return readRequest(response.body.id);
  }

  return { uploadFile, prepareSubmission, readRequest, submitRequest };
}

/** Each image has its own size, so that no two count as a reused document. */
function createDistinctImage() {
  imageCount += 1;
  return createPageImage(200 + (imageCount % 100), 150 + Math.floor(imageCount / 100))
    .jpeg()
    .toBuffer();
}
