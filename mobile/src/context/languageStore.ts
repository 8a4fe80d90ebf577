import { getLocales } from 'expo-localization';

import type { Language } from '../api/types';
import { createPersistedStore } from './createPersistedStore';

/** Each language under its own name, in the order of the language pickers. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  en: 'English',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

function getPhoneLanguage(): Language {
  // Swiss German is a language of its own in the phone's settings; its speakers read German.
  const codes = getLocales().map(({ languageCode }) => (languageCode === 'gsw' ? 'de' : languageCode));
  return codes.find((code): code is Language => code !== null && code in LANGUAGE_NAMES) ?? 'en';
}

export const useLanguageStore = createPersistedStore('oblo.language', {
  language: getPhoneLanguage(),
  /** The user chose `language` here, and the account does not have it yet. */
  isUnsaved: false,
});

export function getLanguage(): Language {
  return useLanguageStore.getState().language;
}

export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}

export function selectLanguage(language: Language): void {
  useLanguageStore.setState({ language, isUnsaved: true });
}
