import type { LatLon } from '@mining-claims/core/geometry/types';

export interface GpsPosition extends LatLon {
  /** The radius of uncertainty. Null when the device does not report one. */
  accuracyMetres: number | null;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if it has not been answered for good. */
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when location services are off or there is no fix. */
  getCurrentPosition(): Promise<GpsPosition>;
  /** Resolves to a function that stops the updates. */
  watchPosition(listener: (position: GpsPosition) => void): Promise<() => void>;
  /** `headingDegrees` is clockwise from true north. Resolves to a function that stops the updates. */
  watchHeading(listener: (headingDegrees: number) => void): Promise<() => void>;
}
