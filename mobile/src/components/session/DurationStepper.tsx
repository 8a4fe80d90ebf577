import { StyleSheet, TextInput, View } from 'react-native';

import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../locales';
import { DISPLAY_MAX_FONT_SCALE, spacing, textVariants, useAppTheme } from '../../theme';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES, stepDuration } from '../../timers/timer';
import { AppText, RoundButton } from '../ui';

const FONT_SIZE = 68;
const DIGIT_WIDTH = 44;

type DurationStepperProps = { text: string; onChangeText: (text: string) => void; onSubmit: () => void };

/** A duration in minutes that can be typed or stepped. */
export function DurationStepper({ text, onChangeText, onSubmit }: DurationStepperProps) {
  const t = useTranslation();
  const { colors, dark } = useAppTheme();
  const label = t('session.timer.duration');
  const minutes = Number(text) || 0;
  useChangeAnnouncement(text);

  return (
    <View style={styles.row}>
      <RoundButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={minutes <= MIN_TIMER_MINUTES}
        onPress={() => onChangeText(String(stepDuration(minutes, -1)))}
      />
      <View style={styles.value}>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={String(MAX_TIMER_MINUTES).length}
          selectTextOnFocus
          allowFontScaling={false}
          cursorColor={colors.primary}
          selectionColor={colors.dialFill}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[
            styles.input,
            { color: colors.onSurface, width: DIGIT_WIDTH * Math.max(1, text.length) + spacing.xxs },
          ]}
        />
        <AppText
          variant="value"
          color="onSurfaceVariant"
          aria-hidden
          maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
          style={styles.unit}
        >
          {t('session.timer.unit')}
        </AppText>
      </View>
      <RoundButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={minutes >= MAX_TIMER_MINUTES}
        onPress={() => onChangeText(String(stepDuration(minutes, 1)))}
      />
    </View>
  );
}

// iOS misplaces the text of a single-line input that has a `lineHeight`.
const { lineHeight: _lineHeight, ...countdownFont } = textVariants.display;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  input: {
    ...countdownFont,
    fontSize: FONT_SIZE,
    height: 80,
    padding: 0,
    textAlign: 'center',
  },
  unit: { marginBottom: spacing.sm },
});
