import { I18n, type TranslateOptions } from 'i18n-js';

import type { Language } from '../api/types';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { it } from './it';
import type { TextPath, Translation } from './types';

export type TranslationKey = TextPath<typeof en>;

export type Translate = (key: TranslationKey, params?: TranslateOptions) => string;

export const translations: Record<Language, Translation<typeof en>> = { de, fr, it, en };

export const i18n = new I18n(translations, { defaultLocale: 'en', enableFallback: true });

// French uses the singular for 0 as well, unless a text has a `zero` form.
i18n.pluralization.register('fr', (_i18n, count) =>
  count === 0 ? ['zero', 'one'] : [count < 2 ? 'one' : 'other'],
);

export function createTranslator(language: Language): Translate {
  return (key, params) => i18n.t(key, { locale: language, ...params });
}
