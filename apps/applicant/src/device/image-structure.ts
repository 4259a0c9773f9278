import { detectFileFormat } from '@voter/rules';

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;

const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_BIT = 0b100;

/** Decoders paint the missing part of a cut-off image grey, and re-encoding would hide the cut. */
export function isImageTruncated(bytes: Uint8Array): boolean {
  switch (detectFileFormat(bytes)) {
    case 'jpeg':
      return !hasJpegEnd(bytes);
    case 'png':
      return !listPngChunkTypes(bytes).has('IEND');
    default:
      return false;
  }
}

/** True unless the format or its header rules transparency out. */
export function mayHaveTransparency(bytes: Uint8Array): boolean {
  switch (detectFileFormat(bytes)) {
    case 'jpeg':
      return false;
    case 'png':
      return (
        ((bytes[PNG_COLOR_TYPE_OFFSET] ?? 0) & PNG_ALPHA_BIT) !== 0 ||
        listPngChunkTypes(bytes).has('tRNS')
      );
    default:
      // HEIC comes from cameras, whose photos are opaque.
      return !/^ftyphe/.test(readAscii(bytes, 4, 12));
  }
}

function hasJpegEnd(bytes: Uint8Array): boolean {
  // Segments are skipped by length, because an embedded thumbnail has an end marker of its own.
  const view = createView(bytes);
  let offset = 2;
  while (offset + 4 <= bytes.length && bytes[offset] === JPEG_MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === JPEG_START_OF_SCAN) break;
    offset += marker === JPEG_MARKER_PREFIX ? 1 : 2 + view.getUint16(offset + 2);
  }

  // Cameras append data after the marker, so it need not be last.
  let index = bytes.indexOf(JPEG_END_OF_IMAGE, offset);
  while (index !== -1 && bytes[index - 1] !== JPEG_MARKER_PREFIX) {
    index = bytes.indexOf(JPEG_END_OF_IMAGE, index + 1);
  }
  return index !== -1;
}

function listPngChunkTypes(bytes: Uint8Array): Set<string> {
  const view = createView(bytes);
  const types = new Set<string>();
  let offset = PNG_SIGNATURE_BYTES;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= bytes.length && !types.has('IEND')) {
    types.add(readAscii(bytes, offset + 4, offset + 8));
    offset += PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return types;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readAscii(bytes: Uint8Array, start: number, end: number): string {
  return String.fromCharCode(...bytes.subarray(start, end));
}
