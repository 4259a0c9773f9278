import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createPageImage, createSolidImage } from '../../../../test/support/files';
import { isImageTruncated, mayHaveTransparency } from './image-structure';

const jpeg = await createPageImage().jpeg().toBuffer();
const png = await createPageImage().png().toBuffer();
const createTransparentImage = () => createSolidImage(8, 8, 'transparent');

function embedThumbnail(image, thumbnail) {
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([image.subarray(0, 2), segmentHeader, thumbnail, image.subarray(2)]);
}

describe.each([
  ['JPEG', jpeg],
  ['progressive JPEG', await createPageImage().jpeg({ progressive: true }).toBuffer()],
  ['JPEG with a thumbnail', embedThumbnail(jpeg, jpeg)],
  ['PNG', png],
])('a %s', (_, bytes) => {
  test('is complete, also with trailing data', () => {
    expect(isImageTruncated(bytes)).toBe(false);
    expect(isImageTruncated(Buffer.concat([bytes, Buffer.from('motion photo')]))).toBe(false);
  });

  test('is truncated wherever it is cut', () => {
    const lengths = fc.integer({ min: 8, max: bytes.length - 1 });
    fc.assert(
      fc.property(lengths, (length) => {
        expect(isImageTruncated(bytes.subarray(0, length))).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['a JPEG', false, jpeg],
  ['an opaque PNG', false, png],
  ['a HEIC', false, Buffer.from('\0\0\0\x18ftypheic')],
  ['a PNG with alpha', true, await createTransparentImage().png().toBuffer()],
  ['a palette PNG', true, await createTransparentImage().png({ palette: true }).toBuffer()],
  ['a WebP', true, await createTransparentImage().webp().toBuffer()],
])('whether %s may have transparency is %s', (_, expected, bytes) => {
  expect(mayHaveTransparency(bytes)).toBe(expected);
});
