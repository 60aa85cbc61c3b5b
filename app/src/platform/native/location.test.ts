import ExpoLocation from 'expo-location/build/ExpoLocation';
import { nativeLocation } from './location';

const mockListeners = new Map();

jest.mock('expo-location/build/ExpoLocation', () => ({
  __esModule: true,
  default: {
    addListener(eventName, listener) {
      mockListeners.set(eventName, listener);
      return { remove() {} };
    },
    hasServicesEnabledAsync: jest.fn(async () => true),
    getCurrentPositionAsync: jest.fn(),
    watchPositionImplAsync: jest.fn(),
    watchDeviceHeading: jest.fn(),
    removeWatchAsync: jest.fn(),
  },
}));

function buildLocation(accuracy) {
  return { coords: { latitude: 48.5, longitude: -81.3, accuracy } };
}

test.each([
  [7, [[{ lat: 48.5, lon: -81.3, accuracyMetres: 7 }]]],
  [0, [[{ lat: 48.5, lon: -81.3, accuracyMetres: null }]]],
  [-1, []],
])('reports a fix of accuracy %i as %j', async (accuracy, expectedCalls) => {
  const listener = jest.fn();
  await nativeLocation.watchPosition(listener);
  const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall;

  mockListeners.get('Expo.locationChanged')({ watchId, location: buildLocation(accuracy) });

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('rejects a current position that iOS marks as invalid', async () => {
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue(buildLocation(-1));

  await expect(nativeLocation.getCurrentPosition()).rejects.toThrow('invalid fix');
});

test('does not require network location on Android', async () => {
  await nativeLocation.watchPosition(jest.fn());

  expect(ExpoLocation.watchPositionImplAsync.mock.lastCall[1]).toMatchObject({
    mayShowUserSettingsDialog: false,
  });
});

test('rejects a watch while location services are off', async () => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(nativeLocation.watchPosition(jest.fn())).rejects.toThrow('services are off');
});

test('removes the native watch when position updates are stopped', async () => {
  const stopUpdates = await nativeLocation.watchPosition(jest.fn());
  const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall;

  stopUpdates();

  expect(ExpoLocation.removeWatchAsync).toHaveBeenCalledWith(watchId);
});

test.each([
  [42, [[42]]],
  [-11, [[349]]],
  [-1, []],
])('reports a trueHeading of %i as %j', async (trueHeading, expectedCalls) => {
  const listener = jest.fn();
  await nativeLocation.watchHeading(listener);
  const [watchId] = ExpoLocation.watchDeviceHeading.mock.lastCall;

  mockListeners.get('Expo.headingChanged')({ watchId, heading: { trueHeading } });

  expect(listener.mock.calls).toEqual(expectedCalls);
});
