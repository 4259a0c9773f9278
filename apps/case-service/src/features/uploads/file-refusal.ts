import type { ProblemCode } from '@voter/contract';
import { MAX_FILE_BYTES } from '@voter/rules';
import { MAX_PDF_PAGE_COUNT, type FileDefect } from '../../infra/file-processing/file-outcome';
import { refuse, type Refusal } from '../../infra/refusal';

const problemCodes: Record<FileDefect, ProblemCode> = {
  too_large: 'file_too_large',
  too_many_pixels: 'file_too_large',
  too_many_pages: 'file_too_large',
  unsupported_type: 'unsupported_file_type',
  empty: 'unreadable_file',
  truncated: 'unreadable_file',
  damaged: 'unreadable_file',
  too_complex: 'unreadable_file',
  password_protected: 'password_protected',
};

const limits: Partial<Record<FileDefect, number>> = {
  too_large: MAX_FILE_BYTES,
  too_many_pages: MAX_PDF_PAGE_COUNT,
};

export function refuseFile(defect: FileDefect): Refusal {
  return refuse(problemCodes[defect], {
    errors: [{ path: 'file', code: defect, count: limits[defect] }],
  });
}
