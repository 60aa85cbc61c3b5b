import { toPosition } from '@mining-claims/core/geometry/types';
import type { Target } from '@mining-claims/core/targets/target';
import type { MapChoice, MapOverlay } from '../../map/map-overlays';
import type { Colors } from '../../ui/theme';

const SOURCE_ID = 'targets';
const MARKER_LAYER_ID = 'target-markers';

/** Draws a numbered marker for each target. `getChoice` receives the index of a tapped one. */
export function buildTargetOverlay(
  targets: Target[],
  colors: Colors,
  getChoice: (index: number) => MapChoice | null,
): MapOverlay {
  const features = targets.map(({ centre }, index) => ({
    type: 'Feature' as const,
    properties: { rank: index + 1 },
    geometry: { type: 'Point' as const, coordinates: toPosition(centre) },
  }));
  return {
    sources: { [SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features } } },
    layers: [
      {
        id: MARKER_LAYER_ID,
        type: 'circle',
        source: SOURCE_ID,
        layout: { 'circle-sort-key': ['-', 0, ['get', 'rank']] },
        paint: {
          'circle-radius': 11,
          'circle-color': colors.primary,
          'circle-stroke-color': colors.surface,
          'circle-stroke-width': 1.5,
        },
      },
      {
        id: 'target-ranks',
        type: 'symbol',
        source: SOURCE_ID,
        // Where markers overlap, the best is drawn on top and keeps its number.
        layout: {
          'text-field': ['to-string', ['get', 'rank']],
          'text-size': 12,
          'text-padding': 5,
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: { 'text-color': colors.onPrimary },
      },
    ],
    pressTargets: [
      {
        layerIds: [MARKER_LAYER_ID],
        hasTolerance: true,
        toChoice: ({ rank }) => getChoice(Number(rank) - 1),
      },
    ],
  };
}
