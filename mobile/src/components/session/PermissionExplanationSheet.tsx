import { StyleSheet, View } from 'react-native';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTranslation } from '../../locales';
import { GUTTER, spacing } from '../../theme';
import { hidePermissionExplanation, usePermissionStore } from '../../timers/permissionStore';
import { Button, IconAvatar, Sheet, SheetContent } from '../ui';

/** The one sentence on why, ahead of the system prompt. */
export function PermissionExplanationSheet() {
  const t = useTranslation();
  const isVisible = usePermissionStore((state) => state.isExplanationVisible);
  const { requestPermission } = useNotificationPermission();

  function showSystemPrompt(): void {
    hidePermissionExplanation();
    void requestPermission();
  }

  return (
    <Sheet visible={isVisible} onClose={hidePermissionExplanation}>
      <View style={styles.icon}>
        <IconAvatar icon="bell-ring-outline" tone="primary" size={56} />
      </View>
      <SheetContent
        title={t('session.permission.title')}
        description={t('session.permission.reason')}
        footer={
          <>
            <Button label={t('session.permission.continue')} onPress={showSystemPrompt} />
            <Button
              variant="text"
              label={t('session.permission.later')}
              onPress={hidePermissionExplanation}
            />
          </>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ icon: { paddingHorizontal: GUTTER, paddingBottom: spacing.md } });
