import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../locales';
import { sizes, spacing } from '../../theme';
import { Icon, RoundButton, TextField } from '../ui';

type HelpSearchFieldProps = { query: string; onChange: (query: string) => void };

export function HelpSearchField({ query, onChange }: HelpSearchFieldProps) {
  const t = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        label={t('help.search.label')}
        isLabelHidden
        placeholder={t('help.search.label')}
        value={query}
        onChangeText={onChange}
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, query !== '' && styles.inputBeforeButton]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      {query !== '' && (
        <View style={styles.clearButton}>
          <RoundButton icon="close" label={t('help.search.clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginBottom: spacing.xs },
  input: { paddingLeft: sizes.touchTarget },
  inputBeforeButton: { paddingRight: sizes.button },
  icon: { position: 'absolute', left: spacing.sm, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xxs },
});
