import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPageImage } from '../../../../../test/support/files';
import { useTestService } from '../../../../../test/support/service';
import { insertCardReading } from '../card-readings/card-reading-store';

const service = useTestService();

async function submitRequest(overrides = {}) {
  return (await service.createApplicant()).submitRequest(overrides);
}

async function submitWithFile(kind, file, overrides = {}) {
  const applicant = await service.createApplicant();
  const body = await applicant.prepareSubmission(overrides);
  body.documents.find((document) => document.kind === kind).mediaId = await applicant.uploadFile(
    body.id,
    kind,
    file,
  );
  return (await applicant.call('POST /requests', { body })).body;
}

async function readChecks({ id }) {
  const reviewer = await service.createStaff();
  return (await reviewer.call('GET /review/requests/:id', { params: { id } })).body.checks;
}

test('a clean case fails no check', async () => {
  expect(await readChecks(await submitRequest())).toEqual([]);
});

test('a warning that the applicant saw is a check', async () => {
  const request = await submitRequest({ address: { postalCode: '123' } });

  expect(await readChecks(request)).toEqual([
    { code: 'postal_code_pattern', target: 'address.postalCode' },
  ]);
});

test('a blank signature is a check', async () => {
  const blankPage = await sharp({
    create: { width: 600, height: 300, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();

  expect(await readChecks(await submitWithFile('signature', blankPage))).toEqual([
    { code: 'blank', target: 'signature' },
  ]);
});

test.each([
  ['card', 'voterKey'],
  ['person', 'populationCode'],
])('the same %s.%s in another active request links to that request', async (section, field) => {
  const first = await submitRequest();
  const { id, folio } = await submitRequest({ [section]: { [field]: first[section][field] } });

  expect(await readChecks(first)).toEqual([
    {
      code: 'duplicate_voter',
      target: `${section}.${field}`,
      otherRequest: { id, folio, status: 'submitted' },
    },
  ]);
});

test('a cancelled request is not a duplicate', async () => {
  const first = await submitRequest();
  const applicant = await service.createApplicant();
  const { id } = await applicant.submitRequest({ card: { voterKey: first.card.voterKey } });
  await applicant.call('POST /requests/:id/cancel', {
    params: { id },
    body: { reason: 'duplicate' },
  });

  expect(await readChecks(first)).toEqual([]);
});

test.each([
  ['SAMPLE  AVENUE', true, 640],
  ['Another Street', false, 650],
])(
  'a file reused from %j says whether the address is shared: %s',
  async (street, sharesAddress, width) => {
    const bill = await createPageImage(width, 800).jpeg().toBuffer();
    const address = { street: 'Sample Avenue', number: '45', unit: null, city: 'Chicago' };
    const first = await submitWithFile('address_proof', bill, { address });
    const second = await submitWithFile('address_proof', bill, { address: { ...address, street } });

    expect(await readChecks(first)).toMatchObject([
      {
        code: 'reused_document',
        target: 'address_proof',
        otherRequest: { id: second.id },
        sharesAddress,
      },
    ]);
  },
);

test('a typed value that differs from the card reading by more than case is a check', async () => {
  const request = await submitRequest();
  const { frontImageId, backImageId, fullName } = request.card;
  const reading = {
    fields: { fullName: fullName.toLowerCase(), cic: '000000000' },
    unsure: ['cic'],
    advice: [],
  };
  await insertCardReading(service.database, service.collaborators.sealer, {
    frontImageId,
    backImageId,
    reading,
    readAt: new Date(),
  });

  expect(await readChecks(request)).toEqual([
    {
      code: 'reading_differs',
      target: 'card.cic',
      reading: { value: '000000000', isUnsure: true },
    },
  ]);
});
