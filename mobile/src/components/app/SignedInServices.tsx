import { useFaq } from '../../hooks/useFaq';
import { useFixedRequests } from '../../hooks/useFixedRequests';
import { useLanguageSync } from '../../hooks/useLanguageSync';
import { usePushTokenRegistration } from '../../hooks/usePushTokenRegistration';
import { useRealtime } from '../../hooks/useRealtime';
import { useBookedRoomsPrefetch } from '../../hooks/useRoom';
import { useWaitAlerts } from '../../hooks/useWaitAlerts';

/** The work that runs behind every screen while a user is signed in. */
export function SignedInServices() {
  useLanguageSync();
  useBookedRoomsPrefetch();
  // Loaded here so that Help and Bookings are readable offline before their first visit.
  useFaq();
  useWaitAlerts();
  useFixedRequests();
  useRealtime();
  usePushTokenRegistration();
  return null;
}
