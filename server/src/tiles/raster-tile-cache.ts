import type { Clock } from '@mining-claims/core/time/clock';
import { LRUCache } from 'lru-cache';
import type { RasterTile } from './fetch-raster-tile';

export const RASTER_MAX_AGE_SECONDS = 86_400;

type FetchTile = () => Promise<RasterTile>;

/** Returns the tile cached under `key`, or else fetches it. A failure is not cached. */
export type RasterTileCache = (key: string, fetchTile: FetchTile) => Promise<RasterTile>;

/** The cache keeps at most `maxBytes` of images in memory, and evicts the least recently used. */
export function createRasterTileCache(clock: Clock, maxBytes: number): RasterTileCache {
  const cache = new LRUCache<string, RasterTile, FetchTile>({
    maxSize: maxBytes,
    sizeCalculation: ({ data }) => data.length,
    // An entry is still fresh at an age of exactly `ttl`.
    ttl: 1000 * RASTER_MAX_AGE_SECONDS - 1,
    ttlResolution: 0,
    perf: { now: () => clock.getNow().getTime() },
    fetchMethod: (_key, _staleTile, { context: fetchTile }) => fetchTile(),
    // A request that waits for a tile still gets it when its entry is evicted meanwhile.
    ignoreFetchAbort: true,
  });
  return (key, fetchTile) => cache.forceFetch(key, { context: fetchTile });
}
