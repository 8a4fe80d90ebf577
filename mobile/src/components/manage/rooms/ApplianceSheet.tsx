import { useController, useForm } from 'react-hook-form';

import { archiveAppliance, createAppliance, updateAppliance } from '../../../api/appliances';
import { limits } from '../../../api/limits';
import type { Appliance, ApplianceType, Room, Schema } from '../../../api/types';
import { useManageWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { proposeAppliance, proposeApplianceName } from '../../../utils/applianceForm';
import { formatDuration } from '../../../utils/format';
import {
  ChipGroup,
  FieldGroup,
  FieldStack,
  FormTextField,
  Sheet,
  SheetContent,
  SheetDiscardGuard,
  StepperRow,
  WriteButton,
} from '../../ui';
import { ConfirmedAction } from '../ConfirmedAction';

const APPLIANCE_TYPES: ApplianceType[] = ['washer', 'dryer', 'other'];
const TIMER_STEP_MINUTES = 5;

type ApplianceFormProps = { room: Room; appliance?: Appliance; onClose: () => void };

function ApplianceForm({ room, appliance, onClose }: ApplianceFormProps) {
  const t = useTranslation();
  const { control, handleSubmit, formState, getValues, setValue } = useForm<Schema['ApplianceInput']>({
    defaultValues: appliance ?? proposeAppliance(room),
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: timerField } = useController({ control, name: 'defaultTimerMin' });
  const save = useManageWrite({
    write: (body: Schema['ApplianceInput']) =>
      appliance ? updateAppliance(appliance.id, body) : createAppliance(room.id, body),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ name, type, defaultTimerMin }) =>
    save.submit({ name: name.trim(), type, defaultTimerMin }),
  );

  function changeType(type: ApplianceType): void {
    if (getValues('name') === proposeApplianceName(room, typeField.value))
      setValue('name', proposeApplianceName(room, type));
    typeField.onChange(type);
  }

  return (
    <SheetContent
      title={appliance?.name ?? t('manage.appliances.new')}
      footer={
        <>
          <WriteButton
            write={save}
            label={t(appliance ? 'common.save' : 'manage.appliances.create')}
            onPress={submitForm}
          />
          {appliance && (
            <ConfirmedAction
              label={t('manage.appliances.archive')}
              title={t('manage.archiveTitle', { name: appliance.name })}
              message={t('manage.appliances.archiveMessage')}
              write={() => archiveAppliance(appliance.id)}
              onSuccess={onClose}
            />
          )}
        </>
      }
    >
      <FieldStack>
        <ChipGroup
          label={t('manage.appliances.type')}
          options={APPLIANCE_TYPES.map((value) => ({ value, label: t(`manage.appliances.types.${value}`) }))}
          value={typeField.value}
          onChange={changeType}
        />
        <FormTextField
          control={control}
          name="name"
          limits={limits.Name}
          label={t('manage.name')}
          returnKeyType="done"
        />
        <FieldGroup hint={t('manage.appliances.timerHint')}>
          <StepperRow
            label={t('manage.appliances.defaultTimer')}
            value={timerField.value}
            onChange={timerField.onChange}
            range={limits.TimerMinutes}
            step={TIMER_STEP_MINUTES}
            formatValue={formatDuration}
          />
        </FieldGroup>
      </FieldStack>
      <SheetDiscardGuard hasUnsavedInput={formState.isDirty} />
    </SheetContent>
  );
}

type ApplianceSheetProps = { room: Room; selection: Appliance | 'new' | null; onClose: () => void };

export function ApplianceSheet({ room, selection, onClose }: ApplianceSheetProps) {
  return (
    <Sheet visible={selection !== null} onClose={onClose}>
      {selection && (
        <ApplianceForm
          room={room}
          appliance={selection === 'new' ? undefined : selection}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
