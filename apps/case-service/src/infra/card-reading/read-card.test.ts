import { readCard } from '@voter/card-reader';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { generatePerson, renderCardPhotos } from '../../../../../dev/samples';
import { decodePhoto } from './decode-photo';
import { loadModelRunner } from './model-runner';

const models = await loadModelRunner();
const plainVariation = { isSexHidden: false, isMrzSexHidden: false, hasLineWork: false };

function renderCard({ seed = 3, holder = {}, variation = {}, ...options } = {}) {
  return renderCardPhotos({
    seed,
    tier: 'scan',
    // The default validity depends on today's date, and so would the pixels.
    person: generatePerson(seed, { validityYear: 2033, ...holder }),
    variation: { ...plainVariation, ...variation },
    ...options,
  });
}

async function readPhotos({ front, back }) {
  return readCard({ front: await decodePhoto(front), back: await decodePhoto(back) }, models);
}

async function editPhotos({ front, back }, edit) {
  return { front: await edit(sharp(front)).toBuffer(), back: await edit(sharp(back)).toBuffer() };
}

function listUnmarkedErrors({ fields, unsure }, expected) {
  return Object.keys(fields).filter(
    (key) => fields[key] !== expected[key] && !unsure.includes(key),
  );
}

const scan = await renderCard();

describe('a legible card', () => {
  test.each(['E', 'F', 'G', 'H', '2026'])('of model %s is read with certainty', async (model) => {
    const card = await renderCard({ seed: model.charCodeAt(0), holder: { model } });

    expect(await readPhotos(card)).toEqual({ fields: card.expected, unsure: [], advice: [] });
  });

  test.each([
    ['one surname', 'ROBLEDO', null, 'ANA'],
    ['Ñ, Ü and accents', 'MUÑOZ', 'AGÜERO', 'MARÍA JOSÉ'],
    ['accents on adjacent vowels', 'DÍAZ', 'SUÁREZ', 'ADRIÁN'],
    ['more letters than the back holds', 'MONTES DE OCA', 'DE LA FUENTE', 'ROSA DEL CARMEN'],
    ['punctuation', "D'ANGELO", 'RUIZ-TAGLE', 'MA. ELENA'],
  ])('gives a name with %s', async (_, firstSurname, secondSurname, givenNames) => {
    const card = await renderCard({
      holder: { name: { firstSurname, secondSurname, givenNames } },
    });

    expect((await readPhotos(card)).fields.fullName).toBe(card.expected.fullName);
  });

  test.each([
    ['sex and address hidden', { variation: { isSexHidden: true, isAddressHidden: true } }],
    ['gender NB', { holder: { model: '2026', sex: 'X' }, variation: { hasGenderLabel: true } }],
    ['a pattern behind the text', { variation: { hasLineWork: true } }],
    ['tilt and uneven light', { seed: 10, tier: 'phone' }],
    ['a turn, a shadow and a busy background', { seed: 5, tier: 'hard' }],
  ])('is read with %s', async (_, options) => {
    const card = await renderCard(options);

    expect((await readPhotos(card)).fields).toEqual(card.expected);
  });

  test.each([90, 180, 305])('is read when turned by %i degrees', async (degrees) => {
    const photos = await editPhotos(scan, (image) => image.rotate(degrees));

    expect((await readPhotos(photos)).fields).toEqual(scan.expected);
  });

  test('is read from grayscale PNG files', async () => {
    const photos = await editPhotos(scan, (image) => image.toColourspace('b-w').png());

    expect((await readPhotos(photos)).fields).toEqual(scan.expected);
  });

  test('is read with its sides swapped, and needs no retake', async () => {
    const reading = await readPhotos({ front: scan.back, back: scan.front });

    expect(reading).toEqual({ fields: scan.expected, unsure: [], advice: [] });
  });
});

describe('advice', () => {
  test.each([
    ['blurred', 'front'],
    ['glare', 'back'],
    ['too_small', 'front'],
    ['cut_off', 'back'],
    ['not_a_card', 'front'],
  ])('is %s for such a %s, from which no value is invented', async (code, side) => {
    const card = await renderCard({ seed: 19, tier: 'phone', defect: code, defectSide: side });

    const reading = await readPhotos(card);

    expect(reading.advice).toEqual([{ side, code }]);
    expect(listUnmarkedErrors(reading, card.expected)).toEqual([]);
  });

  test('is dark for a photo with no light', async () => {
    const back = await sharp(scan.back).linear(0, 8).toBuffer();

    expect((await readPhotos({ ...scan, back })).advice).toEqual([{ side: 'back', code: 'dark' }]);
  });

  test.each([
    ['front', 'back'],
    ['back', 'front'],
  ])('for the %s twice is to retake the %s', async (repeatedSide, side) => {
    const reading = await readPhotos({ front: scan[repeatedSide], back: scan[repeatedSide] });

    expect(reading.advice).toEqual([{ side, code: 'same_side' }]);
  });

  test.each([
    [1, 1],
    [2000, 3],
  ])('is all that a %i by %i pixel image yields', async (width, height) => {
    const photos = await editPhotos(scan, (image) => image.resize(width, height, { fit: 'fill' }));

    const reading = await readPhotos(photos);

    expect(reading.fields).toEqual({});
    expect(reading.advice).toMatchObject([{ code: 'too_small' }, { code: 'too_small' }]);
  });
});

test.each([
  ['faint', 1_000_101],
  ['too small to see', 1_000_134],
])('a name whose accent is %s is right or unsure', async (_description, seed) => {
  const person = generatePerson(seed, { validityYear: 2033 });
  const card = await renderCardPhotos({ seed, person, tier: 'hard', fontSet: 'held-out' });

  expect(listUnmarkedErrors(await readPhotos(card), card.expected)).toEqual([]);
});
