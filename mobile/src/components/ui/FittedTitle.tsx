import { useWindowDimensions } from 'react-native';

import { GUTTER, textVariants, type TextVariant } from '../../theme';
import { AppText } from './AppText';

/** The mean width of a character of the display font, as a share of its size. */
const CHARACTER_WIDTH_RATIO = 0.55;

type FittedTitleProps = { title: string; variant?: Extract<TextVariant, 'title' | 'display'> };

/** A large title across the gutter's width. It shrinks where its longest word would break in the middle. */
export function FittedTitle({ title, variant = 'title' }: FittedTitleProps) {
  const { width } = useWindowDimensions();
  const { fontSize, lineHeight } = textVariants[variant];
  const longestWordLength = Math.max(...title.split(/\s/).map((word) => word.length));
  const wordWidth = longestWordLength * fontSize * CHARACTER_WIDTH_RATIO;
  const minScale = textVariants.heading.fontSize / fontSize;
  const scale = Math.max(Math.min((width - 2 * GUTTER) / wordWidth, 1), minScale);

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
