import { Text, type TextProps } from 'react-native';

import {
  DISPLAY_MAX_FONT_SCALE,
  textVariants,
  useColors,
  type ColorToken,
  type TextVariant,
} from '../../theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  centered?: boolean;
};

export function AppText({ variant = 'body', color = 'onSurface', centered, style, ...props }: AppTextProps) {
  const colors = useColors();
  const variantStyle = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={'fontFamily' in variantStyle ? DISPLAY_MAX_FONT_SCALE : undefined}
      {...props}
      style={[variantStyle, { color: colors[color] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
