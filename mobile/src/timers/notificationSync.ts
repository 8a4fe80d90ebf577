import type { NotificationAdapter } from '../device/notificationAdapter';
import { translate } from '../locales';
import { useAlarmStore } from './alarmStore';
import {
  getTimerNotificationId,
  isTimerNotificationId,
  type PlanInput,
  planNotifications,
} from './notificationPlan';
import { SNOOZE_MINUTES } from './timer';
import { useTimerStore } from './timerStore';

/** A date in the past is an error on iOS, and on Android cancels the request that is about to fire. */
const MIN_SCHEDULING_LEAD_MS = 2000;

export type AccountInput = Pick<PlanInput, 'bookings' | 'reminderOn' | 'serverClockOffsetMs'>;

let queueTail = Promise.resolve();
let latestSyncNumber = 0;

function reportFailure(error: unknown): void {
  console.warn('A notification request failed; the next sync repeats it.', error);
}

function enqueueTask(task: () => Promise<void>): Promise<void> {
  queueTail = queueTail.then(task).catch(reportFailure);
  return queueTail;
}

function registerLabels(adapter: NotificationAdapter): Promise<void> {
  return adapter.registerLabels({
    channels: {
      timers: translate('session.notification.channels.timers'),
      alarms: translate('session.notification.channels.alarms'),
      bookings: translate('session.notification.channels.bookings'),
    },
    snoozeAction: translate('session.timer.addMinutes', { minutes: SNOOZE_MINUTES }),
  });
}

async function applyPlan(adapter: NotificationAdapter, account: AccountInput): Promise<void> {
  // Before its restoration a store is empty, which would read as "everything was stopped".
  await Promise.all([useTimerStore.restoration, useAlarmStore.restoration, registerLabels(adapter)]);
  const [pendingIds, deliveredIds] = await Promise.all([adapter.getPendingIds(), adapter.getDeliveredIds()]);

  const { timers } = useTimerStore.getState();
  const plan = planNotifications({ ...account, ...useAlarmStore.getState(), timers }, Date.now());
  const plannedIds = new Set(plan.map((notification) => notification.id));
  const timerIds = new Set(timers.map(getTimerNotificationId));

  // Bookings that are not loaded are not cancelled, so their requests stay.
  const removableIds = account.bookings ? pendingIds : pendingIds.filter(isTimerNotificationId);
  const obsoleteIds = [
    ...removableIds.filter((id) => !plannedIds.has(id)),
    ...deliveredIds.filter((id) => isTimerNotificationId(id) && !timerIds.has(id)),
  ];
  for (const id of obsoleteIds) {
    await adapter.removeNotification(id).catch(reportFailure);
  }

  // Listed requests are scheduled again: a force-stop drops their alarms, and granting
  // exact alarms does not upgrade them.
  for (const notification of plan) {
    if (notification.fireAt - Date.now() >= MIN_SCHEDULING_LEAD_MS) {
      await adapter.scheduleNotification(notification).catch(reportFailure);
    }
  }
}

/**
 * Makes the pending notifications match the plan. Syncs run one at a time, and one that is
 * still waiting is skipped when a newer one is requested. The promise never rejects.
 */
export function syncNotifications(adapter: NotificationAdapter, account: AccountInput): Promise<void> {
  latestSyncNumber += 1;
  const syncNumber = latestSyncNumber;
  return enqueueTask(async () => {
    if (syncNumber === latestSyncNumber) await applyPlan(adapter, account);
  });
}

/** Runs after every sync requested so far, so that none of them brings a notification back. */
export function removeAllNotifications(adapter: NotificationAdapter): Promise<void> {
  return enqueueTask(() => adapter.removeAllNotifications());
}
