/** Small values that survive a restart. Use it through `createPersistedAtom`. */
export interface SettingsStorage {
  readAll(): Promise<Record<string, string>>;
  write(key: string, value: string): Promise<void>;
}
