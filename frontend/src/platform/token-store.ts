import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './capabilities';

const KEY = 'session';

// The default can't be read while the phone is locked, which is when background tasks run.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, options),
  save: (secret) => SecureStore.setItemAsync(KEY, secret, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
