import path from 'node:path';
import {
  expandBounds,
  getPointBounds,
  intersectsBounds,
} from '@mining-claims/core/geometry/bounds';
import { toLatLon, type Bounds, type Position } from '@mining-claims/core/geometry/types';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { Geometry } from 'geojson';
import { mesh } from 'topojson-client';
import type { GeometryCollection } from 'topojson-specification';
import {
  clipOuterRing,
  NORTH_AMERICA_50M,
  readPolygons,
  WORLD_LAND_10M,
  writeRoundedJson,
} from './natural-earth';

const MAP_BOUNDS: Bounds = [-170, 14, -48, 76];
const DETAILED_REGIONS = Object.values(PROVINCES).map(({ bounds }) =>
  expandBounds(bounds, 100_000),
);
/** Outside the provinces, a coast retains one vertex in this many. */
const COARSE_VERTEX_STEP = 10;
const MIN_RING_LENGTH = 5;

function isRetainedVertex(position: Position, index: number, ring: Position[]): boolean {
  const isOnClipEdge = MAP_BOUNDS.includes(position[0]) || MAP_BOUNDS.includes(position[1]);
  const isDetailed = DETAILED_REGIONS.some((region) =>
    intersectsBounds(region, getPointBounds(toLatLon(position))),
  );
  return (
    isOnClipEdge || isDetailed || index % COARSE_VERTEX_STEP === 0 || index === ring.length - 1
  );
}

/** Writes the land, large lakes and borders of the app's own base map, from Natural Earth. */
export async function generateBaseGeography(assetDirectory: string): Promise<void> {
  const landRings = readPolygons(WORLD_LAND_10M, 'land')
    .filter((rings) => rings.flat().every(([lon]) => lon < 0))
    .map((rings) => clipOuterRing(rings, MAP_BOUNDS).filter(isRetainedVertex))
    .filter((ring) => ring.length >= MIN_RING_LENGTH);
  const geometriesByKind: Record<string, Geometry> = {
    land: { type: 'MultiPolygon', coordinates: landRings.map((ring) => [ring]) },
    lake: { type: 'MultiPolygon', coordinates: readPolygons(NORTH_AMERICA_50M, 'lakes') },
    border: mesh(
      NORTH_AMERICA_50M,
      NORTH_AMERICA_50M.objects.subunits as GeometryCollection,
      (a, b) => a !== b,
    ),
  };
  const features = Object.entries(geometriesByKind).map(([kind, geometry]) => ({
    type: 'Feature',
    properties: { kind },
    geometry,
  }));
  await writeRoundedJson(path.join(assetDirectory, 'base-geography.json'), {
    type: 'FeatureCollection',
    features,
  });
}
