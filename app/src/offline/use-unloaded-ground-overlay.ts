import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import type { Bounds } from '@mining-claims/core/geometry/types';
import { useMemo } from 'react';
import { useMapOverlay, type MapOverlay } from '../map/map-overlays';
import { useTheme } from '../ui/theme';

const WORLD: Bounds = [-180, -85, 180, 85];

function buildOverlay(loadedBounds: Bounds, color: string): MapOverlay {
  const source = 'unloaded-ground';
  const holes = toBoundsPolygon(loadedBounds).coordinates.map((ring) => ring.reverse());
  const coordinates = [...toBoundsPolygon(WORLD).coordinates, ...holes];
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
