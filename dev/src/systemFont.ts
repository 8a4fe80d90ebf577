import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** Registers Inter as Roboto, which the font stacks of both react-native-web and Paper name. */
export function registerSystemFont(): void {
  const font = new FontFace('Roboto', `url(${interUrl})`, { weight: '100 900' });
  document.fonts.add(font);
  // Loaded at once, so that the first text is not measured in a fallback font.
  void font.load();
}
