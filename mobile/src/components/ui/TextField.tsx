import { use, useRef, useState, type ComponentRef, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing, textVariants, useAppTheme } from '../../theme';
import { countCharacters } from '../../utils/format';
import { AppText } from './AppText';
import { FocusedFieldContext } from './ContentScrollView';

/** The counter appears once this share of `characterLimit` is used. */
const COUNTER_THRESHOLD = 0.8;

export type TextFieldProps = Omit<TextInputProps, 'value' | 'maxLength'> & {
  label: string;
  value: string;
  /** Leaves `label` to screen readers, where a heading or the placeholder already says it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter near the limit. Longer text is kept, so that pasting loses nothing. */
  characterLimit?: number;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, dark } = useAppTheme();
  const [isFocused, setFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value.trim());
  const hasCounter = characterLimit !== undefined && characterCount >= characterLimit * COUNTER_THRESHOLD;
  const restingBorderColor = isFocused ? colors.primary : colors.surfaceVariant;
  const message = error ?? hint;
  const container = useRef<ComponentRef<typeof View>>(null);
  const setFocusedField = use(FocusedFieldContext);
  useAnnouncement(error);

  return (
    <View
      ref={container}
      onLayout={() => isFocused && setFocusedField(container.current)}
      style={styles.container}
    >
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" color="onSurfaceVariant" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={message}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionColor={colors.dialFill}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={(event) => {
          setFocused(true);
          setFocusedField(container.current);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          setFocusedField(null);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.onSurface,
            backgroundColor: colors.surfaceVariant,
            borderColor: error ? colors.error : restingBorderColor,
          },
          style,
        ]}
      />
      {(message !== undefined || hasCounter) && (
        <View style={styles.footer}>
          <AppText
            variant="secondary"
            color={error ? 'error' : 'onSurfaceVariant'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </AppText>
          {hasCounter && (
            <AppText
              variant="secondary"
              color={characterCount > characterLimit ? 'error' : 'onSurfaceVariant'}
            >
              {characterCount}/{characterLimit}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  input: {
    minHeight: sizes.button,
    borderRadius: radii.field,
    borderWidth: 1.5,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: textVariants.body.fontSize,
  },
  // Longer text scrolls inside the field, which keeps the caret above the keyboard.
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
