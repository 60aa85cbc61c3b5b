import type { AreaGeometry, Geometry, Position } from '@mining-claims/core/geometry/types';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { closeRing, MIN_RING_LENGTH } from './close-rings';
import { isRecord, toGeometry } from './source-row';

/** Positive for a counter-clockwise ring. Offsets from the first vertex keep small rings exact. */
function measureSignedArea(ring: Position[]): number {
  const [originX, originY] = ring[0] as Position;
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index++) {
    const [x1, y1] = ring[index - 1] as Position;
    const [x2, y2] = ring[index] as Position;
    doubleArea += (x1 - originX) * (y2 - originY) - (x2 - originX) * (y1 - originY);
  }
  return doubleArea / 2;
}

function containsRing(outerRing: Position[], ring: Position[]): boolean {
  const polygon: AreaGeometry = { type: 'Polygon', coordinates: [outerRing] };
  // Rings do not cross but may touch, so the first vertex off the boundary decides.
  for (const position of ring) {
    if (!booleanPointInPolygon(position, polygon)) return false;
    if (booleanPointInPolygon(position, polygon, { ignoreBoundary: true })) return true;
  }
  return true;
}

/**
 * Groups Esri's flat list of rings (clockwise is an outer ring) into polygons with RFC 7946 winding.
 * A hole goes to the smallest outer ring around it. One with none around it is itself an outer ring.
 */
export function assembleRings(esriRings: Position[][]): AreaGeometry | null {
  const rings = esriRings
    .map(closeRing)
    .filter((ring) => ring.length >= MIN_RING_LENGTH)
    .map((ring) => ({ ring, area: measureSignedArea(ring) }))
    .sort((a, b) => Math.abs(b.area) - Math.abs(a.area));

  // From the largest ring to the smallest, so that every ring around a hole comes before it.
  const polygons: [outerRing: Position[], ...holes: Position[][]][] = [];
  for (const { ring, area } of rings) {
    if (area <= 0) {
      polygons.push([ring.toReversed()]);
      continue;
    }
    const polygon = polygons.findLast(([outerRing]) => containsRing(outerRing, ring));
    if (polygon) polygon.push(ring.toReversed());
    else polygons.push([ring]);
  }

  const [firstPolygon] = polygons;
  if (!firstPolygon) return null;
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: firstPolygon }
    : { type: 'MultiPolygon', coordinates: polygons };
}

export function assembleLines(lines: Position[][]): Geometry {
  const [firstLine] = lines;
  return firstLine && lines.length === 1
    ? { type: 'LineString', coordinates: firstLine }
    : { type: 'MultiLineString', coordinates: lines };
}

/** Converts the `geometry` of an ArcGIS feature in WGS 84. */
export function convertEsriGeometry(value: unknown): Geometry | null {
  if (!isRecord(value)) return null;
  if ('x' in value) return toGeometry({ type: 'Point', coordinates: [value.x, value.y] });
  if ('points' in value) return toGeometry({ type: 'MultiPoint', coordinates: value.points });

  const lines = toGeometry({ type: 'MultiLineString', coordinates: value.rings ?? value.paths });
  if (lines?.type !== 'MultiLineString') return null;
  const parts = lines.coordinates as Position[][];
  return value.rings ? assembleRings(parts) : assembleLines(parts);
}
