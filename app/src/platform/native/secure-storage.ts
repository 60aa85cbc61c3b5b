import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecureStorage } from '../secure-storage';

/**
 * A token refresh can finish after the phone locks. A backup must not copy the refresh token, since
 * its use on two phones ends the session.
 */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSecureStorage(): SecureStorage {
  return {
    read: (key) => getItemAsync(key, OPTIONS),
    write: (key, value) => setItemAsync(key, value, OPTIONS),
    remove: (key) => deleteItemAsync(key, OPTIONS),
  };
}
