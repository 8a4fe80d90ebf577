import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { createBlock } from '../../../api/blocks';
import { limits } from '../../../api/limits';
import type { Room, Schema } from '../../../api/types';
import { getServerTime } from '../../../context/serverClock';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useConflictWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { DISPLAY_MAX_FONT_SCALE, spacing } from '../../../theme';
import { convertPeriodToInterval, formatPeriod, WHOLE_DAY, type DateRange } from '../../../utils/blockPeriod';
import { getLocalDate } from '../../../utils/calendar';
import {
  AppText,
  ChipField,
  FieldGroup,
  FieldStack,
  FormTextField,
  Screen,
  ScreenDiscardGuard,
  WriteButton,
} from '../../ui';
import { AffectedBookingsSheet } from '../AffectedBookingsSheet';
import { BlockTimeFields } from './BlockTimeFields';
import { DateRangeCalendar } from './DateRangeCalendar';

type BlockFormProps = {
  header: ReactNode;
  rooms: Room[];
  defaultRoom: Room;
  timezone: string;
  onCreated: () => void;
};

export function BlockForm({ header, rooms, defaultRoom, timezone, onCreated }: BlockFormProps) {
  const t = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });
  const [roomId, setRoomId] = useState(defaultRoom.id);
  const [range, setRange] = useState<DateRange | null>(null);
  const [times, setTimes] = useState<Schema['SlotTime'] | null>(null);

  const room = rooms.find(({ id }) => id === roomId) ?? defaultRoom;
  const period = range && { ...range, ...(times ?? WHOLE_DAY) };
  const isSingleDay = range?.date === range?.endDate;
  const endsBeforeStart = isSingleDay && times !== null && times.endTime <= times.startTime;

  const create = useConflictWrite({
    write: (body: Schema['BlockInput']) => createBlock(room.id, body),
    onSuccess: onCreated,
  });

  const submitForm = (cancelBookings: boolean) =>
    handleSubmit(({ reason }) => {
      if (!period || endsBeforeStart) return;
      create.submit({ ...convertPeriodToInterval(period, timezone), reason: reason.trim(), cancelBookings });
    })();

  /** Another room may have another slot grid, so the times start over. */
  function changeRoom(id: string): void {
    setRoomId(id);
    setTimes(null);
  }

  const isDayMissing = formState.isSubmitted && !period;
  useAnnouncement(isDayMissing ? t('manage.blocks.dayRequired') : undefined);
  return (
    <Screen
      header={header}
      footer={
        <>
          <AppText
            variant="secondaryStrong"
            color={isDayMissing ? 'error' : 'onSurfaceVariant'}
            role={isDayMissing ? 'alert' : undefined}
            centered
            maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
            style={styles.period}
          >
            {period ? formatPeriod(period) : t('manage.blocks.dayRequired')}
          </AppText>
          <WriteButton
            write={create}
            label={t('manage.blocks.create')}
            onPress={() => void submitForm(false)}
          />
        </>
      }
    >
      <FieldStack>
        {rooms.length > 1 && (
          <ChipField
            label={t('manage.rooms.defaultName')}
            options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
            value={room.id}
            onChange={changeRoom}
          />
        )}
        <FormTextField
          control={control}
          name="reason"
          limits={limits.Reason}
          label={t('manage.reason')}
          placeholder={t('manage.blocks.reasonPlaceholder')}
          hint={t('manage.blocks.reasonHint')}
          returnKeyType="done"
        />
        <FieldGroup hint={t('manage.blocks.rangeHint')}>
          <DateRangeCalendar
            today={getLocalDate(getServerTime(), timezone)}
            range={range}
            onChange={setRange}
          />
        </FieldGroup>
        <BlockTimeFields
          slotTimes={room.slotTimes}
          isSingleDay={isSingleDay}
          times={times}
          onChange={setTimes}
          error={endsBeforeStart ? t('errors.ends_before_start') : undefined}
        />
      </FieldStack>
      <AffectedBookingsSheet
        write={create}
        message={t('manage.blocks.cancels')}
        confirmLabel={t('manage.blocks.cancelAndBlock')}
        onConfirm={() => void submitForm(true)}
      />
      <ScreenDiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ period: { marginBottom: spacing.xs } });
