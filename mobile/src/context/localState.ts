import type { TokenStore } from '../device/adapters';
import { useAccountStore } from './accountStore';
import { useAuthStore } from './authStore';
import { useLanguageStore } from './languageStore';
import { useServerClockStore } from './serverClock';

/** Loads the token and the settings that the first screen depends on. */
export async function restoreLocalState(tokenStore: TokenStore): Promise<void> {
  const [token] = await Promise.all([
    // An unreadable keychain leads to sign-in, which stores a new token.
    tokenStore.load().catch(() => null),
    useAccountStore.restoration,
    useLanguageStore.restoration,
    useServerClockStore.restoration,
  ]);
  useAuthStore.setState({ token });
}
