import { createContext, use } from 'react';

import type { DeviceAdapters } from '../device/adapters';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
