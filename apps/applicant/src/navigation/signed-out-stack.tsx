import type { ReactNode } from 'react';
import { useSession } from '../data';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { WelcomeScreen } from '../features/welcome/welcome-screen';
import { Stack } from './routes';

export function SignedOutStack(): ReactNode {
  const { status, needsConsent } = useSession();
  return (
    <Stack.Navigator
      initialRouteName={status === 'expired' && !needsConsent ? 'SignIn' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
