import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { limits } from '../../api/limits';
import type { Room, Schema } from '../../api/types';
import { ROOM_TARGET, type FaultReportValues } from '../../hooks/useFaultReportForm';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { ChipGroup, FieldError, FormTextField, SectionHeading } from '../ui';
import { KnownFaultsNotice } from './KnownFaultsNotice';
import { PhotoField } from './PhotoField';

const CATEGORIES: Schema['FaultCategory'][] = ['not_working', 'leak', 'door', 'dirty', 'other'];

export function FaultReportFields({ room, control }: { room: Room; control: Control<FaultReportValues> }) {
  const t = useTranslation();
  const target = useController({
    control,
    name: 'target',
    rules: { required: t('problems.targetRequired') },
  });
  const category = useController({
    control,
    name: 'category',
    rules: { required: t('problems.categoryRequired') },
  });
  const photo = useController({ control, name: 'photo' });
  const applianceOptions = room.appliances.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <View>
      <SectionHeading isFirst title={t('problems.where')} />
      <ChipGroup
        label={t('problems.where')}
        options={[...applianceOptions, { value: ROOM_TARGET, label: t('problems.room') }]}
        value={target.field.value}
        onChange={target.field.onChange}
      />
      <FieldError message={target.fieldState.error?.message} />
      <KnownFaultsNotice room={room} target={target.field.value} />

      <SectionHeading title={t('problems.what')} />
      <ChipGroup
        label={t('problems.what')}
        options={CATEGORIES.map((value) => ({ value, label: t(`common.faultCategories.${value}`) }))}
        value={category.field.value}
        onChange={category.field.onChange}
      />
      <FieldError message={category.fieldState.error?.message} />

      <View style={styles.description}>
        <FormTextField
          control={control}
          name="description"
          limits={limits.FaultDescription}
          validate={(text) =>
            category.field.value !== 'other' || text.trim() !== '' || t('problems.description.required')
          }
          label={t('problems.description.label')}
          isLabelHidden
          placeholder={t('problems.description.placeholder')}
          multiline
        />
      </View>
      <PhotoField
        photo={photo.field.value}
        error={photo.fieldState.error?.message}
        onChange={photo.field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ description: { marginTop: spacing.md } });
