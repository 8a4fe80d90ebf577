import { StyleSheet, View } from 'react-native';

import { limits } from '../../api/limits';
import { useTranslation } from '../../locales';
import { radii } from '../../theme';
import { Icon, Touchable } from '../ui';

const RATINGS = Array.from({ length: limits.Rating.maximum }, (_, index) => index + 1);

type RatingInputProps = { label: string; value: number; onChange: (rating: number) => void };

/** One to five stars. A `value` of 0 means that none is chosen. */
export function RatingInput({ label, value, onChange }: RatingInputProps) {
  const t = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={t('session.checkOut.stars', { count: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          style={styles.star}
        >
          <Icon
            name={rating <= value ? 'star' : 'star-outline'}
            color={rating <= value ? 'primary' : 'onSurfaceVariant'}
            size={46}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -4 },
  star: { width: 52, height: 52, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
