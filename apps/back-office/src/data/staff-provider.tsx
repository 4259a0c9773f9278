import { FailureError, isTransient } from '@voter/client';
import type { StaffMember } from '@voter/contract';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { SWRConfig } from 'swr';
import { createSessionMemory } from './session-memory';
import { StaffContext } from './staff-context';

const swrConfiguration = {
  provider: () => new Map(),
  // A list must show a decision made a moment ago.
  dedupingInterval: 0,
  // Reads are audited, so switching windows must not repeat them.
  revalidateOnFocus: false,
  shouldRetryOnError: (error: Error) =>
    error instanceof FailureError && isTransient(error.failure.code),
};

interface StaffProviderProps {
  staff: StaffMember;
  children: ReactNode;
}

/** Owns everything that one member of staff loaded or typed; unmounting discards it. */
export function StaffProvider({ staff, children }: StaffProviderProps): ReactNode {
  const [memory] = useState(createSessionMemory);
  useEffect(() => memory.filePreloader.discardFiles, [memory]);
  const scope = useMemo(() => ({ staff, memory }), [staff, memory]);
  return (
    <StaffContext value={scope}>
      <SWRConfig value={swrConfiguration}>{children}</SWRConfig>
    </StaffContext>
  );
}
