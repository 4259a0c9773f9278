import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { wording } from '@voter/rules';
import type { PropsWithChildren, ReactNode } from 'react';
import { useLanguage } from '../locales/use-language';
import { useColors } from '../ui/theme';
import type { Routes } from './routes';

interface StackContainerProps extends PropsWithChildren {
  linking: LinkingOptions<Routes>;
  /** Overrides the screen that the URL names. */
  startRoute?: keyof Routes;
}

/**
 * Mount it together with its stack: a navigator that mounts after its container discards any
 * redirect that its first screen makes.
 */
export function StackContainer({ linking, startRoute, children }: StackContainerProps): ReactNode {
  const { background } = useColors();
  const { productName } = wording[useLanguage()];
  return (
    <NavigationContainer
      initialState={startRoute && { routes: [{ name: startRoute }] }}
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{
        formatter: (options) => [options?.title, productName].filter(Boolean).join(' · '),
      }}
    >
      {children}
    </NavigationContainer>
  );
}
