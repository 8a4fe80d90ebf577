import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useLanguage } from '../../../context/languageStore';
import { useTranslation } from '../../../locales';
import { spacing } from '../../../theme';
import { joinLabels } from '../../../utils/format';
import { AppText, Icon } from '../../ui';

/** The mean rating of `entries`. It renders nothing for fewer than two. */
export function AverageRating({ entries }: { entries: Schema['Feedback'][] }) {
  const t = useTranslation();
  const language = useLanguage();
  if (entries.length < 2) return null;

  const mean = entries.reduce((sum, { rating }) => sum + rating, 0) / entries.length;
  const rating = mean.toLocaleString(`${language}-CH`, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const caption = t('manage.feedback.average', { entryCount: entries.length });
  return (
    <View
      accessible
      aria-label={joinLabels(t('manage.feedback.rating', { rating }), caption)}
      style={styles.summary}
    >
      <View style={styles.rating}>
        <AppText variant="hero">{rating}</AppText>
        <Icon name="star" size={36} color="primary" />
      </View>
      <AppText variant="value" color="onSurfaceVariant">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.sm },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
