import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import type { PickedPhoto } from '../../device/adapters';
import { useTranslation } from '../../locales';
import { radii, useColors } from '../../theme';
import { FieldError, ListRow, RoundButton } from '../ui';

type PhotoFieldProps = {
  photo: PickedPhoto | null;
  error: string | undefined;
  onChange: (photo: PickedPhoto | null) => void;
};

export function PhotoField({ photo, error, onChange }: PhotoFieldProps) {
  const t = useTranslation();
  const colors = useColors();
  const { photos } = useAdapters();
  const [hasPickFailed, setPickFailed] = useState(false);

  function changePhoto(newPhoto: PickedPhoto | null): void {
    setPickFailed(false);
    onChange(newPhoto);
  }

  async function pickPhoto(): Promise<void> {
    try {
      const pickedPhoto = await photos.pick();
      if (pickedPhoto) changePhoto(pickedPhoto);
    } catch {
      setPickFailed(true);
    }
  }

  return (
    <View>
      {photo ? (
        <ListRow
          leading={
            <Image
              source={{ uri: photo.previewUri }}
              style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}
            />
          }
          title={t('problems.photo.added')}
          subtitle={t('problems.photo.audience')}
          accessibilityLabel={t('problems.photo.replace')}
          onPress={pickPhoto}
          iconAction={
            <RoundButton icon="close" label={t('problems.photo.remove')} onPress={() => changePhoto(null)} />
          }
        />
      ) : (
        <ListRow
          icon="image-plus-outline"
          title={t('problems.photo.add')}
          value={t('common.optional')}
          onPress={pickPhoto}
        />
      )}
      <FieldError message={hasPickFailed ? t('problems.photo.pickFailed') : error} />
    </View>
  );
}

const styles = StyleSheet.create({ preview: { width: 72, height: 72, borderRadius: radii.field } });
