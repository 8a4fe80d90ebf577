import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { setApiUrl } from './api/httpClient';
import { AppShell } from './components/app/AppShell';
import { AdaptersContext } from './context/AdaptersContext';
import { restoreLocalState } from './context/localState';
import { cachePersister, createQueryClient, persistOptions } from './context/queryCache';
import type { DeviceAdapters } from './device/adapters';
import { darkTheme, fontAssets, lightTheme } from './theme';

type AppProps = { adapters: DeviceAdapters; apiUrl: string };

/** Leaves the splash screen up until fonts, settings and the cache have loaded from the phone. */
function StartupGate({ adapters, apiUrl }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });
  const isCacheRestoring = useIsRestoring();
  const [isStateRestored, setStateRestored] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    void restoreLocalState(adapters.tokenStore).then(() => setStateRestored(true));
  }, [adapters, apiUrl]);

  const isReady = (areFontsLoaded || fontError !== null) && isStateRestored && !isCacheRestoring;
  return isReady ? <AppShell /> : null;
}

export function App({ adapters, apiUrl }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  // An app leaves the active state before the user or the system kills it.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', cachePersister.flushPendingSave);
    return () => subscription.remove();
  }, []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <AdaptersContext value={adapters}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <PaperProvider theme={theme}>
            <StatusBar style="auto" />
            <StartupGate adapters={adapters} apiUrl={apiUrl} />
          </PaperProvider>
        </PersistQueryClientProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
