import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { scheduleInvalidation } from '../context/invalidationBatch';
import { convertToKeys, type QueryScope } from '../context/queryCache';

export type WriteOptions<Result, Input> = {
  write: (input: Input) => Promise<Result>;
  /** The cached data to refetch afterwards. A refusal refetches too, since it often means that the data was stale. */
  invalidates?: readonly QueryScope[];
  onSuccess?: (result: Result, input: Input) => void | Promise<void>;
  onError?: (error: Error, input: Input) => void;
};

export type Write<Input = void> = {
  submit: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
};

/** Runs a write to the server. A second `submit` while the first is under way is ignored. */
export function useWrite<Result, Input = void>(options: WriteOptions<Result, Input>): Write<Input> {
  const queryClient = useQueryClient();
  // `isPending` changes only with the next render, which is too late for a double tap.
  const isSubmitting = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => options.write(input),
    onSuccess: (result, input) => options.onSuccess?.(result, input),
    onError: (failure, input) => options.onError?.(failure, input),
    onSettled: () => {
      isSubmitting.current = false;
      scheduleInvalidation(queryClient, convertToKeys(options.invalidates ?? []));
    },
  });

  function submit(input: Input): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    mutate(input);
  }

  return { submit, isPending, error, reset };
}
