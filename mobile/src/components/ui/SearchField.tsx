import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../locales';
import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { TextField } from './TextField';

type SearchFieldProps = { label: string; query: string; onChange: (query: string) => void };

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  const t = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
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
          <RoundButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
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
