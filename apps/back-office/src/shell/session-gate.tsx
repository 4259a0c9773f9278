import { Activity, type ReactNode } from 'react';
import { useSession } from '../data/session-store';
import { StaffProvider } from '../data/staff-provider';
import { SignInPage } from '../features/sign-in/sign-in-page';
import { Workspace } from './workspace';

/** While the session is locked, the workspace is hidden and paused, and keeps what was typed. */
export function SessionGate(): ReactNode {
  const session = useSession();
  return (
    <>
      {!session?.accessToken && <SignInPage lockedEmail={session?.staff.email} />}
      {session && (
        <StaffProvider key={session.staff.id} staff={session.staff}>
          <Activity mode={session.accessToken ? 'visible' : 'hidden'}>
            <Workspace />
          </Activity>
        </StaffProvider>
      )}
    </>
  );
}
