import { toPosition } from '@mining-claims/core/geometry/types';
import { useMemo } from 'react';
import { getMetresPerPoint } from '../map/fit-camera';
import { useMapOverlay, type MapOverlay } from '../map/map-overlays';
import type { GpsPosition } from '../platform/location';
import { THEMES } from '../ui/theme';

const MAX_ZOOM = 22;
const MIN_HALO_RADIUS = 18;

function buildPositionOverlay(position: GpsPosition): MapOverlay {
  const source = 'gps';
  const { location, surface } = THEMES.light.colors;
  const getAccuracyRadius = (zoom: number): number =>
    (position.accuracyMetres ?? 0) / getMetresPerPoint(position.lat, zoom);
  return {
    sources: {
      [source]: {
        type: 'geojson',
        data: {
          type: 'Feature',
          properties: {},
          geometry: { type: 'Point', coordinates: toPosition(position) },
        },
      },
    },
    layers: [
      {
        id: 'gps-accuracy',
        type: 'circle',
        source,
        paint: {
          'circle-color': location,
          'circle-opacity': 0.12,
          'circle-pitch-alignment': 'map',
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            getAccuracyRadius(0),
            MAX_ZOOM,
            getAccuracyRadius(MAX_ZOOM),
          ],
        },
      },
      {
        id: 'gps-halo',
        type: 'circle',
        source,
        paint: {
          'circle-color': location,
          'circle-opacity': 0.14,
          'circle-radius': MIN_HALO_RADIUS,
        },
      },
      {
        id: 'gps-dot',
        type: 'circle',
        source,
        paint: {
          'circle-color': location,
          'circle-radius': 7,
          'circle-stroke-color': surface,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

/** Draws the user's position, in a circle the size of its accuracy. */
export function usePositionOverlay(position: GpsPosition | null): void {
  useMapOverlay(useMemo(() => position && buildPositionOverlay(position), [position]));
}
