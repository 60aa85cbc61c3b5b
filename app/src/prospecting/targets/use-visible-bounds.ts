import type { Bounds } from '@mining-claims/core/geometry/types';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { isRotatedAtom, sheetHeightAtom, viewportAtom } from '../../map/map-camera';
import type { AppStore } from '../../state/services';

const SETTLE_DELAY_MS = 300;

/** On a rotated map the sheet does not cover the south, so the whole viewport is returned. */
function getVisibleBounds(store: AppStore, windowHeight: number): Bounds | null {
  const viewport = store.get(viewportAtom);
  if (!viewport) return null;
  const [west, south, east, north] = viewport.bounds;
  const coveredShare = store.get(isRotatedAtom) ? 0 : store.get(sheetHeightAtom) / windowHeight;
  // Zoomed far out, the viewport reaches past the antimeridian.
  return [Math.max(-180, west), south + coveredShare * (north - south), Math.min(180, east), north];
}

/** The part of the map above the sheet, once the camera rests. Undefined until then, and null without a map. */
export function useVisibleBounds(): Bounds | null | undefined {
  const store = useStore();
  const { height } = useWindowDimensions();
  const [bounds, setBounds] = useState<Bounds | null>();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      clearTimeout(timeout);
      timeout = setTimeout(() => setBounds(getVisibleBounds(store, height)), SETTLE_DELAY_MS);
    }
    scheduleUpdate();
    // A subscription, since the viewport changes on every frame of a gesture.
    const unsubscribe = store.sub(viewportAtom, scheduleUpdate);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [store, height]);
  return bounds;
}
