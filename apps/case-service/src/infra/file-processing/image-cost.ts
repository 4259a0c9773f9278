import type { Metadata } from 'sharp';

const MEBIBYTE = 1024 * 1024;

// A JPEG is decoded at a fraction of its size, so a 200-megapixel photo is affordable.
const maxPixelCounts = { jpeg: 210_000_000, png: 70_000_000 };
const MAX_SIDE_PIXELS = 30_000;
const MAX_DECODER_BYTES = 330 * MEBIBYTE;

const MAX_ORDINARY_PIXEL_COUNT = 25_000_000;
const MAX_ORDINARY_DECODER_BYTES = 24 * MEBIBYTE;

/** Rates, from the header alone, the time and memory that decoding an image would take. */
export function rateImageCost(header: Metadata): 'ordinary' | 'expensive' | 'excessive' {
  const pixelCount = header.width * header.height;
  // A progressive or interlaced image is held in memory whole. Any other is streamed.
  const decoderBytes = header.isProgressive ? pixelCount * getDecoderBytesPerPixel(header) : 0;
  if (
    pixelCount > maxPixelCounts[header.format === 'jpeg' ? 'jpeg' : 'png'] ||
    Math.max(header.width, header.height) > MAX_SIDE_PIXELS ||
    decoderBytes > MAX_DECODER_BYTES
  ) {
    return 'excessive';
  }
  return pixelCount > MAX_ORDINARY_PIXEL_COUNT || decoderBytes > MAX_ORDINARY_DECODER_BYTES
    ? 'expensive'
    : 'ordinary';
}

function getDecoderBytesPerPixel({ format, channels, depth, chromaSubsampling }: Metadata): number {
  const samplesPerPixel = chromaSubsampling === '4:2:0' && channels === 3 ? 1.5 : channels;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return samplesPerPixel * bytesPerSample;
}
