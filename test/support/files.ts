import { buffer } from 'node:stream/consumers';
import { crc32, deflateSync } from 'node:zlib';

import PDFDocument from 'pdfkit';
import sharp from 'sharp';

/** A light page with dark bars like lines of text. The first bar starts in the top left corner. */
export function createPageImage(width = 320, height = 240) {
  const bars = [0, 1, 2, 3].map(
    (row) => `<rect y="${row * 25}%" width="${40 + row * 10}%" height="10%" fill="#123"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#eee"/>${bars.join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

export function createSolidImage(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A small PNG whose header declares other dimensions. */
export async function createPngDeclaring(width: number, height: number, isInterlaced = false) {
  const png = await createSolidImage(8, 8, 'white')
    .toColourspace('rgb16')
    .png({ progressive: isInterlaced })
    .toBuffer();
  const chunkStart = png.indexOf('IHDR');
  const chunkEnd = chunkStart + 17;
  png.writeUInt32BE(width, chunkStart + 4);
  png.writeUInt32BE(height, chunkStart + 8);
  png.writeUInt32BE(crc32(png.subarray(chunkStart, chunkEnd)), chunkEnd);
  return png;
}

export function createPdf({ pageCount = 1, ...options } = {}) {
  const document = new PDFDocument({ autoFirstPage: false, ...options });
  for (let index = 0; index < pageCount; index++) document.addPage().text('Sample bill');
  document.end();
  return buffer(document);
}

/** A one-page PDF of a few kilobytes whose content decompresses to about a gigabyte. */
export function createDecompressionBombPdf() {
  const document = new PDFDocument();
  const spaces = document.ref({ Filter: ['FlateDecode', 'FlateDecode'] });
  spaces.end(deflateSync(deflateSync(Buffer.alloc(16 * 1024 * 1024, ' '))));
  document.page.dictionary.data.Contents = Array(64).fill(spaces);
  document.end();
  return buffer(document);
}

export function createPdfDeclaringImage(width: number, height: number) {
  const document = new PDFDocument();
  document.ref({ Subtype: 'Image', Height: height, BitsPerComponent: 1, Width: width }).end('0');
  document.end();
  return buffer(document);
}
