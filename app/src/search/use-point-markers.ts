import type { Position } from '@mining-claims/core/geometry/types';
import { useMemo } from 'react';
import { useMapOverlay, type MapOverlay } from '../map/map-overlays';
import { useTheme } from '../ui/theme';

const MAX_MAP_ZOOM = 24;

/** Draws a dot at each of `positions`, below `maxZoom`. Memoise `positions`. */
export function usePointMarkers(positions: Position[], maxZoom = MAX_MAP_ZOOM): void {
  const { colors } = useTheme();
  const overlay = useMemo((): MapOverlay => {
    const source = 'point-markers';
    const geometry = { type: 'MultiPoint' as const, coordinates: positions };
    const paint = {
      'circle-radius': 5,
      'circle-color': colors.primary,
      'circle-stroke-color': colors.surface,
      'circle-stroke-width': 1.5,
    };
    return {
      sources: {
        [source]: { type: 'geojson', data: { type: 'Feature', properties: {}, geometry } },
      },
      layers: [{ id: source, type: 'circle', source, maxzoom: maxZoom, paint }],
    };
  }, [positions, maxZoom, colors]);
  useMapOverlay(overlay);
}
