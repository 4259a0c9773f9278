import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { wording } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashPage } from '../components/crash-page';
import { useSession } from '../data';
import { useLanguage } from '../locales/use-language';
import { useColors } from '../ui/theme';
import { LazySignedInStack } from './lazy-signed-in-stack';
import { signedInLinking, signedOutLinking } from './linking';
import { SignedOutStack } from './signed-out-stack';

export function RootNavigator(): ReactNode {
  const { status, needsConsent } = useSession();
  const { background } = useColors();
  const { productName } = wording[useLanguage()];
  const [hasCrashed, setHasCrashed] = useState(false);
  const isSignedIn = !needsConsent && (status === 'signed_in' || status === 'draft_only');
  const startState = { routes: [{ name: isSignedIn ? 'Home' : 'Welcome' }] };
  return (
    <ErrorBoundary FallbackComponent={CrashPage} onError={() => setHasCrashed(true)}>
      <NavigationContainer
        // After a crash, the URL would lead straight back to the screen that crashed.
        initialState={hasCrashed ? startState : undefined}
        linking={isSignedIn ? signedInLinking : signedOutLinking}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
        documentTitle={{
          formatter: (options) => [options?.title, productName].filter(Boolean).join(' · '),
        }}
      >
        {isSignedIn ? <LazySignedInStack /> : <SignedOutStack />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
