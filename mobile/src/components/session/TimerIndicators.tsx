import { StyleSheet, View } from 'react-native';

import { useClockSelector } from '../../hooks/useClockSelector';
import { type ColorToken, radii, type TextVariant, useColors } from '../../theme';
import { formatCountdown } from '../../timers/sessionFormat';
import { getRemainingSeconds, type Timer } from '../../timers/timer';
import { APPLIANCE_ICONS, AppText, CountdownDial, Icon } from '../ui';

export const SMALL_DIAL_SIZE = 52;
/** Below 1, so that a timer that has just started shows its wave. */
const FULL_LEVEL = 0.85;

type TimerCountdownProps = { timer: Timer; variant?: TextVariant; color?: ColorToken };

/** The only component that renders again every second. */
export function TimerCountdown({ timer, variant = 'countdown', color }: TimerCountdownProps) {
  const remainingSeconds = useClockSelector((now) => getRemainingSeconds(timer, now));
  return (
    <AppText role="timer" variant={variant} color={color} style={styles.digits}>
      {formatCountdown(remainingSeconds)}
    </AppText>
  );
}

/** A running timer's level, which falls once a minute. */
export function TimerDial({ timer }: { timer: Timer }) {
  const remainingMinutes = useClockSelector((now) => Math.ceil(getRemainingSeconds(timer, now) / 60));
  return (
    <CountdownDial
      size={SMALL_DIAL_SIZE}
      level={(remainingMinutes / timer.durationMin) * FULL_LEVEL}
      isRunning
    >
      <Icon name={APPLIANCE_ICONS[timer.applianceType]} size={22} color="onSurface" />
    </CountdownDial>
  );
}

/** Replaces the dial of a finished timer. `isInverted` is for a surface in the primary color. */
export function FinishedMark({ isInverted = false }: { isInverted?: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.mark, { backgroundColor: isInverted ? colors.onPrimary : colors.primary }]}>
      <Icon name="check-bold" color={isInverted ? 'primary' : 'onPrimary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  mark: {
    width: SMALL_DIAL_SIZE,
    height: SMALL_DIAL_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
