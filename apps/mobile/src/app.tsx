import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api';
import { session } from './features/session';
import { LanguageProvider, useLanguage } from './i18n';
import { Navigator } from './navigation/navigator';
import { usePlatformLifecycle } from './platform/lifecycle';
import { ThemeProvider } from './ui';

function Lifecycle(): ReactNode {
  usePlatformLifecycle(useLanguage());
  useEffect(() => void session.restore(), []);
  return null;
}

export function App(): ReactNode {
  return (
    <LanguageProvider>
      <Lifecycle />
      <ThemeProvider>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <Navigator />
          </QueryClientProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </LanguageProvider>
  );
}
