import { Image, StyleSheet, View } from 'react-native';

import { useFaultPhoto } from '../../hooks/useFaultPhoto';
import { useTranslation } from '../../locales';
import { radii, useColors } from '../../theme';
import { RetryNotice, Skeleton, SkeletonBlock } from '../ui';

const PHOTO_HEIGHT = 240;

/** The whole photo of a report that has a `photoUrl`, with its loading and error states. */
export function FaultPhoto({ faultId }: { faultId: string }) {
  const t = useTranslation();
  const colors = useColors();
  const { data: uri, error, refetch } = useFaultPhoto(faultId);

  if (uri !== undefined) {
    return (
      <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
        <Image
          source={{ uri }}
          alt={t('problems.photo.label')}
          aria-label={t('problems.photo.label')}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
    );
  }
  if (error) return <RetryNotice message={t('problems.photo.loadFailed')} onRetry={refetch} />;
  return (
    <Skeleton>
      <SkeletonBlock height={PHOTO_HEIGHT} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.field, overflow: 'hidden' },
  image: { width: '100%', height: PHOTO_HEIGHT },
});
