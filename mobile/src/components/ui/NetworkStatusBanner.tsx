import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../context/networkStore';
import { useTranslation } from '../../locales';
import { DISPLAY_MAX_FONT_SCALE, GUTTER, spacing } from '../../theme';
import { Notice } from './Notice';

export function NetworkStatusBanner() {
  const t = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      message={t('common.offline.banner')}
      maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: spacing.xs } });
