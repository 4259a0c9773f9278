import type { StaffMember, StaffSession } from '@voter/contract';
import { useMemo, useSyncExternalStore } from 'react';

/** A locked session has no token. It keeps `staff`, so that the same person can resume their work. */
export type Session = Omit<StaffSession, 'accessToken'> & { accessToken: string | null };

// All tabs share the session and the time of the last input, so they lock and resume together.
const SESSION_KEY = 'back-office.session.v1';
const LAST_ACTIVITY_KEY = 'back-office.last-activity';

function parseSession(json: string | null): Session | null {
  // Only `writeSession` writes this key.
  return json === null ? null : (JSON.parse(json) as Session);
}

export function readSession(): Session | null {
  return parseSession(localStorage.getItem(SESSION_KEY));
}

function writeSession(session: Session | null): void {
  if (session) localStorage.setItem(SESSION_KEY, JSON.stringify(session));
  else localStorage.removeItem(SESSION_KEY);
  // The browser notifies only the other tabs.
  dispatchEvent(new StorageEvent('storage', { key: SESSION_KEY }));
}

function subscribeToStorage(onChange: () => void): () => void {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

export function useSession(): Session | null {
  const json = useSyncExternalStore(subscribeToStorage, () => localStorage.getItem(SESSION_KEY));
  return useMemo(() => parseSession(json), [json]);
}

export function startSession(session: StaffSession): void {
  recordActivity();
  writeSession(session);
}

export function updateSessionStaff(staff: StaffMember): void {
  const session = readSession();
  if (session?.staff.id === staff.id) writeSession({ ...session, staff });
}

/** Does nothing if `accessToken` was already replaced, as when a refusal arrives late. */
export function lockSession(accessToken: string | null): void {
  const session = readSession();
  if (accessToken && session?.accessToken === accessToken) {
    writeSession({ ...session, accessToken: null });
  }
}

export function clearSession(): void {
  writeSession(null);
}

export function recordActivity(): void {
  localStorage.setItem(LAST_ACTIVITY_KEY, String(Date.now()));
}

export function getIdleMs(): number {
  return Date.now() - Number(localStorage.getItem(LAST_ACTIVITY_KEY));
}
