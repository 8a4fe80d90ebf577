import { create } from 'zustand';

/** Online means that Oblo's server is reachable, whatever the phone says about its network. */
export const useNetworkStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  useNetworkStore.setState({ isOnline });
}

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isOnline);
}
