import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types';

const KEY = 'kwispel.token';
// Readable while the phone is locked, so that an upload can finish, and left out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  // Android cannot decrypt a token after its keystore was reset. The member then signs in again.
  read: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
