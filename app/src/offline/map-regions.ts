import type { Bounds } from '@mining-claims/core/geometry/types';
import { listTiles } from '@mining-claims/core/tiles/tile-coordinates';
import {
  MAPBOX_CONTOUR_SOURCE,
  MAPBOX_ELEVATION_SOURCE,
  MAPBOX_STYLE_URLS,
} from '../layers/style/base-style';
import type { MapRegion } from '../platform/offline-maps';
import type { LidarArea } from './pack-state';

export const MIN_BASE_MAP_ZOOM = 6;
const MAX_BASE_MAP_ZOOM = 14;

/** Mapbox's limit for one phone. A tile pack is one tileset within one tile of an index zoom. */
const MAX_TILE_PACK_COUNT = 750;
const TILE_PACK_INDEX_ZOOMS = [6, 11];
/** Streets, terrain, bathymetry, satellite and elevation. */
const TILESET_COUNT = 5;

/** Every style is taken, so that the base map can be changed offline. They share their tiles. */
export function listMapRegions({ id, bounds }: Pick<LidarArea, 'id' | 'bounds'>): MapRegion[] {
  const styleUrls = new Set(Object.values(MAPBOX_STYLE_URLS).flatMap(Object.values<string>));
  const tilesetUrls = [MAPBOX_CONTOUR_SOURCE, MAPBOX_ELEVATION_SOURCE].flatMap((source) =>
    source.type !== 'geojson' && source.url ? [source.url] : [],
  );
  return [...styleUrls].map((styleUrl, index) => ({
    name: `${id}-${index}`,
    styleUrl,
    tilesetUrls,
    bounds,
    minZoom: MIN_BASE_MAP_ZOOM,
    maxZoom: MAX_BASE_MAP_ZOOM,
  }));
}

/** Says whether Mapbox's maps of `bounds` fit beside those of `areas`. */
export function isWithinMapboxLimit(areas: LidarArea[], bounds: Bounds): boolean {
  const otherBounds = areas.filter((area) => area.includesBaseMaps).map((area) => area.bounds);
  const tileKeys = [...otherBounds, bounds]
    .flatMap((areaBounds) => TILE_PACK_INDEX_ZOOMS.flatMap((zoom) => listTiles(areaBounds, zoom)))
    .map(({ z, x, y }) => `${z}/${x}/${y}`);
  return new Set(tileKeys).size * TILESET_COUNT <= MAX_TILE_PACK_COUNT;
}
