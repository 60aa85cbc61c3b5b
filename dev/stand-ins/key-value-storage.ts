import type { SecureStorage } from '@mining-claims/app/src/platform/secure-storage';
import type { SettingsStorage } from '@mining-claims/app/src/platform/settings-storage';

/** Stands in for both key-value stores. `entries` is the backing object, such as `localStorage`. */
export function createKeyValueStorage(
  entries: Record<string, string> = {},
): SettingsStorage & SecureStorage {
  return {
    readAll: async () => ({ ...entries }),
    read: async (key) => entries[key] ?? null,
    async write(key, value) {
      entries[key] = value;
    },
    async remove(key) {
      Reflect.deleteProperty(entries, key);
    },
  };
}
