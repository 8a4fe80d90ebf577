import { useState } from 'react';

import { hasErrorCode } from '../api/apiError';
import type { Schema } from '../api/types';
import { useWrite, type Write, type WriteOptions } from './useWrite';

type ManageWriteOptions<Result, Input> = Omit<WriteOptions<Result, Input>, 'invalidates'>;

/** A manager's write. The manager may live in the building, so the tenant's screens refetch too. */
export function useManageWrite<Result, Input = void>(options: ManageWriteOptions<Result, Input>) {
  return useWrite({
    ...options,
    invalidates: ['manage', 'me', 'rooms', 'schedule', 'bookings', 'waitAlerts', 'fixedRequests', 'faults'],
  });
}

export type ConflictWrite<Input> = Write<Input> & {
  conflicts: Schema['Conflict'][];
  setConflicts: (conflicts: Schema['Conflict'][]) => void;
};

/** A manager's write that the server may refuse with a list of conflicts. That refusal is not an `error`. */
export function useConflictWrite<Result, Input = void>(
  options: Omit<ManageWriteOptions<Result, Input>, 'onError'> & { onConflict?: () => void },
): ConflictWrite<Input> {
  const [conflicts, setConflicts] = useState<Schema['Conflict'][]>([]);
  const write = useManageWrite({
    ...options,
    onError: (error) => {
      if (!isConflictError(error)) return;
      setConflicts(error.details.conflicts ?? []);
      options.onConflict?.();
    },
  });
  return { ...write, error: isConflictError(write.error) ? null : write.error, conflicts, setConflicts };
}

function isConflictError(error: unknown) {
  return hasErrorCode(error, 'block_conflict', 'fixed_time_conflict');
}
