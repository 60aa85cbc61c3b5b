import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Share from 'react-native-share';
import { nativeConnectivity } from './connectivity';
import { prepareOwnStyle } from './mapbox/own-style';
import { nativeSettingsStorage } from './settings-storage';
import { nativeSystem } from './system';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: false })) }));
jest.mock('../../../assets/glyphs', () => ({ GLYPH_FILES: { '0-255': 1 } }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///bundle/glyphs.pbf' }) }),
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    async copy(destination) {
      mockCopiedUris.push(destination.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const mockCopiedUris = [];

test.each([
  [
    { isConnected: true, details: { isConnectionExpensive: true } },
    { isOnline: true, isMetered: true },
  ],
  [
    { isConnected: false, details: null },
    { isOnline: false, isMetered: false },
  ],
  [
    { isConnected: null, details: null },
    { isOnline: true, isMetered: false },
  ],
])('maps the network state %j', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((onChange) => onChange(state));

  nativeConnectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reads back the settings that it wrote', async () => {
  await AsyncStorage.clear();
  await nativeSettingsStorage.write('units', '"imperial"');

  expect(await nativeSettingsStorage.readAll()).toEqual({ units: '"imperial"' });
});

test('shares a file without treating a cancellation as a failure', async () => {
  await nativeSystem.shareFile({ uri: 'file:///cache/notes.kml', mimeType: 'text/xml' });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/notes.kml',
    type: 'text/xml',
    failOnCancel: false,
  });
});

test('copies the glyphs to where the own style’s template points', async () => {
  const { glyphs } = JSON.parse(await prepareOwnStyle());

  expect(mockCopiedUris).toEqual([
    glyphs.replace('{fontstack}', 'NotoSans').replace('{range}', '0-255'),
  ]);
});
