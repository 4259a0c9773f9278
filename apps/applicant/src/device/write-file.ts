import type { File } from 'expo-file-system';

/** Throws, and leaves no file, unless all of `bytes` were written. */
export function writeWholeFile(file: File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
    // On a full disk, Android writes what fits and reports no error.
    if (file.size !== bytes.length) throw new Error(`Incomplete write of ${file.name}`);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}
