import { useQueryClient } from '@tanstack/react-query';

import { deleteMe, revokeToken } from '../api/account';
import { hasErrorCode } from '../api/apiError';
import type { Schema } from '../api/types';
import { useAccountStore } from '../context/accountStore';
import { useAdapters } from '../context/AdaptersContext';
import { useAuthStore } from '../context/authStore';
import { persistOptions } from '../context/queryCache';
import { clearTimerData } from '../timers/clearTimerData';
import { meQuery } from './useMe';

export function useAuth() {
  const queryClient = useQueryClient();
  const { tokenStore, notifications } = useAdapters();

  async function clearAccountData(): Promise<void> {
    queryClient.removeQueries();
    useAccountStore.setState(useAccountStore.getInitialState());
    await Promise.all([persistOptions.persister.removeClient(), clearTimerData(notifications)]);
  }

  /** Stores a verified sign-in. What an expired sign-in left behind stays only for the same user. */
  async function startAuthSession({ token, user }: Schema['AuthSession']): Promise<void> {
    if (useAccountStore.getState().userId !== user.id) await clearAccountData();
    await tokenStore.save(token);
    useAccountStore.setState({ userId: user.id });
    queryClient.setQueryData(meQuery.queryKey, user);
    useAuthStore.setState({ token, isExpired: false });
  }

  async function endAuthSession(): Promise<void> {
    useAuthStore.setState({ token: null, isExpired: false });
    await Promise.all([tokenStore.clear(), clearAccountData()]);
  }

  /** Revokes the token, then removes everything of the account from the phone. */
  async function signOut(): Promise<void> {
    try {
      await revokeToken();
    } catch (error) {
      // A token that the server refuses needs no revoking.
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    await endAuthSession();
  }

  async function deleteAccount(): Promise<void> {
    await deleteMe();
    await endAuthSession();
  }

  return { startAuthSession, signOut, deleteAccount };
}
