import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashPage } from '../components/crash-page';
import { useSession } from '../data';
import { LazySignedInStack } from './lazy-signed-in-stack';
import { signedOutLinking } from './linking';
import { SignedOutStack } from './signed-out-stack';
import { StackContainer } from './stack-container';

export function RootNavigator(): ReactNode {
  const { status, needsConsent } = useSession();
  // After a crash, the URL would lead straight back to the screen that crashed.
  const [hasCrashed, setHasCrashed] = useState(false);
  const isSignedIn = !needsConsent && (status === 'signed_in' || status === 'draft_only');
  return (
    <ErrorBoundary FallbackComponent={CrashPage} onError={() => setHasCrashed(true)}>
      {isSignedIn ? (
        <LazySignedInStack startRoute={hasCrashed ? 'Home' : undefined} />
      ) : (
        <StackContainer linking={signedOutLinking} startRoute={hasCrashed ? 'Welcome' : undefined}>
          <SignedOutStack />
        </StackContainer>
      )}
    </ErrorBoundary>
  );
}
