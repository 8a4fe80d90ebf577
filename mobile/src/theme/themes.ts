import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';

export type AppTheme = MD3Theme & { colors: Colors; navigation: NavigationTheme };

/** Assigns every Material role, so that no Paper component shows a color of its own. */
function createTheme(
  paperBase: MD3Theme,
  navigationBase: NavigationTheme,
  colors: Colors,
  inverseColors: Colors,
): AppTheme {
  return {
    ...paperBase,
    colors: {
      ...colors,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.surfaceVariant,
      onSecondaryContainer: colors.primary,
      tertiary: colors.warning,
      onTertiary: colors.background,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      onErrorContainer: colors.error,
      onBackground: colors.onSurface,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      outline: colors.onSurfaceVariant,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.background,
      inversePrimary: inverseColors.primary,
      scrim: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
    navigation: {
      ...navigationBase,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors, darkColors);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors, lightColors);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useColors(): Colors {
  return useAppTheme().colors;
}
