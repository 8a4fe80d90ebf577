import { LANGUAGE_NAMES, LANGUAGES, selectLanguage, useLanguage } from '../../context/languageStore';
import { useTranslation } from '../../locales';
import { ChipGrid } from '../ui';

export function LanguagePicker() {
  const t = useTranslation();
  const language = useLanguage();
  return (
    <ChipGrid
      subtle
      columnCount={2}
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={language}
      onChange={selectLanguage}
    />
  );
}
