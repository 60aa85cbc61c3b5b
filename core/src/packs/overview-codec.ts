import type { Bounds, Position } from '../geometry/types';
import type { OverviewRegion } from '../tiles/overview';
import { measureBox } from '../tiles/projected-area';
import {
  projectPosition,
  unprojectPoint,
  type PlanarPolygon,
  type Tile,
} from '../tiles/tile-coordinates';
import { encodePath, type EncodedPath } from './geometry-codec';

/** `span` is the longer side of the polygon's box. All values are in pixels of the tile. */
type EncodedPolygon = [span: number, rings: EncodedPath[]];

export interface EncodedOverview<Properties> {
  pixelsPerSide: number;
  regions: [Properties, EncodedPolygon[]][];
}

export interface DecodedRegion<Properties> {
  properties: Properties;
  polygons: Position[][][];
}

function encodePolygon(polygon: PlanarPolygon): EncodedPolygon {
  const [left, top, right, bottom] = measureBox([polygon]);
  // GeoJSON winds its rings in the opposite direction to the rasteriser.
  const rings = polygon.map((ring) => encodePath([...ring].reverse(), 0, 0));
  return [Math.max(right - left, bottom - top), rings];
}

/** `regions` have no margin. */
export function encodeOverview<Properties>(
  regions: OverviewRegion<Properties>[],
  pixelsPerSide: number,
): EncodedOverview<Properties> {
  return {
    pixelsPerSide,
    regions: regions.map(({ properties, polygons }) => [properties, polygons.map(encodePolygon)]),
  };
}

/** Converts to WGS 84 the polygons that may intersect `bounds`. */
export function decodeOverview<Properties>(
  { pixelsPerSide, regions }: EncodedOverview<Properties>,
  tile: Tile,
  [west, south, east, north]: Bounds,
): DecodedRegion<Properties>[] {
  const tileCount = 2 ** tile.z;
  const toPixel = (position: Position): [number, number] => {
    const [x, y] = projectPosition(position);
    return [(x * tileCount - tile.x) * pixelsPerSide, (y * tileCount - tile.y) * pixelsPerSide];
  };
  const [left, top] = toPixel([west, north]);
  const [right, bottom] = toPixel([east, south]);
  // Entry `n` is the longitude of pixel column `n`, or the latitude of pixel row `n`.
  const lons: number[] = [];
  const lats: number[] = [];
  for (let pixel = 0; pixel <= pixelsPerSide; pixel++) {
    const share = pixel / pixelsPerSide;
    const position = unprojectPoint([(tile.x + share) / tileCount, (tile.y + share) / tileCount]);
    lons.push(position[0]);
    lats.push(position[1]);
  }

  function mayIntersect(polygon: EncodedPolygon): boolean {
    const span = polygon[0];
    const outerRing = polygon[1][0] as EncodedPath;
    const x = outerRing[0] as number;
    const y = outerRing[1] as number;
    return x + span >= left && x - span <= right && y + span >= top && y - span <= bottom;
  }

  function decodeRing(path: EncodedPath): Position[] {
    const ring = new Array<Position>(path.length / 2);
    let x = 0;
    let y = 0;
    for (let index = 0; index < path.length; index += 2) {
      x += path[index] as number;
      y += path[index + 1] as number;
      ring[index / 2] = [lons[x] as number, lats[y] as number];
    }
    return ring;
  }

  return regions
    .map((region) => ({
      properties: region[0],
      polygons: region[1].filter(mayIntersect).map((polygon) => polygon[1].map(decodeRing)),
    }))
    .filter(({ polygons }) => polygons.length > 0);
}
