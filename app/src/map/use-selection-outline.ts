import type { Geometry } from '@mining-claims/core/geometry/types';
import { useMemo } from 'react';
import { useTheme } from '../ui/theme';
import { useMapOverlay, type MapOverlay } from './map-overlays';

function buildSelectionOverlay(geometry: Geometry, color: string, haloColor: string): MapOverlay {
  const source = 'selection';
  const sources: MapOverlay['sources'] = {
    [source]: { type: 'geojson', data: { type: 'Feature', properties: {}, geometry } },
  };
  if (geometry.type === 'Point' || geometry.type === 'MultiPoint') {
    return {
      sources,
      layers: [
        {
          id: 'selection-ring-halo',
          type: 'circle',
          source,
          paint: {
            'circle-radius': 12,
            'circle-opacity': 0,
            'circle-stroke-color': haloColor,
            'circle-stroke-width': 7,
          },
        },
        {
          id: 'selection-ring',
          type: 'circle',
          source,
          paint: {
            'circle-radius': 14,
            'circle-color': color,
            'circle-opacity': 0.12,
            'circle-stroke-color': color,
            'circle-stroke-width': 3,
          },
        },
      ],
    };
  }
  return {
    sources,
    layers: [
      {
        id: 'selection-halo',
        type: 'line',
        source,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': haloColor, 'line-width': 7 },
      },
      {
        id: 'selection-line',
        type: 'line',
        source,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': 3 },
      },
    ],
  };
}

/** Outlines the subject of the open panel. Memoise `geometry`. */
export function useSelectionOutline(geometry: Geometry | undefined, color?: string): void {
  const { colors } = useTheme();
  useMapOverlay(
    useMemo(
      () =>
        geometry ? buildSelectionOverlay(geometry, color ?? colors.primary, colors.surface) : null,
      [geometry, color, colors],
    ),
  );
}
