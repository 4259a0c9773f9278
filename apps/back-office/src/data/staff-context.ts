import type { StaffMember } from '@voter/contract';
import { createContext, use } from 'react';
import type { SessionMemory } from './session-memory';

interface StaffScope {
  staff: StaffMember;
  memory: SessionMemory;
}

export const StaffContext = createContext<StaffScope | null>(null);

function useStaffScope(): StaffScope {
  const scope = use(StaffContext);
  if (!scope) throw new Error('useStaffScope requires a StaffProvider.');
  return scope;
}

export function useStaff(): StaffMember {
  return useStaffScope().staff;
}

export function useSessionMemory(): SessionMemory {
  return useStaffScope().memory;
}
