import { darkColors, lightColors, tones, type ColorToken } from './colors';

const TOKEN_PAIRS: [ColorToken, ColorToken][] = [
  ['onSurface', 'background'],
  ['onSurface', 'surfaceVariant'],
  ['onSurface', 'primaryContainer'],
  ['onSurface', 'dialFill'],
  ['onSurfaceVariant', 'background'],
  ['onSurfaceVariant', 'surface'],
  ['primary', 'background'],
  ['primary', 'surfaceVariant'],
  ['onPrimary', 'primary'],
  ['warning', 'background'],
  ['error', 'background'],
  ['error', 'surfaceVariant'],
  ['onError', 'error'],
  ...Object.values(tones).map((tone): [ColorToken, ColorToken] => [tone.foreground, tone.background]),
];

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
