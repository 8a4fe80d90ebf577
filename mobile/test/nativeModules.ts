// Fakes of the native modules other than notifications.

export const keychain = new Map<string, string>();

jest.mock('expo-secure-store', () => {
  const getKeychain = (): Map<string, string> => require('./nativeModules').keychain;
  return {
    getItemAsync: async (key: string) => getKeychain().get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void getKeychain().set(key, value),
    deleteItemAsync: async (key: string) => void getKeychain().delete(key),
  };
});
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
