import type { Bounds, Position } from '@mining-claims/core/geometry/types';
import { useMemo } from 'react';
import { useMapOverlay, type MapOverlay } from '../map/map-overlays';
import { useTheme } from '../ui/theme';

const WORLD: Bounds = [-180, -85, 180, 85];

function toRing([west, south, east, north]: Bounds): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function buildOverlay(loadedBounds: Bounds, color: string): MapOverlay {
  const source = 'unloaded-ground';
  const coordinates = [toRing(WORLD), toRing(loadedBounds).reverse()];
  return {
    sources: {
      [source]: {
        type: 'geojson',
        data: { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates } },
      },
    },
    layers: [
      {
        id: `${source}-fill`,
        type: 'fill',
        source,
        paint: { 'fill-color': color, 'fill-opacity': 0.6 },
      },
    ],
  };
}

/** Shades the ground outside `loadedBounds`, which would look unclaimed until the pack is read again. */
export function useUnloadedGroundOverlay(loadedBounds: Bounds | undefined): void {
  const color = useTheme().colors.outline;
  useMapOverlay(
    useMemo(() => (loadedBounds ? buildOverlay(loadedBounds, color) : null), [loadedBounds, color]),
  );
}
