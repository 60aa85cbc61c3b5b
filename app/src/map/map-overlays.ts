import type { LatLon } from '@mining-claims/core/geometry/types';
import { atom, useSetAtom } from 'jotai';
import { useEffect, useId, type ReactNode } from 'react';
import type { MapContent } from '../platform/map-view';

/** Something under a tap. One choice opens at once; several are listed. */
export interface MapChoice {
  /** Equal for the parts of one feature in neighbouring tiles. */
  key: string;
  /** Its row in the list. `onPress` opens it. */
  renderRow(onPress: () => void): ReactNode;
  open(): void;
}

export interface PressTarget {
  layerIds: string[];
  /** True for points and lines, which a tap hits from a short distance. */
  hasTolerance: boolean;
  /** Returns null for a feature that opens nothing. */
  toChoice(properties: Record<string, unknown>): MapChoice | null;
}

/** Drawn above the catalog's layers. Its source and layer IDs must be unique on the map. */
export interface MapOverlay extends MapContent {
  pressTargets?: PressTarget[];
}

export const overlaysAtom = atom<Record<string, MapOverlay | null>>({});

/** Draws `overlay` while the component is mounted. Memoise it. */
export function useMapOverlay(overlay: MapOverlay | null): void {
  const id = useId();
  const setOverlays = useSetAtom(overlaysAtom);
  useEffect(
    () => setOverlays((overlays) => ({ ...overlays, [id]: overlay })),
    [id, overlay, setOverlays],
  );
  useEffect(
    () => () =>
      setOverlays((overlays) =>
        Object.fromEntries(Object.entries(overlays).filter(([overlayId]) => overlayId !== id)),
      ),
    [id, setOverlays],
  );
}

export const pressListenerAtom = atom<{ onPress(point: LatLon): void } | null>(null);

/** Sends taps on the map to `onPress`, in place of opening records, while the component is mounted. */
export function useMapPress(onPress: (point: LatLon) => void): void {
  const setListener = useSetAtom(pressListenerAtom);
  useEffect(() => {
    setListener({ onPress });
    return () => setListener(null);
  }, [onPress, setListener]);
}

export const forcedLayerIdsAtom = atom<readonly string[]>([]);

/** Shows catalog layers while the panel is open, whatever the user's choices. Pass a constant array. */
export function useForcedLayers(layerIds: readonly string[]): void {
  const setLayerIds = useSetAtom(forcedLayerIdsAtom);
  useEffect(() => {
    setLayerIds(layerIds);
    return () => setLayerIds([]);
  }, [layerIds, setLayerIds]);
}
