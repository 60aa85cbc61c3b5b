import type { SecureStorage } from '../secure-storage';

export const createNativeSecureStorage = (): SecureStorage => ({
  read: async () => null,
  write: async () => {},
  remove: async () => {},
});
