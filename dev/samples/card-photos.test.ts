import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderCardPhotos } from './card-photos';

const options = { seed: 1, longSide: 640 };
const photos = await renderCardPhotos(options);

test('the same options give the same bytes', async () => {
  const { front, back } = await renderCardPhotos(options);

  expect([front.equals(photos.front), back.equals(photos.back)]).toEqual([true, true]);
});

test('a photo is a JPEG with the requested long side', async () => {
  const { format, width, height } = await sharp(photos.front).metadata();

  expect([format, Math.max(width, height)]).toEqual(['jpeg', 640]);
});

test('the held-out fonts change the print and not the person', async () => {
  const heldOut = await renderCardPhotos({ ...options, fontSet: 'held-out' });

  expect(heldOut.front.equals(photos.front)).toBe(false);
  expect(heldOut.expected).toEqual(photos.expected);
});

test.each(['blurred', 'dark', 'glare', 'too_small', 'cut_off', 'not_a_card'])(
  'the defect %s changes only the requested side',
  async (defect) => {
    const { front, back } = await renderCardPhotos({ ...options, defect, defectSide: 'back' });

    expect([front.equals(photos.front), back.equals(photos.back)]).toEqual([true, false]);
  },
);
