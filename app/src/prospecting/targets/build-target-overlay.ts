import { toPosition } from '@mining-claims/core/geometry/types';
import type { Target } from '@mining-claims/core/targets/target';
import { measureShortDistanceMetres } from '@mining-claims/core/targets/target-grid';
import { getMetresPerPoint } from '../../map/fit-camera';
import type { MapChoice, MapOverlay } from '../../map/map-overlays';
import type { Colors } from '../../ui/theme';

const SOURCE_ID = 'targets';
const MARKER_LAYER_ID = 'target-markers';
const DOT_LAYER_ID = 'target-dots';
const MARKER_RADIUS = 11;

/** Returns the zoom from which the marker of `target` is clear of those of `betterTargets`. */
function getMarkerMinZoom({ centre }: Target, betterTargets: Target[]): number {
  const nearestMetres = Math.min(
    ...betterTargets.map((other) => measureShortDistanceMetres(centre, other.centre)),
  );
  const diameterAtZoomZeroMetres = 2 * MARKER_RADIUS * getMetresPerPoint(centre.lat, 0);
  return Math.max(0, Math.ceil(Math.log2(diameterAtZoomZeroMetres / nearestMetres)));
}

/**
 * Draws each target as a numbered marker, or as a dot where that would overlap a better one's.
 * `getChoice` receives the index of a tapped target.
 */
export function buildTargetOverlay(
  targets: Target[],
  colors: Colors,
  getChoice: (index: number) => MapChoice | null,
): MapOverlay {
  const features = targets.map((target, index) => ({
    type: 'Feature' as const,
    properties: { rank: index + 1, minZoom: getMarkerMinZoom(target, targets.slice(0, index)) },
    geometry: { type: 'Point' as const, coordinates: toPosition(target.centre) },
  }));
  const circlePaint = {
    'circle-color': colors.primary,
    'circle-stroke-color': colors.surface,
    'circle-stroke-width': 1.5,
  };
  return {
    sources: { [SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features } } },
    layers: [
      {
        id: DOT_LAYER_ID,
        type: 'circle',
        source: SOURCE_ID,
        paint: { ...circlePaint, 'circle-radius': 3.5 },
      },
      {
        id: MARKER_LAYER_ID,
        type: 'circle',
        source: SOURCE_ID,
        filter: ['>=', ['zoom'], ['get', 'minZoom']],
        paint: { ...circlePaint, 'circle-radius': MARKER_RADIUS },
      },
      {
        id: 'target-ranks',
        type: 'symbol',
        source: SOURCE_ID,
        filter: ['>=', ['zoom'], ['get', 'minZoom']],
        layout: {
          'text-field': ['to-string', ['get', 'rank']],
          'text-size': 12,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': colors.onPrimary },
      },
    ],
    pressTargets: [
      {
        layerIds: [MARKER_LAYER_ID, DOT_LAYER_ID],
        hasTolerance: true,
        toChoice: ({ rank }) => getChoice(Number(rank) - 1),
      },
    ],
  };
}
