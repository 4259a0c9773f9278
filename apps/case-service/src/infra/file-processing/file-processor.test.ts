import { pino } from 'pino';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { generatePerson, renderAddressProof, renderSignature } from '../../../../../dev/samples';
import {
  createDecompressionBombPdf,
  createPageImage,
  createPdf,
  createPdfDeclaringImage,
  createPngDeclaring,
  createSolidImage,
} from '../../../../../test/support/files';
import { createFileProcessor } from './file-processor';

const processor = createFileProcessor(pino({ level: 'silent' }));
afterAll(() => processor.close());

async function acceptFile(content, kind = 'address_proof') {
  const outcome = await processor.processFile(await content, kind);
  expect(outcome.defect).toBeUndefined();
  return outcome.file;
}

async function findDefect(content) {
  return (await processor.processFile(await content, 'address_proof')).defect;
}

async function readGrayLevel(content, left, top) {
  const pixel = sharp(content).extract({ left, top, width: 1, height: 1 }).greyscale();
  return (await pixel.raw().toBuffer())[0];
}

const takeFirstHalf = (content) => content.subarray(0, content.length / 2);

const encodings = {
  'baseline JPEG': (image) => image.jpeg(),
  'progressive JPEG': (image) => image.jpeg({ progressive: true }),
  'CMYK JPEG': (image) => image.toColourspace('cmyk').jpeg(),
  'grayscale JPEG': (image) => image.toColourspace('b-w').jpeg(),
  '16-bit PNG': (image) => image.toColourspace('rgb16').png(),
  '16-bit grayscale PNG with alpha': (image) => image.ensureAlpha().toColourspace('grey16').png(),
  'palette PNG': (image) => image.png({ palette: true }),
  'interlaced PNG': (image) => image.png({ progressive: true }),
};

describe.each(Object.entries(encodings))('a %s', (_name, encode) => {
  test('is accepted with dark ink on a light page', async () => {
    const { content } = await acceptFile(encode(createPageImage()).toBuffer());
    expect(await readGrayLevel(content, 5, 5)).toBeLessThan(80);
    expect(await readGrayLevel(content, 300, 5)).toBeGreaterThan(200);
  });

  test('is refused when truncated', async () => {
    const content = await encode(createPageImage(900, 700)).toBuffer();
    expect(await findDefect(takeFirstHalf(content))).toBe('truncated');
  });
});

describe('images', () => {
  test.each(['jpeg', 'png'])('bytes after the end of a %s are dropped', async (format) => {
    const original = await createPageImage().toFormat(format).toBuffer();
    const { content } = await acceptFile(Buffer.concat([original, Buffer.from('motion video')]));
    expect(content.includes('motion video')).toBe(false);
  });

  test('a JPEG with stray bytes between its segments is accepted', async () => {
    const jpeg = await createPageImage().jpeg().toBuffer();
    const scanIndex = jpeg.indexOf(Buffer.from([0xff, 0xda]));
    const parts = [jpeg.subarray(0, scanIndex), Buffer.from([1, 2, 3]), jpeg.subarray(scanIndex)];
    expect((await acceptFile(Buffer.concat(parts))).format).toBe('jpeg');
  });

  test('a photo is turned upright', async () => {
    const photo = createPageImage(320, 240).withMetadata({ orientation: 6 }).jpeg();
    const { content } = await acceptFile(photo.toBuffer());
    expect(await sharp(content).metadata()).toMatchObject({ width: 240, height: 320 });
    expect(await readGrayLevel(content, 235, 5)).toBeLessThan(80);
  });

  test('metadata is dropped', async () => {
    const photo = createPageImage().withExif({ IFD0: { Artist: 'Sample Person' } });
    const { content } = await acceptFile(photo.jpeg().toBuffer());
    expect(await sharp(content).metadata()).not.toHaveProperty('exif');
  });

  test('transparency becomes white', async () => {
    const { content } = await acceptFile(createSolidImage(40, 40, '#00000000').png().toBuffer());
    expect(await readGrayLevel(content, 0, 0)).toBe(255);
  });

  test('a 48-megapixel photo is reduced to 2,000 px', async () => {
    const { content } = await acceptFile(createSolidImage(8000, 6000, 'gray').jpeg().toBuffer());
    expect(await sharp(content).metadata()).toMatchObject({ width: 2000, height: 1500 });
  });

  test.each([
    [1, 1],
    [9000, 1],
    [1, 9000],
  ])('an image of %i × %i px is accepted', async (width, height) => {
    const file = await acceptFile(createSolidImage(width, height, 'white').jpeg().toBuffer());
    expect(file.format).toBe('jpeg');
  });

  test('too many pixels are refused from the header', async () => {
    expect(await findDefect(createPngDeclaring(20_000, 20_000))).toBe('too_many_pixels');
  });

  test('an interlaced image that would not fit in memory is refused', async () => {
    expect(await findDefect(createPngDeclaring(8000, 8000, true))).toBe('too_many_pixels');
  });

  test('a complete PNG with corrupt data is refused as damaged', async () => {
    const png = await createPageImage().png().toBuffer();
    expect(await findDefect(png.fill(0xff, 100, 200))).toBe('damaged');
  });
});

