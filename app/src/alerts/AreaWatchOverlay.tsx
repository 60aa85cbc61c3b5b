import type { AreaWatch } from '@mining-claims/core/alerts/area-watch';
import { useMemo, type ReactNode } from 'react';
import { useMapOverlay, type MapOverlay } from '../map/map-overlays';
import { useMapPanels, type MapPanels } from '../map/map-panels';
import { useProvince } from '../state/province';
import { useTheme, type Colors } from '../ui/theme';
import { AreaWatchRow } from './areas/AreaWatchRow';
import { useWatches } from './watches/use-watches';

const SOURCE_ID = 'area-watches';
const OUTLINE_LAYER_ID = 'area-watches-outline';
const LABEL_MIN_ZOOM = 9;

/** Only an outline takes taps, so that the claims inside it still open with one tap. */
function buildAreaOverlay(areas: AreaWatch[], colors: Colors, panels: MapPanels): MapOverlay {
  const features = areas.map(({ id, name, polygon }) => ({
    type: 'Feature' as const,
    properties: { id, name },
    geometry: polygon,
  }));
  return {
    sources: { [SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features } } },
    layers: [
      {
        id: OUTLINE_LAYER_ID,
        type: 'line',
        source: SOURCE_ID,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.primary, 'line-width': 2, 'line-dasharray': [3, 2] },
      },
      {
        id: 'area-watches-label',
        type: 'symbol',
        source: SOURCE_ID,
        minzoom: LABEL_MIN_ZOOM,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-size': 12,
          'text-offset': [0, -1],
        },
        paint: {
          'text-color': colors.primary,
          'text-halo-color': colors.surface,
          'text-halo-width': 2,
        },
      },
    ],
    pressTargets: [
      {
        layerIds: [OUTLINE_LAYER_ID],
        hasTolerance: true,
        toChoice(properties) {
          const area = areas.find(({ id }) => id === properties.id);
          if (!area) return null;
          return {
            key: `${SOURCE_ID}/${area.id}`,
            renderRow: (onPress) => <AreaWatchRow area={area} onPress={onPress} />,
            open: () => panels.pushPanel('AreaWatch', { areaWatchId: area.id }),
          };
        },
      },
    ],
  };
}

/** Draws the user's watched areas in the current province. */
export function AreaWatchOverlay(): ReactNode {
  const { code } = useProvince();
  const { colors } = useTheme();
  const panels = useMapPanels();
  const allAreas = useWatches().data?.areas;
  useMapOverlay(
    useMemo(() => {
      const areas = allAreas?.filter((area) => area.province === code) ?? [];
      return areas.length > 0 ? buildAreaOverlay(areas, colors, panels) : null;
    }, [allAreas, code, colors, panels]),
  );
  return null;
}
