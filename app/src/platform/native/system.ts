import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { SystemService } from '../system';

export const nativeSystem: SystemService = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  playSelectionHaptic: () => void selectionAsync(),
  createUuid: () => randomUUID(),
};
