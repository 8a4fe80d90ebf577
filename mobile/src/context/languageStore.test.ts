function getInitialLanguage(languageCodes: string[]): string {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => languageCodes.map((languageCode) => ({ languageCode })),
  }));
  return require('./languageStore').getLanguage();
}

test.each([
  { phoneLanguages: ['fr', 'de'], expectedLanguage: 'fr' },
  { phoneLanguages: ['gsw'], expectedLanguage: 'de' },
  { phoneLanguages: ['pt', 'it'], expectedLanguage: 'it' },
  { phoneLanguages: ['sq'], expectedLanguage: 'en' },
])('a phone set to $phoneLanguages starts in $expectedLanguage', ({ phoneLanguages, expectedLanguage }) => {
  expect(getInitialLanguage(phoneLanguages)).toBe(expectedLanguage);
});
