import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Booking } from '../../api/types';
import { useSessionCountdown } from '../../hooks/useSession';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { formatSessionCountdown } from '../../timers/sessionFormat';
import { hasEnded, type SessionPhase } from '../../timers/sessionPhase';
import { AppText, CountdownDial, Icon } from '../ui';

const MAX_DIAL_SIZE = 264;
/** The dial leaves the first timers in view on a small phone. */
const MAX_WINDOW_HEIGHT_SHARE = 0.32;
const LONG_TEXT_LENGTH = 7;

const OUTCOMES = {
  no_show: { icon: 'clock-alert-outline', color: 'warning' },
  completed: { icon: 'check-circle', color: 'primary' },
  cancelled: { icon: 'calendar-remove-outline', color: 'onSurfaceVariant' },
} as const;

export function useSessionDialSize(): number {
  return Math.min(MAX_DIAL_SIZE, Math.round(useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE));
}

function DialText({ value, caption, size }: { value: string; caption: string; size: number }) {
  // The text has to fit the dial's window, so it scales with the dial and not with the phone's text size.
  const fontSize = size * (value.length < LONG_TEXT_LENGTH ? 0.19 : 0.16);
  return (
    <View accessible role="timer" aria-label={`${value} ${caption}`}>
      <AppText
        variant="display"
        centered
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {value}
      </AppText>
      <AppText
        variant={size < MAX_DIAL_SIZE ? 'badge' : 'secondaryStrong'}
        centered
        maxFontSizeMultiplier={1.2}
      >
        {caption}
      </AppText>
    </View>
  );
}

/** The session timer, or how the session ended. */
export function SessionDial({ booking, phase }: { booking: Booking; phase: SessionPhase }) {
  const t = useTranslation();
  const size = useSessionDialSize();
  const { countdown, level } = useSessionCountdown(booking);

  return (
    <View style={styles.container}>
      <CountdownDial
        size={size}
        level={level}
        isRunning={phase === 'running'}
        isOverdue={phase === 'overtime'}
      >
        {hasEnded(phase) && (
          <View style={styles.outcome}>
            <Icon name={OUTCOMES[phase].icon} color={OUTCOMES[phase].color} size={size * 0.2} />
            <AppText variant="heading" centered allowFontScaling={false}>
              {t(`session.dial.${phase}`)}
            </AppText>
          </View>
        )}
        {countdown && (
          <DialText
            value={formatSessionCountdown(countdown)}
            caption={t(`session.dial.${countdown.kind}`)}
            size={size}
          />
        )}
      </CountdownDial>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  outcome: { alignItems: 'center', gap: spacing.xxs, paddingHorizontal: spacing.xs },
});
