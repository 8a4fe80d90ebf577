import { create } from 'zustand';

import type { NotificationAdapter, NotificationPermission } from '../device/notificationAdapter';
import { createPersistedStore } from '../context/createPersistedStore';

interface PermissionState {
  /** Null until the first read. */
  permission: NotificationPermission | null;
  isExplanationVisible: boolean;
}

export const usePermissionStore = create<PermissionState>(() => ({
  permission: null,
  isExplanationVisible: false,
}));

/** The explanation interrupts once; afterwards only the banner and Settings offer the prompt. */
export const useExplanationStore = createPersistedStore('oblo.permissionExplanation', { wasShown: false });

export async function refreshPermission(adapter: NotificationAdapter): Promise<void> {
  const permission = await adapter.getPermission();
  const previous = usePermissionStore.getState().permission;
  if (
    permission.status !== previous?.status ||
    permission.exactAlarmsGranted !== previous.exactAlarmsGranted
  ) {
    usePermissionStore.setState({ permission });
  }
}

/** Takes the one step that can lift the current restriction: a prompt or a page of the system settings. */
export async function requestMissingPermission(adapter: NotificationAdapter): Promise<void> {
  const { status, exactAlarmsGranted } = await adapter.getPermission();
  if (status === 'requestable') {
    await adapter.requestPermission();
  } else if (status === 'granted' && !exactAlarmsGranted) {
    await adapter.requestExactAlarmPermission();
  } else {
    await adapter.openSystemSettings();
  }
  await refreshPermission(adapter);
}

/** Call after a booking, a timer or an alarm: the first call shows why notifications are needed. */
export function explainPermissionOnce(): void {
  const isRequestable = usePermissionStore.getState().permission?.status === 'requestable';
  if (isRequestable && !useExplanationStore.getState().wasShown) {
    usePermissionStore.setState({ isExplanationVisible: true });
    useExplanationStore.setState({ wasShown: true });
  }
}

export function hidePermissionExplanation(): void {
  usePermissionStore.setState({ isExplanationVisible: false });
}
