import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useColors, type ColorToken } from '../../theme';

const TICK_COUNT = 60;
/** A smaller dial has a plain ring. */
const MIN_SIZE_WITH_TICKS = 120;
const DRIFT_PERIOD_MS = 9000;

// The water is a large, almost round square. Turning it raises and lowers its corners like a wave.
const WAVE_SCALE = 3;
const WAVE_CORNER_SHARE = 0.43;

const Ticks = memo(function Ticks({
  size,
  litCount,
  color,
}: {
  size: number;
  litCount: number;
  color: ColorToken;
}) {
  const colors = useColors();
  const tickLength = size * 0.034;
  return Array.from({ length: TICK_COUNT }, (_, index) => (
    <View
      key={index}
      style={[
        styles.tick,
        {
          height: tickLength,
          top: (size - tickLength) / 2,
          left: size / 2 - styles.tick.width / 2,
          backgroundColor: index < litCount ? colors[color] : colors.outlineVariant,
          transform: [{ rotate: `${(index * 360) / TICK_COUNT}deg` }, { translateY: -size * 0.45 }],
        },
      ]}
    />
  ));
});

type WaveProps = {
  diameter: number;
  level: number;
  color: ColorToken;
  /** The horizontal offset of the crest, as a share of `diameter`. */
  offset: number;
  startAngle: number;
  isDrifting: boolean;
};

function Wave({ diameter, level, color, offset, startAngle, isDrifting }: WaveProps) {
  const colors = useColors();
  const turn = useSharedValue(0);
  useEffect(() => {
    if (!isDrifting) return;
    // A quarter turn brings the square back to its first shape, so the loop has no seam.
    turn.set(
      withRepeat(withTiming(turn.get() + 90, { duration: DRIFT_PERIOD_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(turn);
  }, [isDrifting, turn]);
  const turnStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${startAngle + turn.get()}deg` }] }));

  const side = diameter * WAVE_SCALE;
  return (
    <Animated.View
      style={[
        styles.wave,
        {
          width: side,
          height: side,
          top: diameter * (1.02 - level * 1.04),
          left: (diameter - side) / 2 + diameter * offset,
          borderRadius: side * WAVE_CORNER_SHARE,
          backgroundColor: colors[color],
        },
        turnStyle,
      ]}
    />
  );
}

type CountdownDialProps = {
  size: number;
  /** The share of time that is left, from 0 to 1. */
  level: number;
  /** Lets the water drift, unless the phone is set to reduce motion. */
  isRunning?: boolean;
  /** Marks overtime with a full ring in the warning color. */
  isOverdue?: boolean;
  /** Centered over the water. */
  children?: ReactNode;
};

/** Oblo's one illustration: a washing machine's door whose water level falls as time runs out. */
export function CountdownDial({
  size,
  level,
  isRunning = false,
  isOverdue = false,
  children,
}: CountdownDialProps) {
  const colors = useColors();
  // Tabs and covered screens stay mounted, and would animate unseen.
  const isFocused = useIsFocused();
  const hasTicks = size >= MIN_SIZE_WITH_TICKS;
  const diameter = size * (hasTicks ? 0.8 : 0.86);
  const clampedLevel = Math.min(Math.max(level, 0), 1);
  const waveProps = { diameter, level: clampedLevel, isDrifting: isRunning && isFocused };

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors.surfaceVariant }]}>
      {hasTicks && (
        <Ticks
          size={size}
          litCount={isOverdue ? TICK_COUNT : Math.ceil(clampedLevel * TICK_COUNT)}
          color={isOverdue ? 'warning' : 'primary'}
        />
      )}
      <View
        style={[
          styles.circle,
          styles.window,
          {
            width: diameter,
            height: diameter,
            backgroundColor: isOverdue ? colors.warningContainer : colors.background,
          },
        ]}
      >
        {clampedLevel > 0 && (
          <>
            <Wave {...waveProps} color="primaryContainer" offset={0.25} startAngle={-20} />
            <Wave {...waveProps} color="dialFill" offset={-0.05} startAngle={12} />
          </>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  window: { overflow: 'hidden' },
  tick: { position: 'absolute', width: 3, borderRadius: radii.round },
  wave: { position: 'absolute' },
});
