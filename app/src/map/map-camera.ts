import { getPointBounds } from '@mining-claims/core/geometry/bounds';
import type { Bounds, LatLon } from '@mining-claims/core/geometry/types';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useMemo } from 'react';
import type { Viewport } from '../platform/map-view';

/** Follows the camera while it moves. Null until the map has loaded. */
export const viewportAtom = atom<Viewport | null>(null);

export const isRotatedAtom = atom((get) => Math.abs(get(viewportAtom)?.heading ?? 0) > 1);

/** The height in points of the open sheet, or 0. */
export const sheetHeightAtom = atom(0);

export interface CameraRequest {
  bounds: Bounds;
  maxZoom: number;
  /** Leaves the camera alone when `bounds` is already in view at a legible size. */
  isOnlyIfHidden: boolean;
}

/** The map screen carries it out once it knows the height of the open sheet. */
export const cameraRequestAtom = atom<CameraRequest | null>(null);

const DEFAULT_MAX_ZOOM = 13;

/** Each method frames its subject in the part of the map that no sheet covers. */
export interface MapCamera {
  showBounds(bounds: Bounds, maxZoom?: number): void;
  showPoint(point: LatLon, zoom?: number): void;
  /** Moves only if `bounds` is out of view or too small to see. */
  revealBounds(bounds: Bounds): void;
}

export function useMapCamera(): MapCamera {
  const setRequest = useSetAtom(cameraRequestAtom);
  return useMemo(
    () => ({
      showBounds: (bounds, maxZoom = DEFAULT_MAX_ZOOM) =>
        setRequest({ bounds, maxZoom, isOnlyIfHidden: false }),
      showPoint: (point, maxZoom = DEFAULT_MAX_ZOOM) =>
        setRequest({ bounds: getPointBounds(point), maxZoom, isOnlyIfHidden: false }),
      revealBounds: (bounds) =>
        setRequest({ bounds, maxZoom: DEFAULT_MAX_ZOOM, isOnlyIfHidden: true }),
    }),
    [setRequest],
  );
}

export function useViewport(): Viewport | null {
  return useAtomValue(viewportAtom);
}
