import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { DataProvider, useLocale } from './data';
import type { Device } from './device/device';
import { LanguageProvider } from './locales/language-provider';
import { RootNavigator } from './navigation/root-navigator';
import { ThemeProvider } from './ui/theme';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <DataProvider device={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar style="auto" />
          <LocalizedNavigator />
        </ThemeProvider>
      </SafeAreaProvider>
    </DataProvider>
  );
}

function LocalizedNavigator(): ReactNode {
  const { locale } = useLocale();
  return (
    <LanguageProvider locale={locale}>
      <RootNavigator />
    </LanguageProvider>
  );
}
