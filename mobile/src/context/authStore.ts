import { create } from 'zustand';

type AuthState = {
  token: string | null;
  /** The server refused the last token, which the welcome screen explains. */
  isExpired: boolean;
};

export const useAuthStore = create<AuthState>(() => ({ token: null, isExpired: false }));

export function useIsSignedIn(): boolean {
  return useAuthStore((state) => state.token !== null);
}
