import { formatCompassPoint } from '@mining-claims/core/geometry/geodesy';
import { measureCourseToGeometry } from '@mining-claims/core/geometry/nearest-point';
import type { Geometry } from '@mining-claims/core/geometry/types';
import { formatDistance } from '@mining-claims/core/text/format-measure';
import { useAtomValue } from 'jotai';
import { unitsAtom } from '../settings/preferences';
import { gpsPositionAtom } from './use-gps';

/** Returns the distance and true bearing from the user to `geometry`, or null without a GPS position. */
export function useCourseText(geometry: Geometry): string | null {
  const position = useAtomValue(gpsPositionAtom);
  const units = useAtomValue(unitsAtom);
  if (!position) return null;
  const { distanceMetres, bearingDegrees } = measureCourseToGeometry(position, geometry);
  if (distanceMetres === 0) return 'Your GPS position is on it';
  return `${formatDistance(distanceMetres, units)} ${formatCompassPoint(bearingDegrees)} · ${Math.round(bearingDegrees) % 360}° true`;
}
