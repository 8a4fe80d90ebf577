import { StyleSheet, View } from 'react-native';

import { DISPLAY_MAX_FONT_SCALE, radii, spacing, tones, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type StatusBadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function StatusBadge({ label, tone = 'primary', icon }: StatusBadgeProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground} maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={14} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: radii.round,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
});
