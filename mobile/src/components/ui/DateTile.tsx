import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../context/languageStore';
import { DISPLAY_MAX_FONT_SCALE, radii, spacing, useColors } from '../../theme';
import { capitalize, formatDate } from '../../utils/format';
import { AppText } from './AppText';

type DateTileProps = {
  /** A local date, 'YYYY-MM-DD'. */
  date: string;
  /** What stands above the day of the month. */
  caption?: 'weekdayShort' | 'monthShort';
};

export function DateTile({ date, caption = 'weekdayShort' }: DateTileProps) {
  const colors = useColors();
  const language = useLanguage();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}>
        {capitalize(formatDate(date, caption, language))}
      </AppText>
      <AppText variant="heading" style={styles.day}>
        {formatDate(date, 'day', language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    borderRadius: radii.field,
    alignItems: 'center',
    padding: spacing.xxs,
    paddingTop: 6,
  },
  day: { lineHeight: 24 },
});
