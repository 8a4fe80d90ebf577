import type { TextStyle } from 'react-native';

const DISPLAY_FONT = 'BricolageGrotesque-Bold';

export const fontAssets = {
  [DISPLAY_FONT]: require('../../assets/fonts/BricolageGrotesque-Bold.ttf') as number,
};

/** Display text is large already, so it follows the phone's text size only up to this factor. */
export const DISPLAY_MAX_FONT_SCALE = 1.3;

/** Headings keep up with the body text under them, and buttons leave room for the content above them. */
export const LABEL_MAX_FONT_SCALE = 1.6;

// The font file is the bold cut; a bold `fontWeight` would make Android fall back to the system font.
const displayFace: TextStyle = { fontFamily: DISPLAY_FONT, fontWeight: 'normal' };
const countdownFace: TextStyle = { ...displayFace, fontVariant: ['tabular-nums'] };

export const textVariants = {
  hero: { ...displayFace, fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  display: { ...countdownFace, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { ...displayFace, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  countdown: { ...countdownFace, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { ...displayFace, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  lead: { fontSize: 19, lineHeight: 27 },
  body: { fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  value: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  badge: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** The mean width of a character as a share of its size. */
const CHARACTER_WIDTH_RATIO = 0.54;

/** Estimates the width in points of `text` at the normal text size. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return text.length * textVariants[variant].fontSize * CHARACTER_WIDTH_RATIO;
}

/** Like `estimateTextWidth`, for the longest part of `text` that cannot wrap. */
export function estimateWordWidth(text: string, variant: TextVariant): number {
  return Math.max(...text.split(/\s/).map((word) => estimateTextWidth(word, variant)));
}
