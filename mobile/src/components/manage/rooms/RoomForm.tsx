import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { limits } from '../../../api/limits';
import { createRoom, updateRoom } from '../../../api/rooms';
import type { Room, Schema } from '../../../api/types';
import { useManageWrite } from '../../../hooks/useManageWrite';
import { createRoomQuery } from '../../../hooks/useRoom';
import { useRoomPreview } from '../../../hooks/useRoomPreview';
import { useTranslation } from '../../../locales';
import { buildRoomInput, parseOpeningHours, type RoomValues } from '../../../utils/roomForm';
import {
  FieldStack,
  FormNumberField,
  FormTextField,
  Screen,
  ScreenDiscardGuard,
  SectionHeading,
  StepperRow,
  WriteButton,
} from '../../ui';
import { isOpeningHoursError, LivePreview } from './LivePreview';
import { OpeningHoursFields } from './OpeningHoursFields';

type RoomFormProps = {
  header: ReactNode;
  buildingId: string;
  /** The room to change; without it, the form adds one. */
  roomId?: string;
  defaultValues: RoomValues;
  onSaved: (room: Room) => void;
};

export function RoomForm({ header, buildingId, roomId, defaultValues, onSaved }: RoomFormProps) {
  const t = useTranslation();
  const queryClient = useQueryClient();
  const { control, handleSubmit, formState, setFocus } = useForm({ defaultValues, mode: 'onTouched' });
  const { field: maxPerWeek } = useController({ control, name: 'maxPerWeek' });

  const [openFrom, openTo, slotMinutes, openWeekdays] = useWatch({
    control,
    name: ['openFrom', 'openTo', 'slotMinutes', 'openWeekdays'],
  });
  const previewInput = useMemo(() => {
    const hours = parseOpeningHours({ openFrom, openTo, slotMinutes, openWeekdays });
    return hours && { ...hours, roomId };
  }, [openFrom, openTo, slotMinutes, openWeekdays, roomId]);
  const preview = useRoomPreview(buildingId, previewInput);

  const save = useManageWrite({
    write: (body: Schema['RoomInput']) => (roomId ? updateRoom(roomId, body) : createRoom(buildingId, body)),
    onSuccess: (room) => {
      queryClient.setQueryData(createRoomQuery(room.id).queryKey, room);
      onSaved(room);
    },
    onError: (error) => {
      // The preview shows the same refusal at the field, and the focus scrolls it into view.
      if (isOpeningHoursError(error)) setFocus('openTo');
    },
  });

  return (
    <Screen
      header={header}
      footer={
        <WriteButton
          write={{ ...save, error: isOpeningHoursError(save.error) ? null : save.error }}
          label={t(roomId ? 'common.save' : 'manage.rooms.create')}
          onPress={handleSubmit((values) => save.submit(buildRoomInput(values)))}
        />
      }
    >
      <FieldStack>
        <FormTextField
          control={control}
          name="name"
          limits={limits.Name}
          label={t('manage.name')}
          returnKeyType="done"
        />
        <OpeningHoursFields control={control} previewError={preview.error} />
        <LivePreview query={preview} openDayCount={openWeekdays.length} />
      </FieldStack>
      <SectionHeading title={t('manage.rooms.rules')} />
      <FieldStack>
        <StepperRow
          label={t('manage.rooms.maxPerWeek')}
          value={maxPerWeek.value}
          onChange={maxPerWeek.onChange}
          range={limits.MaxPerWeek}
        />
        <FormNumberField
          control={control}
          name="horizonDays"
          label={t('manage.rooms.horizonDays')}
          range={limits.HorizonDays}
        />
      </FieldStack>
      <ScreenDiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
}
