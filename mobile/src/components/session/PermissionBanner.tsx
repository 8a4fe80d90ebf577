import type { StyleProp, ViewStyle } from 'react-native';

import type { NotificationPermission } from '../../device/notificationAdapter';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTranslation } from '../../locales';
import { useExplanationStore, usePermissionStore } from '../../timers/permissionStore';
import { Notice } from '../ui';

const BANNERS = {
  requestable: { icon: 'bell-off-outline', message: 'off', action: 'allow' },
  denied: { icon: 'bell-off-outline', message: 'off', action: 'openSettings' },
  channel_blocked: { icon: 'bell-off-outline', message: 'channelBlocked', action: 'openSettings' },
  // The only restriction left once granted is on exact alarms.
  granted: { icon: 'alarm-off', message: 'inexact', action: 'openSettings' },
} as const satisfies Record<NotificationPermission['status'], unknown>;

/** Says why timers and alarms cannot ring on time, and leads to the remedy. */
export function PermissionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const t = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const wasExplained = useExplanationStore((state) => state.wasShown);
  const isExplaining = usePermissionStore((state) => state.isExplanationVisible);

  if (permission === null || isExplaining) return null;
  if (permission.status === 'granted' && permission.exactAlarmsGranted) return null;
  if (permission.status === 'requestable' && !wasExplained) return null;

  const { icon, message, action } = BANNERS[permission.status];
  return (
    <Notice
      icon={icon}
      message={t(`session.permission.${message}`)}
      action={{ label: t(`session.permission.${action}`), onPress: () => void requestPermission() }}
      style={style}
    />
  );
}
