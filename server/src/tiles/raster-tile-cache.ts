import type { Clock } from '@mining-claims/core/time/clock';
import type { RasterTile } from './fetch-raster-tile';

export const RASTER_MAX_AGE_SECONDS = 86_400;

/** Returns the tile cached under `key`, or else fetches it. A failure is not cached. */
export type RasterTileCache = (
  key: string,
  fetchTile: () => Promise<RasterTile>,
) => Promise<RasterTile>;

/** The cache keeps at most `maxBytes` of images in memory, and evicts the least recently used. */
export function createRasterTileCache(clock: Clock, maxBytes: number): RasterTileCache {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const entries = new Map<string, { tile: RasterTile; expiresAtMs: number }>();
  const pendingFetches = new Map<string, Promise<RasterTile>>();
  let byteCount = 0;

  function removeEntry(key: string): void {
    byteCount -= entries.get(key)?.tile.data.length ?? 0;
    entries.delete(key);
  }

  function storeEntry(key: string, tile: RasterTile, expiresAtMs: number): RasterTile {
    removeEntry(key);
    entries.set(key, { tile, expiresAtMs });
    byteCount += tile.data.length;
    for (const oldestKey of entries.keys()) {
      if (byteCount <= maxBytes) break;
      removeEntry(oldestKey);
    }
    return tile;
  }

  return async (key, fetchTile) => {
    const nowMs = clock.getNow().getTime();
    const entry = entries.get(key);
    if (entry && entry.expiresAtMs > nowMs) return storeEntry(key, entry.tile, entry.expiresAtMs);

    const pendingFetch =
      pendingFetches.get(key) ??
      fetchTile()
        .then((tile) => storeEntry(key, tile, nowMs + 1000 * RASTER_MAX_AGE_SECONDS))
        .finally(() => pendingFetches.delete(key));
    pendingFetches.set(key, pendingFetch);
    return pendingFetch;
  };
}
