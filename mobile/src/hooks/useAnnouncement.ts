import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// `aria-live` is no substitute: iOS ignores it, and so does `Text` on Android.

/** Has the screen reader speak `message` when it appears and whenever it changes, as an error needs. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Like `useAnnouncement`, but silent on the first render, as a value that buttons change needs. */
export function useChangeAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
}
