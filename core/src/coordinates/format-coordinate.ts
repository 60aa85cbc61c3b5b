import type { LatLon } from '../geometry/types';
import { toUtm } from './utm';

export const COORDINATE_FORMATS = ['decimal', 'degrees-minutes', 'dms', 'utm'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

// Both functions round before they split the angle, so that no part can be printed as 60.

function formatDegreesMinutes(degrees: number): string {
  const milliminutes = Math.round(degrees * 60_000);
  const minutes = ((milliminutes % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${Math.floor(milliminutes / 60_000)}°${minutes}'`;
}

function formatDegreesMinutesSeconds(degrees: number): string {
  const deciseconds = Math.round(degrees * 36_000);
  const minutes = String(Math.floor((deciseconds % 36_000) / 600)).padStart(2, '0');
  const seconds = ((deciseconds % 600) / 10).toFixed(1).padStart(4, '0');
  return `${Math.floor(deciseconds / 36_000)}°${minutes}'${seconds}"`;
}

function formatAngles({ lat, lon }: LatLon, formatAngle: (degrees: number) => string): string {
  const latText = formatAngle(Math.abs(lat)) + (lat < 0 ? 'S' : 'N');
  const lonText = formatAngle(Math.abs(lon)) + (lon < 0 ? 'W' : 'E');
  return `${latText} ${lonText}`;
}

/** Every format resolves 3 m or less, and `parseCoordinate` reads each of them back. */
export function formatCoordinate(point: LatLon, format: CoordinateFormat): string {
  switch (format) {
    case 'decimal':
      return `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;
    case 'degrees-minutes':
      return formatAngles(point, formatDegreesMinutes);
    case 'dms':
      return formatAngles(point, formatDegreesMinutesSeconds);
    case 'utm': {
      const { zone, band, easting, northing } = toUtm(point);
      return `${zone}${band} ${Math.round(easting)} ${Math.round(northing)}`;
    }
  }
}
