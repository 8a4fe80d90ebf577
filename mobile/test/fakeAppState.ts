import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Gives React Native's mock of `AppState` a state and working subscriptions. */
export const fakeAppState = {
  reset() {
    Object.assign(AppState, { currentState: 'active' });
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  },

  setState(state: AppStateStatus) {
    Object.assign(AppState, { currentState: state });
    listeners.forEach((listener) => listener(state));
  },
};
