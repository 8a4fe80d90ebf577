import { useLanguageSync } from '../../hooks/useLanguageSync';
import { useBookedRoomsPrefetch } from '../../hooks/useRoom';

/** The work that runs behind every screen while a user is signed in. */
export function SignedInServices() {
  useLanguageSync();
  useBookedRoomsPrefetch();
  return null;
}
