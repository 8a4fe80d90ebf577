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
const COMPACT_SCALE = 0.8;
/** A smaller dial cannot hold its text. */
const MIN_COMPACT_SIZE = 170;
const LONG_TEXT_LENGTH = 7;

const OUTCOMES = {
  no_show: { icon: 'clock-alert-outline', color: 'warning' },
  completed: { icon: 'check-circle', color: 'primary' },
  cancelled: { icon: 'calendar-remove-outline', color: 'onSurfaceVariant' },
} as const;

export function useSessionDialSize(isCompact = false): number {
  const fullSize = Math.min(MAX_DIAL_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE);
  return Math.round(isCompact ? fullSize * COMPACT_SCALE : fullSize);
}

/** Text has to fit the dial's window, so it scales with the dial and not with the phone's text size. */
function scaleText(fontSize: number) {
  return { fontSize, lineHeight: fontSize * 1.15 };
}

function DialText({ value, caption, size }: { value: string; caption: string; size: number }) {
  const fontSize = size * (value.length < LONG_TEXT_LENGTH ? 0.19 : 0.16);
  return (
    <View accessible role="timer" aria-label={`${value} ${caption}`}>
      <AppText variant="display" centered allowFontScaling={false} style={scaleText(fontSize)}>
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

type SessionDialProps = {
  booking: Booking;
  phase: SessionPhase;
  /** Makes room for the timers below, on a short phone by leaving the dial out. */
  isCompact: boolean;
};

/** The session timer, or how the session ended. */
export function SessionDial({ booking, phase, isCompact }: SessionDialProps) {
  const t = useTranslation();
  const size = useSessionDialSize(isCompact);
  const { countdown, level } = useSessionCountdown(booking);
  if (isCompact && size < MIN_COMPACT_SIZE) return null;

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
            <AppText variant="heading" centered allowFontScaling={false} style={scaleText(size * 0.08)}>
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
