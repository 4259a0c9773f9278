import { BALLOT_MARK_PATH } from '@voter/palette';
import type { ReactNode } from 'react';

export function BallotMark(): ReactNode {
  return (
    <svg
      width={24}
      height={24}
      viewBox="0 0 24 24"
      fill="none"
      stroke="var(--accent)"
      strokeWidth={2}
      aria-hidden
    >
      <path d={BALLOT_MARK_PATH} />
    </svg>
  );
}
