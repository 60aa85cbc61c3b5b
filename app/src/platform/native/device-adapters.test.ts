import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import Share from 'react-native-share';
import { nativeConnectivity } from './connectivity';
import { nativeLocation } from './location';
import { prepareOwnStyle } from './mapbox/own-style';
import { nativeSettingsStorage } from './settings-storage';
import { nativeSystem } from './system';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: false })) }));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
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

test('reports a position with its accuracy', async () => {
  const listener = jest.fn();
  Location.watchPositionAsync.mockImplementation(async (_options, onChange) =>
    onChange({ coords: { latitude: 48.5, longitude: -81.3, accuracy: 7 } }),
  );

  await nativeLocation.watchPosition(listener);

  expect(listener).toHaveBeenCalledWith({ lat: 48.5, lon: -81.3, accuracyMetres: 7 });
});

test('removes the native subscription when position updates are stopped', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stop = await nativeLocation.watchPosition(jest.fn());

  stop();

  expect(remove).toHaveBeenCalled();
});

test('ignores a heading from before true north is known', async () => {
  const listener = jest.fn();
  Location.watchHeadingAsync.mockImplementation(async (onChange) =>
    [-1, 42].forEach((trueHeading) => onChange({ trueHeading })),
  );

  await nativeLocation.watchHeading(listener);

  expect(listener.mock.calls).toEqual([[42]]);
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
