import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../locales';
import { formatWeekRange } from '../../schedule/labels';
import { spacing } from '../../theme';
import { AppText, RoundButton } from '../ui';

type WeekPagerProps = {
  week: string;
  subtitle: string | undefined;
  /** Absent in the current week. */
  onPrevious?: () => void;
  /** Absent in the horizon's last week. */
  onNext?: () => void;
};

export function WeekPager({ week, subtitle, onPrevious, onNext }: WeekPagerProps) {
  const t = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" aria-live="polite">
          {formatWeekRange(week)}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.subtitle}>
          {subtitle}
        </AppText>
      </View>
      <RoundButton
        icon="chevron-left"
        label={t('schedule.week.previous')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <RoundButton
        icon="chevron-right"
        label={t('schedule.week.next')}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  // The line keeps its height while a week loads, so that the buttons stay under the finger.
  subtitle: { minHeight: spacing.lg },
});
