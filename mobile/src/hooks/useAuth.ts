import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { deleteMe, revokeToken } from '../api/account';
import { hasErrorCode } from '../api/apiError';
import type { Schema } from '../api/types';
import { useAccountStore } from '../context/accountStore';
import { useAdapters } from '../context/AdaptersContext';
import { useAuthStore } from '../context/authStore';
import { cachePersister } from '../context/queryCache';
import { clearTimerData } from '../timers/clearTimerData';
import { meQuery } from './useMe';

async function revokeTokenIfValid(): Promise<void> {
  try {
    await revokeToken();
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
}

export function useAuth() {
  const queryClient = useQueryClient();
  const { tokenStore, notifications } = useAdapters();

  async function clearAccountData(): Promise<void> {
    queryClient.removeQueries();
    useAccountStore.setState(useAccountStore.getInitialState());
    await Promise.all([cachePersister.removeClient(), clearTimerData(notifications)]);
  }

  /** Stores a verified sign-in. What an expired sign-in left behind stays only for the same user. */
  async function startAuthSession({ token, user }: Schema['AuthSession']): Promise<void> {
    if (useAccountStore.getState().userId !== user.id) await clearAccountData();
    await tokenStore.save(token);
    useAccountStore.setState({ userId: user.id, hasUnconfirmedSignOut: false });
    queryClient.setQueryData(meQuery.queryKey, user);
    useAuthStore.setState({ token, isExpired: false });
  }

  async function endAuthSession(): Promise<void> {
    useAuthStore.setState({ token: null, isExpired: false });
    await Promise.all([tokenStore.clear(), clearAccountData()]);
  }

  /** Sends a request that revokes the token, then removes everything of the account from the phone. */
  async function endAuthSessionAfter(sendRevocation: () => Promise<void>): Promise<void> {
    try {
      await sendRevocation();
    } catch (error) {
      if (hasErrorCode(error, 'unreachable')) useAccountStore.setState({ hasUnconfirmedSignOut: true });
      throw error;
    }
    await endAuthSession();
  }

  return {
    startAuthSession,
    endAuthSession,
    signOut: () => endAuthSessionAfter(revokeTokenIfValid),
    deleteAccount: () => endAuthSessionAfter(deleteMe),
  };
}

/** Deletes a token that the server has refused, and the account's data too if the user had asked for that. */
export function useRefusedTokenCleanup(): void {
  const { tokenStore } = useAdapters();
  const endAuthSession = useEffectEvent(useAuth().endAuthSession);
  const isExpired = useAuthStore((state) => state.isExpired);
  const hasUnconfirmedSignOut = useAccountStore((state) => state.hasUnconfirmedSignOut);

  useEffect(() => {
    if (isExpired) void (hasUnconfirmedSignOut ? endAuthSession() : tokenStore.clear());
  }, [isExpired, hasUnconfirmedSignOut, tokenStore]);
}
