import { useFaq } from '../../hooks/useFaq';
import { useLanguageSync } from '../../hooks/useLanguageSync';
import { usePushTokenRegistration } from '../../hooks/usePushTokenRegistration';
import { useRealtime } from '../../hooks/useRealtime';
import { useBookedRoomsPrefetch } from '../../hooks/useRoom';

/** The work that runs behind every screen while a user is signed in. */
export function SignedInServices() {
  useLanguageSync();
  useBookedRoomsPrefetch();
  // Loaded here so that Help is readable offline before its first visit.
  useFaq();
  useRealtime();
  usePushTokenRegistration();
  return null;
}
