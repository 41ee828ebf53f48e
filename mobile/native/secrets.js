import * as SecureStore from 'expo-secure-store';

// iOS may wake the app while the phone is locked, when its default level could not be read.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Small secrets, in the iOS Keychain or behind the Android Keystore. */
export const secrets = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
