export const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#EFF4F4',
  outlineVariant: '#DCE5E6',
  onSurface: '#0C1F22',
  onSurfaceVariant: '#506467',
  primary: '#00696F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CDEEEC',
  dialFill: '#8FDAD8',
  warning: '#8A5300',
  warningContainer: '#FFF0D1',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE8E6',
  backdrop: 'rgba(4, 14, 16, 0.45)',
  shadow: 'rgba(12, 31, 34, 0.14)',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  background: '#091517',
  surface: '#1C3136',
  surfaceVariant: '#15262A',
  outlineVariant: '#284045',
  onSurface: '#F1F8F8',
  onSurfaceVariant: '#9DB4B7',
  primary: '#6FDBD8',
  onPrimary: '#04272A',
  primaryContainer: '#0F4347',
  dialFill: '#13666B',
  warning: '#FFC766',
  warningContainer: '#3A2B0B',
  error: '#FF9C92',
  onError: '#3B0906',
  errorContainer: '#3F1613',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

/** The text and background tokens of badges, notices and avatars. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof tones;
