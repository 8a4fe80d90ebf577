import { useAdapters } from '../../context/AdaptersContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTranslation } from '../../locales';
import { joinLabels } from '../../utils/format';
import { ListRow } from '../ui';

/** Shows whether timers can ring. A tap takes the step that is missing, or opens the system settings. */
export function PermissionRow() {
  const t = useTranslation();
  const { notifications } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null) return null;

  const state =
    permission.status === 'granted' && !permission.exactAlarmsGranted ? 'inexact' : permission.status;
  const isGranted = state === 'granted';
  const title = t('settings.permission.title');
  const value = t(`settings.permission.${state}.value`);
  const hint = t(`settings.permission.${state}.hint`);
  return (
    <ListRow
      icon={isGranted ? 'bell-outline' : 'bell-off-outline'}
      title={title}
      subtitle={hint}
      badges={[{ label: value, tone: isGranted ? 'primary' : 'warning' }]}
      accessibilityLabel={joinLabels(title, value, hint)}
      divider
      onPress={() => (isGranted ? notifications.openSystemSettings() : requestPermission())}
    />
  );
}
