import { setUpTests } from 'react-native-reanimated';

import './nativeModules';
import { nativeNotifications } from './nativeNotifications';

// jest-expo poses as Expo Go, where expo-notifications warns and withholds the push token.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

setUpTests();
nativeNotifications.install();

beforeEach(() => nativeNotifications.reset());
