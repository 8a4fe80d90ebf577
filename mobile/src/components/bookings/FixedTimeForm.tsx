import { StyleSheet, View } from 'react-native';

import { limits } from '../../api/limits';
import type { Room } from '../../api/types';
import { useBookableRooms, useRoomLabel } from '../../hooks/useBookableRooms';
import { useFixedTimeForm } from '../../hooks/useFixedTimeForm';
import { useTranslation } from '../../locales';
import { formatRecurrence } from '../../schedule/labels';
import { sizes, spacing } from '../../theme';
import { capitalize, formatTimeRange, formatWeekday } from '../../utils/format';
import {
  AppText,
  ChipField,
  FieldGroup,
  FieldRow,
  FormTextField,
  FormTimeField,
  Screen,
  ScreenDiscardGuard,
  StackHeader,
  WriteButton,
} from '../ui';
import { TimeProposals } from './TimeProposals';

const UNKNOWN_TIMES = { startTime: '··:··', endTime: '··:··' };

type FixedTimeFormProps = { room: Room; onRoomChange: (roomId: string) => void; onSent: () => void };

export function FixedTimeForm({ room, onRoomChange, onSent }: FixedTimeFormProps) {
  const t = useTranslation();
  const rooms = useBookableRooms();
  const getRoomLabel = useRoomLabel();
  const { control, ...form } = useFixedTimeForm(room, onSent);

  return (
    <Screen
      header={
        <StackHeader
          title={t('bookings.form.title')}
          subtitle={getRoomLabel({ roomId: room.id, roomName: room.name })}
        />
      }
      footer={<WriteButton write={form.write} label={t('bookings.form.submit')} onPress={form.submitForm} />}
      contentStyle={styles.content}
    >
      <View>
        <AppText variant="value" color="onSurfaceVariant">
          {formatRecurrence(form.weekday)}
        </AppText>
        <AppText variant="display" maxFontSizeMultiplier={1}>
          {formatTimeRange(form.times ?? UNKNOWN_TIMES)}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('bookings.form.intro')}
        </AppText>
      </View>
      {rooms.length > 1 && (
        <ChipField
          label={t('bookings.form.room')}
          options={rooms.map(({ id, name }) => ({
            value: id,
            label: getRoomLabel({ roomId: id, roomName: name }),
          }))}
          value={room.id}
          onChange={onRoomChange}
        />
      )}
      <ChipField
        minChipWidth={sizes.touchTarget}
        label={t('bookings.form.weekday')}
        options={room.openWeekdays.map((weekday) => ({
          value: weekday,
          label: capitalize(formatWeekday(weekday, 'weekdayShort')),
          accessibilityLabel: formatWeekday(weekday),
        }))}
        value={form.weekday}
        onChange={form.setWeekday}
      />
      <TimeProposals room={room} range={form.range} onChange={form.setRange} />
      <FieldGroup hint={t('bookings.form.customTime')}>
        <FieldRow>
          <FormTimeField control={control} name="startTime" label={t('common.from')} />
          <FormTimeField control={control} name="endTime" label={t('common.until')} />
        </FieldRow>
      </FieldGroup>
      <FormTextField
        control={control}
        name="note"
        label={t('bookings.form.note')}
        placeholder={t('common.optional')}
        limits={limits.Comment}
        multiline
      />
      <ScreenDiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
