import { CommonActions } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { hasUnsavedSheetInput } from '../components/ui/sheetStack';
import { hideToast } from '../components/ui/Toast';
import { useAdapters } from '../context/AdaptersContext';
import type { NotificationResponse } from '../device/notificationAdapter';
import { navigationRef } from '../navigation/stack';
import { getTimerNotificationId } from '../timers/notificationPlan';
import { snoozeTimer, useTimerStore } from '../timers/timerStore';

async function handleResponse({ notificationId, action, target }: NotificationResponse): Promise<void> {
  await useTimerStore.restoration;
  // A snoozed run has a new id, so a response that Android delivers again finds no timer.
  const timer = useTimerStore.getState().timers.find((run) => getTimerNotificationId(run) === notificationId);
  if (action === 'snooze' && timer) {
    snoozeTimer(timer.applianceId);
    // Opening the app has just announced the finish of the run that this replaces.
    hideToast();
  }

  // Opening another screen closes a sheet, and its typed input would go with it.
  if (hasUnsavedSheetInput()) return;

  // The tabs are the bottom of the stack; any other target opens above what the user was doing.
  navigationRef.dispatch(CommonActions.navigate(target.name, target.params, { pop: target.name === 'Tabs' }));
}

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function areMemberRoutesMounted(): boolean {
  return navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Booking') === true;
}

/** Handles taps on notifications, the one that launched the app included, once their routes exist. */
export function useNotificationResponses(): void {
  const { notifications } = useAdapters();
  const hasMemberRoutes = useSyncExternalStore(subscribeToNavigation, areMemberRoutesMounted);
  useEffect(
    () =>
      hasMemberRoutes
        ? notifications.subscribeToResponses((response) => void handleResponse(response))
        : undefined,
    [hasMemberRoutes, notifications],
  );
}
