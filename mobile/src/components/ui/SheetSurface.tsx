import { createContext, useEffect, useEffectEvent, useRef, type ReactNode, type RefObject } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomMargin, useKeyboardOffset } from '../../hooks/useBottomInset';
import { useTranslation } from '../../locales';
import { radii, spacing, useColors } from '../../theme';
import { useIsTopSheet } from './sheetStack';

export const SHEET_ANIMATION_MS = 240;

const TIMING = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** A form sets this to a function that asks before `close` is called. */
type DismissGuard = RefObject<((close: () => void) => void) | null>;

export const DismissGuardContext = createContext<DismissGuard | null>(null);

type SheetSurfaceProps = { visible: boolean; onClose: () => void; children: ReactNode };

/** The backdrop, motion and dismissal of a `Sheet`. */
export function SheetSurface({ visible, onClose, children }: SheetSurfaceProps) {
  const t = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const keyboardOffset = useKeyboardOffset();
  const { height: windowHeight } = useWindowDimensions();
  const isTopSheet = useIsTopSheet(visible);
  const dismissGuardRef: DismissGuard = useRef(null);
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  function dismissSheet(): void {
    if (dismissGuardRef.current) dismissGuardRef.current(onClose);
    else onClose();
  }

  useEffect(() => {
    // Also on opening: the keyboard would cover the sheet, which avoids only one that appears later.
    Keyboard.dismiss();
    progress.set(withTiming(visible ? 1 : 0, TIMING));
  }, [visible, progress]);

  const handleBackPress = useEffectEvent(dismissSheet);
  useEffect(() => {
    if (!isTopSheet) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isTopSheet]);

  const drag = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => dragDistance.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY }) => {
      dragDistance.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismissSheet();
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <View
      aria-hidden={!isTopSheet}
      style={[StyleSheet.absoluteFill, styles.overlay, !visible && styles.leaving]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}>
        <Pressable role="button" aria-label={t('common.close')} onPress={dismissSheet} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={[styles.column, { paddingTop: top + spacing.xs }]}
      >
        <Animated.View
          role="dialog"
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              borderColor: colors.outlineVariant,
              paddingBottom: bottomMargin,
            },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View style={styles.dragArea}>
              <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
            </View>
          </GestureDetector>
          <DismissGuardContext value={dismissGuardRef}>{children}</DismissGuardContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  fill: { flex: 1 },
  column: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  dragArea: { height: spacing.xxl, alignItems: 'center', paddingTop: spacing.sm },
  handle: { width: 40, height: 5, borderRadius: radii.round },
});