describe('photo warnings', async () => {
  const person = generatePerson(1);
  const bill = await renderAddressProof(person, { format: 'jpeg' });

  test('a legible document has none', async () => {
    expect((await acceptFile(bill)).warnings).toEqual([]);
  });

  test('a slightly soft photo in indoor light has none', async () => {
    expect((await acceptFile(sharp(bill).blur(1).linear(0.5).toBuffer())).warnings).toEqual([]);
  });

  test('a signature has none', async () => {
    expect((await acceptFile(renderSignature(person), 'signature')).warnings).toEqual([]);
  });

  test('an unfocused photo is blurred', async () => {
    expect((await acceptFile(sharp(bill).blur(5).toBuffer())).warnings).toEqual(['blurred']);
  });

  test('an underexposed photo is dark', async () => {
    expect((await acceptFile(sharp(bill).linear(0.15).toBuffer())).warnings).toEqual(['dark']);
  });

  test('a signature without ink is blank', async () => {
    const paper = createSolidImage(600, 200, '#ddd').png().toBuffer();
    expect((await acceptFile(paper, 'signature')).warnings).toEqual(['blank']);
  });
});

describe('PDFs', () => {
  test('a PDF is kept byte for byte, with any padding after its end', async () => {
    const pdf = Buffer.concat([await createPdf(), Buffer.alloc(5000)]);
    expect((await acceptFile(pdf)).content.equals(pdf)).toBe(true);
  });

  test('an encrypted PDF that opens without a password is accepted', async () => {
    expect((await acceptFile(createPdf({ ownerPassword: 'secret' }))).format).toBe('pdf');
  });

  test('a PDF that needs a password is refused', async () => {
    expect(await findDefect(createPdf({ userPassword: 'secret' }))).toBe('password_protected');
  });

  test('a truncated PDF is refused', async () => {
    expect(await findDefect(takeFirstHalf(await createPdf()))).toBe('truncated');
  });

  test('a PDF truncated after an earlier end marker is refused', async () => {
    const pdf = Buffer.concat([await createPdf(), Buffer.from('20 0 obj\n<< /Length 900')]);
    expect(await findDefect(pdf)).toBe('truncated');
  });

  test('text between PDF markers is refused as damaged', async () => {
    expect(await findDefect(Buffer.from('%PDF-1.7\nnot a document\n%%EOF'))).toBe('damaged');
  });

  test('the page limit is 100', async () => {
    expect(await findDefect(createPdf({ pageCount: 100 }))).toBeUndefined();
    expect(await findDefect(createPdf({ pageCount: 101 }))).toBe('too_many_pages');
  });

  test('a PDF that holds an enormous image is refused', async () => {
    expect(await findDefect(createPdfDeclaringImage(60_000, 60_000))).toBe('too_many_pixels');
  });

  test('a decompression bomb is refused, and the next PDF is accepted', async () => {
    expect(await findDefect(createDecompressionBombPdf())).toBe('too_complex');
    expect(await findDefect(createPdf())).toBeUndefined();
  });
});

test('an empty file is refused', async () => {
  expect(await findDefect(Buffer.alloc(0))).toBe('empty');
});

test.each(['gif', 'webp', 'tiff'])('a %s image is an unsupported type', async (format) => {
  expect(await findDefect(createPageImage().toFormat(format).toBuffer())).toBe('unsupported_type');
});
