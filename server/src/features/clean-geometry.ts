import { getBounds, intersectsBounds } from '@mining-claims/core/geometry/bounds';
import { isAreaGeometry, type Geometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { getDataBounds } from '../import/data-bounds';
import { closeRings } from '../sources/close-rings';

function removeShortLines(geometry: Geometry): Geometry {
  if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') return geometry;
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  const retainedLines = lines.filter((line) => line.length >= 2);
  if (retainedLines.length === 0) throw new Error('geometry has no line of 2 positions');
  return retainedLines.length === lines.length
    ? geometry
    : { type: 'MultiLineString', coordinates: retainedLines };
}

/** Returns a geometry that PostGIS can parse. Throws when there is none, or it is not in `province`. */
export function cleanGeometry(geometry: Geometry, province: ProvinceCode): Geometry {
  const bounds = getBounds(geometry);
  if (!intersectsBounds(bounds, getDataBounds(province)))
    throw new Error(
      `Latitude ${bounds[1]}, longitude ${bounds[0]} is outside ${PROVINCES[province].name}`,
    );
  return isAreaGeometry(geometry) ? closeRings(geometry) : removeShortLines(geometry);
}
