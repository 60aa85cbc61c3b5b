import type {
  GpsPosition,
  LocationService,
  PermissionStatus,
} from '@mining-claims/app/src/platform/location';

export interface FakeLocation extends LocationService {
  /** A request turns `undetermined` into `granted`. */
  permission: PermissionStatus;
  /** Null when there is no fix. */
  position: GpsPosition | null;
  countWatchers(): number;
  moveTo(position: GpsPosition): void;
}

const TIMMINS: GpsPosition = { lat: 48.51, lon: -81.33, accuracyMetres: 5 };
const HEADING_DEGREES = 30;

export function createFakeLocation(): FakeLocation {
  const listeners = new Set<(position: GpsPosition) => void>();
  const location: FakeLocation = {
    permission: 'undetermined',
    position: TIMMINS,
    countWatchers: () => listeners.size,
    moveTo(position) {
      location.position = position;
      for (const listener of listeners) listener(position);
    },
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'undetermined') location.permission = 'granted';
      return location.permission;
    },
    async getCurrentPosition() {
      if (location.permission !== 'granted' || !location.position)
        throw new Error('Current location is unavailable');
      return location.position;
    },
    async watchPosition(listener) {
      listeners.add(listener);
      if (location.position) listener(location.position);
      return () => void listeners.delete(listener);
    },
    async watchHeading(listener) {
      listener(HEADING_DEGREES);
      return () => {};
    },
  };
  return location;
}
