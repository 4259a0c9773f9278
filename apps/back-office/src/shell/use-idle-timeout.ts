import { useEffect } from 'react';
import { callService } from '../data/api';
import {
  getIdleMs,
  lockSession,
  readSession,
  recordActivity,
  updateSessionStaff,
} from '../data/session-store';
import { useActivity } from '../data/use-activity';

const CHECK_INTERVAL_MS = 30_000;

/** Input decides whether the person is idle: the service cannot tell polling from work. */
export function useIdleTimeout(): void {
  useActivity(() => void extendSession(), CHECK_INTERVAL_MS);
  useEffect(() => {
    lockIfIdle();
    const timer = setInterval(lockIfIdle, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}

async function extendSession(): Promise<void> {
  recordActivity();
  const result = await callService('GET /staff/session');
  if (result.ok) updateSessionStaff(result.value);
}

function lockIfIdle(): void {
  const session = readSession();
  if (!session || getIdleMs() < session.idleTimeoutSeconds * 1000) return;
  void callService('DELETE /staff/session', { retry: false });
  lockSession(session.accessToken);
}
