import { useWindowDimensions } from 'react-native';

import { estimateWordWidth, GUTTER, textVariants, type TextVariant } from '../../theme';
import { AppText } from './AppText';

type FittedTitleProps = { title: string; variant?: Extract<TextVariant, 'title' | 'display'> };

/** A large title across the gutter's width. It shrinks where its longest word would break in the middle. */
export function FittedTitle({ title, variant = 'title' }: FittedTitleProps) {
  const { width } = useWindowDimensions();
  const { fontSize, lineHeight } = textVariants[variant];

  const minScale = textVariants.heading.fontSize / fontSize;
  const scale = Math.max(Math.min((width - 2 * GUTTER) / estimateWordWidth(title, variant), 1), minScale);

  return (
    <AppText
      variant={variant}
      role="heading"
      maxFontSizeMultiplier={1}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    >
      {title}
    </AppText>
  );
}
