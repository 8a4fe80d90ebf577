import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './adapters';

const TOKEN_KEY = 'oblo.token';
const INSTALLATION_MARKER_KEY = 'oblo.installed';

// A notification action can start the app while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneTokenStore: TokenStore = {
  async load() {
    // The iOS keychain outlives an uninstall and AsyncStorage does not, so a token with no marker is a leftover.
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await phoneTokenStore.clear();
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },
  async save(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
