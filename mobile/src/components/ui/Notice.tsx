import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../locales';
import { radii, sizes, spacing, tones, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

type NoticeProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button, with `label` under the message. */
  action?: { label: string; onPress: () => void };
  /** Limits the text size of a notice that does not scroll away. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

/** A banner inside a screen or sheet. */
export function Notice({
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
  maxFontSizeMultiplier,
  style,
}: NoticeProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'error' || tone === 'primary' ? message : undefined);
  const { foreground, background } = tones[tone];
  const containerStyle = [styles.container, { backgroundColor: colors[background] }, style];
  const content = (
    <View style={styles.content}>
      {!isLargeText && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.texts}>
        <AppText variant="secondaryStrong" color={foreground} maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {message}
        </AppText>
        {action && (
          <AppText variant="label" color={foreground}>
            {action.label}
          </AppText>
        )}
      </View>
      {action && !isLargeText && <Icon name="chevron-right" size={20} color={foreground} />}
    </View>
  );

  if (action) {
    return (
      <Touchable onPress={action.onPress} aria-label={`${message} ${action.label}`} style={containerStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="alert" style={containerStyle}>
      {content}
    </View>
  );
}

/** Stands in for a part of a screen that did not load. */
export function RetryNotice({ message, onRetry }: { message: string; onRetry: () => Promise<unknown> }) {
  const t = useTranslation();
  return <Notice message={message} action={{ label: t('common.retry'), onPress: () => void onRetry() }} />;
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.field },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
