import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { createBuilding, updateBuilding } from '../../../api/buildings';
import { limits } from '../../../api/limits';
import type { Schema } from '../../../api/types';
import { invalidateScopes } from '../../../context/queryCache';
import { useManageWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { FieldStack, FormTextField, Sheet, SheetContent, SheetDiscardGuard, WriteButton } from '../../ui';

type BuildingValues = { name: string; managerOrg: string };

type BuildingFormProps = {
  /** The building to rename; without it, the form adds one. */
  buildingId?: string;
  defaultValues: BuildingValues;
  onSaved: (building: Schema['Building']) => void;
};

function BuildingForm({ buildingId, defaultValues, onSaved }: BuildingFormProps) {
  const t = useTranslation();
  const queryClient = useQueryClient();
  const { control, handleSubmit, formState, setFocus } = useForm({ defaultValues });
  const save = useManageWrite({
    write: (body: BuildingValues) => (buildingId ? updateBuilding(buildingId, body) : createBuilding(body)),
    onSuccess: async (building) => {
      // A building's screens open only with the user's membership of it.
      await invalidateScopes(queryClient, ['me']);
      onSaved(building);
    },
  });
  const submitForm = handleSubmit(({ name, managerOrg }) =>
    save.submit({ name: name.trim(), managerOrg: managerOrg.trim() }),
  );

  return (
    <SheetContent
      title={t(buildingId ? 'manage.buildings.rename' : 'manage.buildings.new')}
      description={buildingId ? undefined : t('manage.buildings.newHint')}
      footer={
        <WriteButton
          write={save}
          label={t(buildingId ? 'common.save' : 'manage.buildings.add')}
          onPress={submitForm}
        />
      }
    >
      <FieldStack>
        <FormTextField
          control={control}
          name="name"
          limits={limits.Name}
          label={t('manage.buildings.name')}
          placeholder={t('manage.buildings.namePlaceholder')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('managerOrg')}
        />
        <FormTextField
          control={control}
          name="managerOrg"
          limits={limits.Name}
          label={t('manage.buildings.managerOrg')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
      </FieldStack>
      <SheetDiscardGuard hasUnsavedInput={formState.isDirty} />
    </SheetContent>
  );
}

export function BuildingFormSheet(props: BuildingFormProps & { visible: boolean; onClose: () => void }) {
  const { visible, onClose, ...formProps } = props;
  return (
    <Sheet visible={visible} onClose={onClose}>
      <BuildingForm {...formProps} />
    </Sheet>
  );
}
