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
      <path d="M7 13H3v8.5h18V13h-4M5.5 16.5h13M7 16.5v-14h10v14M9.5 8.5l2 2l3-4" />
    </svg>
  );
}
