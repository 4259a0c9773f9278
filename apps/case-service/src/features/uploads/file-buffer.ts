/// <reference lib="es2024.arraybuffer" />
import { MAX_FILE_BYTES } from '@voter/rules';

export interface FileBuffer {
  appendChunk: (chunk: Uint8Array) => void;
  getContent: () => Buffer;
  /** Invalidates the result of `getContent`, so no decoder may still be reading it. */
  freeMemory: () => void;
}

/**
 * Shrinking a resizable buffer returns its pages to the system at once. Ordinary buffers wait for
 * the garbage collector, which falls hundreds of megabytes behind in a burst of uploads.
 */
export function createFileBuffer(): FileBuffer {
  const memory = new ArrayBuffer(0, { maxByteLength: MAX_FILE_BYTES });
  return {
    appendChunk: (chunk) => {
      const offset = memory.byteLength;
      memory.resize(offset + chunk.length);
      new Uint8Array(memory).set(chunk, offset);
    },
    getContent: () => Buffer.from(memory, 0, memory.byteLength),
    freeMemory: () => memory.resize(0),
  };
}
