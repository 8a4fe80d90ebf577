import type { Booking } from '../api/types';
import type { ScheduledNotification } from '../device/notificationAdapter';
import { translate } from '../locales';
import { getLocalTime, MINUTE_MS } from '../utils/calendar';
import { formatDuration } from '../utils/format';
import { type AlarmState, getAlarmLead, getAlarmTime } from './alarmStore';
import { findFollowingBooking, getSessionPhase, isAwaitingCheckIn, isCheckedIn } from './sessionPhase';
import { getTimerEnd, type Timer } from './timer';

/** iOS keeps 64 pending requests. */
const MAX_PLANNED_COUNT = 60;
const SLOT_END_WARNING_MINUTES = 15;
const CHECK_IN_WARNING_MINUTES = 10;
/** The open app sees a finish before the OS delivers it; cancelling at once would suppress the sound. */
const DELIVERY_GRACE_MS = 10_000;
const TIMER_ID_PREFIX = 'timer:';

export interface PlanInput extends AlarmState {
  timers: Timer[];
  /** Undefined while they are not loaded. */
  bookings: Booking[] | undefined;
  reminderOn: boolean;
  /** The server's clock minus the phone's. Booking deadlines are on the former, `fireAt` is on the latter. */
  serverClockOffsetMs: number;
}

/** One id per run: extending a timer replaces its request, restarting it makes a new one. */
export function getTimerNotificationId(timer: Timer): string {
  return `${TIMER_ID_PREFIX}${timer.applianceId}:${timer.startedAt}`;
}

export function isTimerNotificationId(id: string): boolean {
  return id.startsWith(TIMER_ID_PREFIX);
}

function planTimer(timer: Timer): ScheduledNotification {
  return {
    id: getTimerNotificationId(timer),
    channel: 'timers',
    fireAt: getTimerEnd(timer),
    title: translate('session.timer.done', { appliance: timer.applianceName }),
    body: translate('session.notification.timerBody', { room: timer.roomName }),
    target: { name: 'Booking', params: { bookingId: timer.bookingId } },
  };
}

function planForBooking(
  booking: Booking,
  kind: 'alarm' | 'checkInOpen' | 'checkInClosing' | 'slotEnding' | 'slotEnded',
  fireAt: number,
): ScheduledNotification {
  const params = {
    room: booking.roomName,
    start: booking.startTime,
    end: booking.endTime,
    deadline: getLocalTime(booking.checkInClosesAt, booking.timezone),
    lead: formatDuration((Date.parse(booking.start) - fireAt) / MINUTE_MS),
    minutes: SLOT_END_WARNING_MINUTES,
  };
  return {
    // With `fireAt` in the id, moving an alarm into the past removes its earlier request.
    id: `${kind}:${booking.id}:${fireAt}`,
    channel: kind === 'alarm' ? 'alarms' : 'bookings',
    fireAt,
    title: translate(`session.notification.${kind}.title`, params),
    body: translate(`session.notification.${kind}.body`, params),
    target: { name: 'Booking', params: { bookingId: booking.id } },
  };
}

function subtractMinutes(instant: string, minutes: number): number {
  return Date.parse(instant) - minutes * MINUTE_MS;
}

function planBeforeCheckIn(booking: Booking, input: PlanInput): ScheduledNotification[] {
  const leadMin = getAlarmLead(input, booking.id);
  const alarmAt = leadMin === null ? null : getAlarmTime(booking, leadMin);
  const opensAt = Date.parse(booking.checkInOpensAt);
  const warningAt = subtractMinutes(booking.checkInClosesAt, CHECK_IN_WARNING_MINUTES);

  const notifications = [planForBooking(booking, 'checkInClosing', warningAt)];
  if (alarmAt !== null) notifications.push(planForBooking(booking, 'alarm', alarmAt));
  if (input.reminderOn && alarmAt !== opensAt)
    notifications.push(planForBooking(booking, 'checkInOpen', opensAt));
  return notifications;
}

function planBooking(booking: Booking, input: PlanInput, serverNow: number): ScheduledNotification[] {
  const phase = getSessionPhase(booking, serverNow);
  if (isAwaitingCheckIn(phase)) return planBeforeCheckIn(booking, input);
  if (!isCheckedIn(phase) || findFollowingBooking(booking, input.bookings ?? [])) return [];
  return [
    planForBooking(booking, 'slotEnding', subtractMinutes(booking.end, SLOT_END_WARNING_MINUTES)),
    planForBooking(booking, 'slotEnded', Date.parse(booking.end)),
  ];
}

function compareByDate(first: ScheduledNotification, second: ScheduledNotification): number {
  return first.fireAt - second.fireAt;
}

/**
 * Returns the notifications that should be pending at `now`: timers first, then by date.
 * An overdue one is listed while it still matters, because Android may yet deliver it late.
 */
export function planNotifications(input: PlanInput, now: number): ScheduledNotification[] {
  const timerNotifications = input.timers
    .filter((timer) => timer.seenAt === undefined || now < getTimerEnd(timer) + DELIVERY_GRACE_MS)
    .map(planTimer)
    .sort(compareByDate);
  const bookingNotifications = (input.bookings ?? [])
    .flatMap((booking) => planBooking(booking, input, now + input.serverClockOffsetMs))
    .map((notification) => ({ ...notification, fireAt: notification.fireAt - input.serverClockOffsetMs }))
    .sort(compareByDate);
  return [...timerNotifications, ...bookingNotifications].slice(0, MAX_PLANNED_COUNT);
}
