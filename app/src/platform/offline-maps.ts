import type { Bounds } from '@mining-claims/core/geometry/types';

/** The Mapbox-hosted tiles of one style within `bounds`. */
export interface MapRegion {
  name: string;
  styleUrl: string;
  /** `mapbox://` tilesets that the style itself does not use. */
  tilesetUrls: string[];
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** Mapbox's own offline store. */
export interface OfflineMaps {
  /**
   * Downloads `region`, or continues it, and resolves with its size in bytes. `onProgress` gets a
   * fraction from 0 to 1. Aborting `signal` pauses the download and rejects.
   */
  downloadRegion(
    region: MapRegion,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<number>;
  /** Does nothing when there is no such region. */
  deleteRegion(name: string): Promise<void>;
}
