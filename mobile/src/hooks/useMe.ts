import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { getMe, updateMe } from '../api/account';
import type { Membership } from '../api/types';
import { useIsSignedIn } from '../context/authStore';
import { useWrite } from './useWrite';

export const meQuery = queryOptions({ queryKey: ['me'], queryFn: getMe });

const NO_MEMBERSHIPS: Membership[] = [];

export function useMe() {
  return useQuery({ ...meQuery, enabled: useIsSignedIn() });
}

export function useMemberships(): Membership[] {
  return useMe().data?.memberships ?? NO_MEMBERSHIPS;
}

export function useUpdateMe(onSuccess?: () => void) {
  const queryClient = useQueryClient();
  return useWrite({
    write: updateMe,
    onSuccess: async (user) => {
      // A refetch that started before the write would bring the old values back.
      await queryClient.cancelQueries(meQuery);
      queryClient.setQueryData(meQuery.queryKey, user);
      onSuccess?.();
    },
  });
}
