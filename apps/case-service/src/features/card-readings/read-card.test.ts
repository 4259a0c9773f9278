import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { renderCardPhotos } from '../../../../../dev/samples';
import { createCaller } from '../../../../../test/support/caller';
import { createPdf } from '../../../../../test/support/files';
import { useTestService } from '../../../../../test/support/service';

const EMPTY_READING = { fields: {}, unsure: [], advice: [] };

const service = useTestService();
let applicant, photos;
beforeAll(async () => {
  applicant = await service.createApplicant();
  photos = await renderCardPhotos({ seed: 1, tier: 'scan' });
});

async function uploadCard({ front, back } = photos, requestId = randomUUID()) {
  return {
    frontImageId: await applicant.uploadFile(requestId, 'card_front', front),
    backImageId: await applicant.uploadFile(requestId, 'card_back', back),
  };
}

const readCard = (body, call = applicant.call) => call('POST /card-readings', { body });

function listReadingRows({ frontImageId }) {
  const readings = service.database.selectFrom('card_readings').selectAll();
  return readings.where('front_image_id', '=', frontImageId).execute();
}

/** Gives the applicant's caller for another instance, whose reader answers as `overrides` say. */
async function startInstanceWithReader(overrides) {
  const cardReader = { isFull: () => false, close: async () => undefined, ...overrides };
  const { url } = await service.startInstance({ cardReader, settings: { publicUrl: service.url } });
  return createCaller(url, applicant.token);
}

test('the codes are read from the two uploaded photos', async () => {
  const { voterKey, cic, ocr } = photos.expected;
  expect((await readCard(await uploadCard())).body.fields).toMatchObject({ voterKey, cic, ocr });
});

test('a reading is kept sealed', async () => {
  const imageIds = await uploadCard();
  await readCard(imageIds);
  const [row] = await listReadingRows(imageIds);
  expect(row.sealed_reading.includes(photos.expected.voterKey)).toBe(false);
});

test('a reading is deleted with its draft', async () => {
  const id = randomUUID();
  const imageIds = await uploadCard(photos, id);
  await readCard(imageIds);
  await applicant.call('DELETE /requests/:id', { params: { id } });
  expect(await listReadingRows(imageIds)).toEqual([]);
});

test('a PDF gives an empty reading', async () => {
  const imageIds = await uploadCard({ front: await createPdf(), back: photos.back });
  expect((await readCard(imageIds)).body).toEqual(EMPTY_READING);
});

test("nobody can get the reading of another account's photos", async () => {
  const imageIds = await uploadCard();
  await readCard(imageIds);
  const stranger = await service.createApplicant();
  expect((await readCard(imageIds, stranger.call)).body.code).toBe('media_not_found');
});

test('an id that was never issued is named', async () => {
  const { body } = await readCard({ ...(await uploadCard()), backImageId: 'cases/r-81/back' });
  expect(body).toMatchObject({ code: 'media_not_found', errors: [{ path: 'backImageId' }] });
});

test('a full pool answers busy, with a time to retry', async () => {
  const call = await startInstanceWithReader({ isFull: () => true });
  const { body, headers } = await readCard(await uploadCard(), call);
  expect([body.code, headers.get('retry-after')]).toEqual(['busy', '3']);
});

describe('without a model runtime', () => {
  let call;
  beforeAll(async () => {
    call = await startInstanceWithReader({ readCard: async () => ({ kind: 'unavailable' }) });
  });

  test('a new card gives an empty reading, which is not kept', async () => {
    const imageIds = await uploadCard();
    expect((await readCard(imageIds, call)).body).toEqual(EMPTY_READING);
    expect(await listReadingRows(imageIds)).toEqual([]);
  });

  test('a repeat gives the kept reading', async () => {
    const imageIds = await uploadCard();
    const first = await readCard(imageIds);
    expect((await readCard(imageIds, call)).body).toEqual(first.body);
  });
});
