import type { FieldError } from './fields/field-error';
import { documentKinds, isAbroad, type DocumentKind, type Modality } from './vocabulary';

export const fileFormats = ['jpeg', 'png', 'pdf'] as const;
export type FileFormat = (typeof fileFormats)[number];

export const mimeTypes = {
  jpeg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
} as const satisfies Record<FileFormat, string>;

/** For a photo, this limit applies after compression. */
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_SIDE_PIXELS = 2000;

export const photoWarningCodes = ['blurred', 'dark', 'blank'] as const;
export type PhotoWarningCode = (typeof photoWarningCodes)[number];

/** The `mediaId` attached to each document slot. */
export type MediaIds = Partial<Record<DocumentKind, string>>;

export function isDocumentRequired(kind: DocumentKind, modality: Modality): boolean {
  return kind !== 'stay_proof' || !isAbroad(modality);
}

export function findDocumentErrors(
  attachedKinds: readonly DocumentKind[],
  modality: Modality,
): FieldError[] {
  return documentKinds
    .filter((kind) => isDocumentRequired(kind, modality) && !attachedKinds.includes(kind))
    .map((kind) => ({ path: kind, code: 'required' }));
}

/** PDF readers accept the header anywhere in the first kilobyte. */
export const FILE_HEADER_BYTES = 1024;

/** Identifies a file by its leading bytes, because its name and declared type are unreliable. */
export function detectFileFormat(bytes: Uint8Array): FileFormat | null {
  const header = String.fromCharCode(...bytes.subarray(0, FILE_HEADER_BYTES));
  if (header.startsWith('\xFF\xD8\xFF')) return 'jpeg';
  if (header.startsWith('\x89PNG\r\n\x1A\n')) return 'png';
  // A ZIP archive that stores a PDF uncompressed also has the PDF header near its start.
  if (header.includes('%PDF-') && !header.startsWith('PK')) return 'pdf';
  return null;
}
