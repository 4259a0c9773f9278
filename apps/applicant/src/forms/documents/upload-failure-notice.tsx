import type { ReactNode } from 'react';
import { FailureNotice } from '../../components/failure-notice';

/** The service's reasons that are more specific than the code of their problem document. */
const codesByDetail: Record<string, string> = {
  empty: 'empty_file',
  truncated: 'incomplete_file',
  too_many_pages: 'too_many_pages',
};

interface UploadFailureNoticeProps {
  failure: { code: string; detail?: string | null };
  onRetry: () => unknown;
}

export function UploadFailureNotice({ failure, onRetry }: UploadFailureNoticeProps): ReactNode {
  return (
    <FailureNotice code={codesByDetail[failure.detail ?? ''] ?? failure.code} onRetry={onRetry} />
  );
}
