import { NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAdapters } from '../../context/AdaptersContext';
import { useAuthStore, useIsSignedIn } from '../../context/authStore';
import { useConnectionMonitor } from '../../hooks/useConnectionMonitor';
import { RootNavigator } from '../../navigation/RootNavigator';
import { navigationRef } from '../../navigation/stack';
import { useAppTheme } from '../../theme';
import { NotificationCoordinator } from '../session/NotificationCoordinator';
import { useHasOpenSheet } from '../ui/sheetStack';
import { ToastHost } from '../ui/Toast';
import { ErrorBoundary } from './ErrorBoundary';
import { SignedInServices } from './SignedInServices';

/** The app once its local data has loaded. */
export function AppShell() {
  const theme = useAppTheme();
  const queryClient = useQueryClient();
  const { tokenStore } = useAdapters();
  const isSignedIn = useIsSignedIn();
  const isTokenExpired = useAuthStore((state) => state.isExpired);
  const hasOpenSheet = useHasOpenSheet();

  useConnectionMonitor();
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => {
    if (isTokenExpired) void tokenStore.clear();
  }, [isTokenExpired, tokenStore]);

  return (
    <ErrorBoundary onRetry={() => void queryClient.invalidateQueries({ refetchType: 'all' })}>
      <NavigationContainer ref={navigationRef} theme={theme.navigation} documentTitle={{ enabled: false }}>
        <Portal.Host>
          <View aria-hidden={hasOpenSheet} style={styles.fill}>
            <RootNavigator />
          </View>
          {isSignedIn && <SignedInServices />}
          {isSignedIn && <NotificationCoordinator />}
        </Portal.Host>
        <ToastHost />
      </NavigationContainer>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
