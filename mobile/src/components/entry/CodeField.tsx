import { StyleSheet } from 'react-native';

import { DISPLAY_MAX_FONT_SCALE, textVariants } from '../../theme';
import { parseCode, type CodeFormat } from '../../utils/codes';
import { TextField } from '../ui';
import type { TextFieldProps } from '../ui/TextField';

type CodeFieldProps = Omit<TextFieldProps, 'onChangeText'> & {
  format: CodeFormat;
  /** Receives the bare code, as in `value`. */
  onChangeCode: (code: string) => void;
};

/** One native field rather than a box per character, so that pasting, autofill and screen readers work. */
export function CodeField({ format, value, onChangeCode, ...fieldProps }: CodeFieldProps) {
  return (
    <TextField
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
      {...fieldProps}
      value={parseCode(value, format).masked}
      onChangeText={(text) => onChangeCode(parseCode(text, format).unmasked)}
      style={styles.input}
    />
  );
}

const { lineHeight, ...codeFont } = textVariants.countdown;

// iOS misplaces the text of a single-line input that has a `lineHeight`.
const styles = StyleSheet.create({ input: { ...codeFont, minHeight: 2 * lineHeight, letterSpacing: 3 } });
