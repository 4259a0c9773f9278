import type { FileFormat, PhotoWarningCode } from '@voter/rules';

export const MAX_PDF_PAGE_COUNT = 100;

export type FileDefect =
  | 'empty'
  | 'unsupported_type'
  | 'too_large'
  | 'too_many_pixels'
  | 'too_many_pages'
  | 'too_complex'
  | 'truncated'
  | 'damaged'
  | 'password_protected';

interface AcceptedFile {
  format: FileFormat;
  content: Uint8Array;
  warnings: PhotoWarningCode[];
}

export type FileOutcome =
  | { kind: 'accepted'; file: AcceptedFile }
  | { kind: 'refused'; defect: FileDefect }
  | { kind: 'busy' };
