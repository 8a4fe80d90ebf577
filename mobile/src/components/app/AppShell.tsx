import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsSignedIn } from '../../context/authStore';
import { useIsOnline } from '../../context/networkStore';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRefusedTokenCleanup } from '../../hooks/useAuth';
import { useConnectionMonitor } from '../../hooks/useConnectionMonitor';
import { useTranslation } from '../../locales';
import { RootNavigator } from '../../navigation/RootNavigator';
import { navigationRef } from '../../navigation/stack';
import { useAppTheme } from '../../theme';
import { PermissionExplanationSheet } from '../session/PermissionExplanationSheet';
import { useHasOpenSheet } from '../ui/sheetStack';
import { ToastHost } from '../ui/Toast';
import { ErrorBoundary } from './ErrorBoundary';
import { NotificationCoordinator } from './NotificationCoordinator';
import { SignedInServices } from './SignedInServices';

function ScreensAndSheets() {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <Portal.Host>
      {/* Fabric would flatten this view while it is not hidden, and move the native stack at each sheet. */}
      <View collapsable={false} aria-hidden={hasOpenSheet} style={styles.fill}>
        <RootNavigator />
      </View>
      <PermissionExplanationSheet />
    </Portal.Host>
  );
}

/** The app once its local data has loaded. */
export function AppShell() {
  const t = useTranslation();
  const theme = useAppTheme();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  useConnectionMonitor();
  useRefusedTokenCleanup();
  useAnnouncement(isSignedIn && !isOnline ? t('common.offline.banner') : undefined);

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ErrorBoundary>
      <NavigationContainer ref={navigationRef} theme={theme.navigation} documentTitle={{ enabled: false }}>
        {/* A screen's error stops here, so that timers are still synced and announced. */}
        <ErrorBoundary>
          <ScreensAndSheets />
        </ErrorBoundary>
        {isSignedIn && <SignedInServices />}
        {isSignedIn && <NotificationCoordinator />}
        <ToastHost />
      </NavigationContainer>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
