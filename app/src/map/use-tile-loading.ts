import { useEffect, useRef, useState } from 'react';
import type { MapContent } from '../platform/map-view';
import type { MapLayers } from './use-map-layers';

/** A map that is still not idle this long after its last camera change is waiting for tiles. */
const SLOW_LOAD_MS = 2000;

export interface TileLoading {
  /** `failed` lasts until a reload, or until one of the sources that may have failed is removed. */
  state: 'loaded' | 'slow' | 'failed';
  /** Increases with each reload, which the server's return also causes. A map with a new key requests the failed tiles again. */
  reloadCount: number;
  reloadTiles(): void;
  handleCameraChange(): void;
  handleIdle(): void;
  handleLoadError(): void;
}

function listTileSourceKeys({ sources }: MapContent): string[] {
  return Object.entries(sources).flatMap(([id, source]) =>
    source.type === 'geojson' ? [] : [JSON.stringify([id, source.url, source.tiles])],
  );
}

/**
 * Tracks whether the map has all its tiles, since a missing claims tile looks like unclaimed ground.
 * The Android map does not report which source failed, so a failure is attributed to all of them.
 */
export function useTileLoading({ content, isServerUnavailable }: MapLayers): TileLoading {
  const [isSlow, setIsSlow] = useState(false);
  const [suspectSourceKeys, setSuspectSourceKeys] = useState<string[] | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const [wasServerUnavailable, setWasServerUnavailable] = useState(isServerUnavailable);
  const slowLoadTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(slowLoadTimeout.current), []);

  function reloadTiles(): void {
    setSuspectSourceKeys(null);
    setReloadCount(reloadCount + 1);
  }

  const sourceKeys = listTileSourceKeys(content);
  if (suspectSourceKeys?.some((key) => !sourceKeys.includes(key))) setSuspectSourceKeys(null);
  if (wasServerUnavailable !== isServerUnavailable) {
    setWasServerUnavailable(isServerUnavailable);
    if (wasServerUnavailable && suspectSourceKeys) reloadTiles();
  }

  const loadingState = isSlow ? 'slow' : 'loaded';
  return {
    state: suspectSourceKeys ? 'failed' : loadingState,
    reloadCount,
    reloadTiles,
    handleCameraChange() {
      clearTimeout(slowLoadTimeout.current);
      slowLoadTimeout.current = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    },
    handleIdle() {
      clearTimeout(slowLoadTimeout.current);
      setIsSlow(false);
    },
    handleLoadError() {
      if (!suspectSourceKeys && sourceKeys.length > 0) setSuspectSourceKeys(sourceKeys);
    },
  };
}
