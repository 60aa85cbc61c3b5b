import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '../settings-storage';

export const nativeSettingsStorage: SettingsStorage = {
  async readAll() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return Object.fromEntries(
      entries.filter((entry): entry is [string, string] => entry[1] !== null),
    );
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
};
