import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** Confirms a booking, a check-in, and a timer's start and end. */
export function playConfirmationHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
