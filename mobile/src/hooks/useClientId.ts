import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns the function that adds an `id` to a form's input. A retry of the same input keeps its id, so that
 * the server stores it once. Edited input gets a new id, since the server would answer with the stored record.
 */
export function useClientId() {
  const lastSubmission = useRef<{ json: string; id: string }>(null);
  return function addClientId<Input extends object>(input: Input): Input & { id: string } {
    const json = JSON.stringify(input);
    if (lastSubmission.current?.json !== json) lastSubmission.current = { json, id: randomUUID() };
    return { ...input, id: lastSubmission.current.id };
  };
}
