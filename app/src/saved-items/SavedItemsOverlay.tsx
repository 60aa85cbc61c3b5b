import { toPosition } from '@mining-claims/core/geometry/types';
import { getItemTitle, type PlacedItem } from '@mining-claims/core/saved-items/saved-item';
import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { useMapOverlay, type MapChoice, type MapOverlay } from '../map/map-overlays';
import { useMapPanels } from '../map/map-panels';
import type { MapContent } from '../platform/map-view';
import { ListRow } from '../ui/ListRow';
import { useTheme, type Colors } from '../ui/theme';
import { formatCreationDate, KIND_STYLES } from './describe-item';
import { placedItemsAtom } from './saved-item-state';

const SOURCE_ID = 'saved-items';
const MARKER_LAYER_ID = 'saved-items-marker';
const LABEL_MIN_ZOOM = 11;
const MAX_LABEL_LENGTH = 32;

function shortenTitle(title: string): string {
  const characters = [...title];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : title;
}

function buildMarkers(items: PlacedItem[], colors: Colors): MapContent {
  const features = items.map((item) => ({
    type: 'Feature' as const,
    properties: {
      itemId: item.id,
      title: shortenTitle(getItemTitle(item)),
      color: colors[KIND_STYLES[item.kind].tone],
    },
    geometry: { type: 'Point' as const, coordinates: toPosition(item.point) },
  }));
  return {
    sources: { [SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features } } },
    layers: [
      {
        id: MARKER_LAYER_ID,
        type: 'circle',
        source: SOURCE_ID,
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 5, 4, 11, 9],
          'circle-color': ['get', 'color'],
          'circle-stroke-color': colors.surface,
          'circle-stroke-width': 2.5,
        },
      },
      {
        id: 'saved-items-marker-centre',
        type: 'circle',
        source: SOURCE_ID,
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 5, 1, 11, 3],
          'circle-color': colors.surface,
        },
      },
      {
        id: 'saved-items-label',
        type: 'symbol',
        source: SOURCE_ID,
        minzoom: LABEL_MIN_ZOOM,
        layout: {
          'text-field': ['get', 'title'],
          'text-size': 12,
          'text-anchor': 'top',
          'text-offset': [0, 1.3],
        },
        paint: {
          'text-color': ['get', 'color'],
          'text-halo-color': colors.surface,
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}

function createChoice(item: PlacedItem, open: () => void): MapChoice {
  const { label, icon, tone } = KIND_STYLES[item.kind];
  return {
    key: item.id,
    open,
    renderRow: (onPress) => (
      <ListRow
        icon={icon}
        tone={tone}
        title={getItemTitle(item)}
        subtitle={`${label} · ${formatCreationDate(item)}`}
        onPress={onPress}
      />
    ),
  };
}

/** Draws the user's favourites and notes, and opens the one that is tapped. */
export function SavedItemsOverlay(): ReactNode {
  const items = useAtomValue(placedItemsAtom);
  const { colors } = useTheme();
  const { pushPanel } = useMapPanels();
  useMapOverlay(
    useMemo((): MapOverlay | null => {
      if (items.length === 0) return null;
      function toChoice({ itemId }: Record<string, unknown>): MapChoice | null {
        const item = items.find(({ id }) => id === itemId);
        return item ? createChoice(item, () => pushPanel('SavedItem', { itemId: item.id })) : null;
      }
      return {
        ...buildMarkers(items, colors),
        pressTargets: [{ layerIds: [MARKER_LAYER_ID], hasTolerance: true, toChoice }],
      };
    }, [items, colors, pushPanel]),
  );
  return null;
}
