import { errorCodes } from '../api/limits';
import { createTranslator, i18n, translations } from './catalog';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(texts: object) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, text.match(/%\{\w+\}/g)?.sort() ?? []]),
  );
}

test.each(['de', 'fr', 'it'] as const)('%s has the keys and placeholders of English', (language) => {
  expect(getPlaceholdersByKey(translations[language])).toEqual(getPlaceholdersByKey(translations.en));
});

test('every API error code has a text', () => {
  expect(Object.keys(translations.en.errors)).toEqual(expect.arrayContaining([...errorCodes]));
});

test('German uses the Swiss spelling without ß', () => {
  expect(flattenTexts(translations.de).filter(([, text]) => text.includes('ß'))).toEqual([]);
});

test('a text that a language lacks falls back to English', () => {
  i18n.store({ en: { englishOnly: 'English text' } });

  expect(i18n.t('englishOnly', { locale: 'it' })).toBe('English text');
});

test('French uses the singular for zero', () => {
  expect(createTranslator('fr')('common.dayCount', { count: 0 })).toBe('0 jour');
});
