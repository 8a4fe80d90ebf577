import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the lifetime of a form, so that the server stores a retried submission once. */
export function useClientId(): string {
  return useState(() => randomUUID())[0];
}
