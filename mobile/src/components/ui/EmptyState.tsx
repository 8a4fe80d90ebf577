import { StyleSheet, View } from 'react-native';

import { LABEL_MAX_FONT_SCALE, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconAvatar } from './IconAvatar';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconAvatar icon={icon} tone={tone} size={72} />
      <AppText
        variant="heading"
        role="heading"
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        centered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="value" color="onSurfaceVariant" centered style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="tonal" compact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xxl },
  title: { marginTop: spacing.md },
  message: { marginTop: spacing.xxs, maxWidth: 300 },
  action: { marginTop: spacing.lg },
});
