import { fail, succeed, type Result } from '@voter/client';
import { MAX_FILE_BYTES, detectFileFormat } from '@voter/rules';
import type { Bytes, ConvertImage, DocumentFile } from './device';
import { isImageTruncated } from './image-structure';

export type PrepareFailureCode =
  'empty_file' | 'incomplete_file' | 'unreadable_file' | 'unsupported_file_type' | 'file_too_large';

/** Keeps a PDF as it is, and converts any image that the device can decode. */
export async function prepareDocument(
  bytes: Bytes,
  convertImage: ConvertImage,
): Promise<Result<DocumentFile, PrepareFailureCode>> {
  if (bytes.length === 0) return fail('empty_file');
  if (isImageTruncated(bytes)) return fail('incomplete_file');

  const format = detectFileFormat(bytes);
  const file = format === 'pdf' ? { bytes, format } : await convertImage(bytes);
  if (!file) return fail(format ? 'unreadable_file' : 'unsupported_file_type');
  return file.bytes.length > MAX_FILE_BYTES ? fail('file_too_large') : succeed(file);
}
