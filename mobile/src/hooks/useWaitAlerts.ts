import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAllPages } from '../api/pagination';
import type { Schedule, Slot } from '../api/types';
import { createWaitAlert, deleteWaitAlert, listWaitAlerts } from '../api/waitAlerts';
import { updateCachedSlot } from './useSchedule';
import { useWrite } from './useWrite';

export const waitAlertsQuery = queryOptions({
  queryKey: ['waitAlerts'],
  queryFn: () => fetchAllPages(listWaitAlerts),
});

export function useWaitAlerts() {
  return useQuery(waitAlertsQuery);
}

export function useCreateWaitAlert(schedule: Schedule, { start }: Slot, onSuccess: () => void) {
  const queryClient = useQueryClient();
  return useWrite({
    write: () => createWaitAlert({ roomId: schedule.roomId, start }),
    invalidates: ['waitAlerts', 'schedule'],
    onSuccess: (alert) => {
      updateCachedSlot(queryClient, schedule, start, { waitAlertId: alert.id });
      onSuccess();
    },
  });
}

export function useDeleteWaitAlert(onSuccess: () => void) {
  const queryClient = useQueryClient();
  return useWrite({
    write: deleteWaitAlert,
    invalidates: ['waitAlerts', 'schedule'],
    onSuccess: (_, alertId) => {
      queryClient.setQueryData(waitAlertsQuery.queryKey, (alerts) =>
        alerts?.filter(({ id }) => id !== alertId),
      );
      onSuccess();
    },
  });
}
