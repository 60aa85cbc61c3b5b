import * as Location from 'expo-location';
import type { GpsPosition, LocationService } from '../location';

const WATCH_INTERVAL_MS = 1000;

/** `trueHeading` until the device knows its position, and with it the declination. */
const UNKNOWN_HEADING = -1;

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android would otherwise prompt for network location at each request, and refuse GPS without it.
  mayShowUserSettingsDialog: false,
};

/** Returns null for an invalid fix, which iOS marks with a negative accuracy. */
function toGpsPosition({ coords }: Location.LocationObject): GpsPosition | null {
  const { latitude, longitude, accuracy } = coords;
  if (accuracy !== null && accuracy < 0) return null;
  // Android reports an unknown accuracy as 0.
  return { lat: latitude, lon: longitude, accuracyMetres: accuracy || null };
}

/** On both platforms, a watch would start without an error and never report a position. */
async function assertServicesEnabled(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off');
}

export const nativeLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getCurrentPosition() {
    await assertServicesEnabled();
    const position = toGpsPosition(await Location.getCurrentPositionAsync(POSITION_OPTIONS));
    if (!position) throw new Error('getCurrentPositionAsync returned an invalid fix');
    return position;
  },

  async watchPosition(listener) {
    await assertServicesEnabled();
    const subscription = await Location.watchPositionAsync(
      { ...POSITION_OPTIONS, timeInterval: WATCH_INTERVAL_MS, distanceInterval: 0 },
      (location) => {
        const position = toGpsPosition(location);
        if (position) listener(position);
      },
    );
    return () => subscription.remove();
  },

  async watchHeading(listener) {
    const subscription = await Location.watchHeadingAsync(({ trueHeading }) => {
      // Near north, Android adds a west declination without wrapping, which gives a negative angle.
      if (trueHeading !== UNKNOWN_HEADING) listener((trueHeading + 360) % 360);
    });
    return () => subscription.remove();
  },
};
