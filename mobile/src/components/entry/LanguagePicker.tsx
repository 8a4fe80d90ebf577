import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES, selectLanguage, useLanguage } from '../../context/languageStore';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { Chip } from '../ui';

export function LanguagePicker() {
  const t = useTranslation();
  const currentLanguage = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.grid}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          selected={language === currentLanguage}
          subtle
          onPress={() => selectLanguage(language)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: { flexBasis: '40%', flexGrow: 1 },
});
