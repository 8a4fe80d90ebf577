import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { AppText } from './AppText';

/** Sets a tenant's note or a message apart from the app's own text. */
export function TextPanel({ text }: { text: string }) {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="value" selectable>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { borderRadius: radii.field, padding: spacing.md } });
