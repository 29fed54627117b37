import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './navigation/navigator';
import { loadFirstScreens } from './navigation/screen-code';
import { loadFonts } from './platform/fonts';
import { queryClient } from './state/query-cache';
import { keepState, loadState } from './state/start';
import { ConfirmHost } from './ui/confirm';
import { Theme } from './ui/theme';
import { ToastHost } from './ui/toast';

export function App(): ReactElement | null {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    // The app still works in the system's font, or with nothing restored.
    void Promise.allSettled([loadFonts(), loadState(), loadFirstScreens()]).then(() =>
      setLoaded(true),
    );
  }, []);
  useEffect(() => (loaded ? keepState() : undefined), [loaded]);

  if (!loaded) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar />
        <Theme>
          <Navigator />
          <ToastHost />
          <ConfirmHost />
        </Theme>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
