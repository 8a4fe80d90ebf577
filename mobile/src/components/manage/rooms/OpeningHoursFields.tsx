import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../../api/apiError';
import { limits } from '../../../api/limits';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useTranslation } from '../../../locales';
import { spacing } from '../../../theme';
import { describeError } from '../../../utils/describeError';
import { capitalize, formatDuration, formatWeekday } from '../../../utils/format';
import type { RoomValues } from '../../../utils/roomForm';
import { Chip, FieldGroup, FieldRow, FormTimeField, StepperRow } from '../../ui';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const SLOT_STEP_MINUTES = 30;

function WeekdaysField({ control }: { control: Control<RoomValues> }) {
  const t = useTranslation();
  const { field } = useController({ control, name: 'openWeekdays', rules: { required: true } });
  const isNarrow = useIsNarrow();
  const isOpen = (weekday: number) => field.value.includes(weekday);
  const toggleWeekday = (toggled: number) =>
    field.onChange(WEEKDAYS.filter((weekday) => isOpen(weekday) !== (weekday === toggled)));

  return (
    <FieldGroup
      label={t('manage.rooms.openWeekdays')}
      error={field.value.length === 0 ? t('manage.rooms.weekdayRequired') : undefined}
    >
      <View role="group" aria-label={t('manage.rooms.openWeekdays')} style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={capitalize(formatWeekday(weekday, 'weekdayShort')).slice(0, 2)}
            accessibilityLabel={formatWeekday(weekday)}
            selected={isOpen(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.weekday, isNarrow && styles.narrowWeekday]}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

type OpeningHoursFieldsProps = {
  control: Control<RoomValues>;
  /** The server's answer to the current values. */
  previewError: Error | null;
};

export function OpeningHoursFields({ control, previewError }: OpeningHoursFieldsProps) {
  const t = useTranslation();
  const { field: slotMinutes } = useController({ control, name: 'slotMinutes' });
  const describeIf = (code: 'closes_before_opening' | 'slot_longer_than_day') =>
    hasErrorCode(previewError, code) ? describeError(previewError) : undefined;

  return (
    <>
      <WeekdaysField control={control} />
      <FieldRow>
        <FormTimeField control={control} name="openFrom" label={t('manage.rooms.openFrom')} />

        <FormTimeField
          control={control}
          name="openTo"
          label={t('manage.rooms.openTo')}
          error={describeIf('closes_before_opening')}
        />
      </FieldRow>
      <FieldGroup error={describeIf('slot_longer_than_day')}>
        <StepperRow
          label={t('manage.rooms.slotLength')}
          value={slotMinutes.value}
          onChange={slotMinutes.onChange}
          range={limits.SlotMinutes}
          step={SLOT_STEP_MINUTES}
          formatValue={formatDuration}
        />
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  weekday: { flexGrow: 1, paddingHorizontal: spacing.xxs },
  // Seven touch targets do not fit on one line, so they wrap as four and three.
  narrowWeekday: { flexBasis: '22%' },
});
