import * as Location from 'expo-location';
import type { GpsPosition, LocationService } from '../location';

const WATCH_INTERVAL_MS = 1000;

function toGpsPosition({ coords }: Location.LocationObject): GpsPosition {
  return { lat: coords.latitude, lon: coords.longitude, accuracyMetres: coords.accuracy };
}

export const nativeLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  getCurrentPosition: async () =>
    toGpsPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest })),

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Highest, timeInterval: WATCH_INTERVAL_MS, distanceInterval: 0 },
      (location) => listener(toGpsPosition(location)),
    );
    return () => subscription.remove();
  },

  async watchHeading(listener) {
    // `trueHeading` is -1 until the device knows its position, and with it the declination.
    const subscription = await Location.watchHeadingAsync(({ trueHeading }) => {
      if (trueHeading >= 0) listener(trueHeading);
    });
    return () => subscription.remove();
  },
};
