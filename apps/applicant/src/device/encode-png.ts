import { buf as calculateCrc } from 'crc-32';
import { zlibSync } from 'fflate';
import type { Bytes } from './device';

export interface GreyscaleImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Eight bits a sample, greyscale, deflate, standard filters, no interlacing. */
const PIXEL_FORMAT = [8, 0, 0, 0, 0];

export function encodeGreyscalePng({ width, height, pixels }: GreyscaleImage): Bytes {
  // Each row starts with a filter byte, where zero means no filter.
  const rows = new Uint8Array((width + 1) * height);
  for (let row = 0; row < height; row++) {
    rows.set(pixels.subarray(row * width, (row + 1) * width), row * (width + 1) + 1);
  }
  return Uint8Array.from([
    ...SIGNATURE,
    ...encodeChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), ...PIXEL_FORMAT]),
    ...encodeChunk('IDAT', zlibSync(rows)),
    ...encodeChunk('IEND', []),
  ]);
}

function encodeChunk(type: string, data: Uint8Array | number[]): number[] {
  const content = [...new TextEncoder().encode(type), ...data];
  return [...encodeUint32(data.length), ...content, ...encodeUint32(calculateCrc(content))];
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}
