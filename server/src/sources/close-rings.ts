import { listPolygons, type AreaGeometry, type Position } from '@mining-claims/core/geometry/types';

export const MIN_RING_LENGTH = 4;

export function closeRing(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring.at(-1)];
  return first && last && (first[0] !== last[0] || first[1] !== last[1]) ? [...ring, first] : ring;
}

/**
 * Closes each ring and drops those that are too short to enclose an area, so that PostGIS can parse
 * the geometry and repair the rest. Throws when no polygon remains.
 */
export function closeRings(geometry: AreaGeometry): AreaGeometry {
  const polygons = listPolygons(geometry)
    .map((rings) => rings.map(closeRing))
    .filter(([outerRing = []]) => outerRing.length >= MIN_RING_LENGTH)
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_LENGTH));
  const [firstPolygon] = polygons;
  if (!firstPolygon) throw new Error(`geometry has no ring of ${MIN_RING_LENGTH} positions`);
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: firstPolygon }
    : { type: 'MultiPolygon', coordinates: polygons };
}
