import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { SystemService } from '../system';

/** Development builds hold the default tag themselves. */
const KEEP_AWAKE_TAG = 'mining-claims';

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
  setScreenKeptOn: (isOn) =>
    isOn ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  playSelectionHaptic: () => void selectionAsync(),
  createUuid: () => randomUUID(),
};
