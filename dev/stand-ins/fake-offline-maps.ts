import type { MapRegion, OfflineMaps } from '@mining-claims/app/src/platform/offline-maps';

export interface FakeOfflineMaps extends OfflineMaps {
  regionsByName: Map<string, MapRegion>;
  /** While it is set, every download fails with it. */
  error: Error | null;
}

const REGION_BYTE_COUNT = 12_000_000;

/** Records the regions, and downloads nothing. */
export function createFakeOfflineMaps(): FakeOfflineMaps {
  const offlineMaps: FakeOfflineMaps = {
    regionsByName: new Map(),
    error: null,
    async downloadRegion(region, onProgress) {
      if (offlineMaps.error) throw offlineMaps.error;
      offlineMaps.regionsByName.set(region.name, region);
      onProgress(1);
      return REGION_BYTE_COUNT;
    },
    deleteRegion: async (name) => void offlineMaps.regionsByName.delete(name),
  };
  return offlineMaps;
}
