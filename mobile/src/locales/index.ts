import { useMemo } from 'react';

import { getLanguage, useLanguage } from '../context/languageStore';
import { createTranslator, type Translate } from './catalog';

export type { Translate, TranslationKey } from './catalog';

/** Translates into the current language, for code outside components. */
export const translate: Translate = (key, params) => createTranslator(getLanguage())(key, params);

/** Returns the translate function, and renders the component again when the language changes. */
export function useTranslation(): Translate {
  const language = useLanguage();
  return useMemo(() => createTranslator(language), [language]);
}
