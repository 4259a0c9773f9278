import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderSignature } from './render-signature';

/** Renders on a pad of 100 by 50, and gives the brightness at a point of the pad. */
async function renderStrokes(...pointLists) {
  const strokes = pointLists.map((points) => points.map(([x, y]) => ({ x, y })));
  const { bytes } = renderSignature({ width: 100, height: 50, strokes });
  const pixels = await sharp(bytes).greyscale().raw().toBuffer();
  return (x, y) => pixels[y * 10 * 1000 + x * 10];
}

test('the image is an opaque PNG with the proportions of the pad', async () => {
  const { bytes } = renderSignature({ width: 350, height: 175, strokes: [] });
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'png',
    width: 1000,
    height: 500,
    hasAlpha: false,
  });
});

test('a stroke is a continuous black line on white', async () => {
  const getBrightness = await renderStrokes([
    [10, 10],
    [90, 40],
  ]);
  expect([getBrightness(50, 25), getBrightness(50, 10)]).toEqual([0, 255]);
});

test('taps are dots that no line joins', async () => {
  const getBrightness = await renderStrokes([[10, 25]], [[90, 25]]);
  expect([10, 50, 90].map((x) => getBrightness(x, 25))).toEqual([0, 255, 0]);
});

test('a stroke that leaves the pad does not wrap around', async () => {
  const getBrightness = await renderStrokes([
    [90, 25],
    [130, 25],
  ]);
  expect([getBrightness(99, 25), getBrightness(10, 25)]).toEqual([0, 255]);
});
