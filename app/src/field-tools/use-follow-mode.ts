import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { cameraRequestAtom, viewportAtom } from '../map/map-camera';
import type { Camera } from '../platform/map-view';
import { useGps, type Gps } from './use-gps';

/** `heading` follows the position and also turns the map with the phone. */
export type FollowMode = 'off' | 'position' | 'heading';

const MIN_FOLLOW_ZOOM = 12.5;

export interface FollowControl {
  gps: Gps;
  mode: FollowMode;
  /** The GPS button: follows, and then switches between north up and heading up. */
  advanceMode(): Promise<void>;
  stopFollowing(): void;
}

export function useFollowMode(moveCamera: (camera: Partial<Camera>) => void): FollowControl {
  const store = useStore();
  const [mode, setMode] = useState<FollowMode>('off');
  const gps = useGps(mode === 'heading');
  const { position, headingDegrees } = gps;
  const hasCameraRequest = useAtomValue(cameraRequestAtom) !== null;
  if (hasCameraRequest && mode !== 'off') setMode('off');

  useEffect(() => {
    if (mode === 'off' || !position) return;
    const zoom = Math.max(store.get(viewportAtom)?.zoom ?? 0, MIN_FOLLOW_ZOOM);
    moveCamera({
      centre: { lat: position.lat, lon: position.lon },
      zoom,
      heading: mode === 'heading' ? (headingDegrees ?? 0) : 0,
    });
  }, [mode, position, headingDegrees, store, moveCamera]);

  return {
    gps,
    mode,
    async advanceMode() {
      if (await gps.start()) setMode(mode === 'position' ? 'heading' : 'position');
    },
    stopFollowing: () => setMode('off'),
  };
}
