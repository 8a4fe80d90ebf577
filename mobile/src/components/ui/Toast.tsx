import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { useBottomMargin } from '../../hooks/useBottomInset';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;

const useToastStore = create(() => ({ message: '', isVisible: false, toastCount: 0 }));

/** Confirms a finished action whose result is not otherwise in view. */
export function showToast(message: string): void {
  useToastStore.setState(({ toastCount }) => ({ message, isVisible: true, toastCount: toastCount + 1 }));
  // The snackbar is a live region, which only Android announces.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ isVisible: false });
}

export function ToastHost() {
  const { message, isVisible, toastCount } = useToastStore();
  const bottomMargin = useBottomMargin();
  return (
    <Snackbar
      key={toastCount}
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      onDismiss={hideToast}
      elevation={0}
      wrapperStyle={[styles.wrapper, { paddingBottom: bottomMargin + sizes.tabBar }]}
      style={styles.toast}
    >
      <AppText variant="value" color="background">
        {message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingHorizontal: spacing.md },
  toast: { borderRadius: radii.field, pointerEvents: 'none' },
});
