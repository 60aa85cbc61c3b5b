import { getFeatureSubtitle, getFeatureTitle } from '@mining-claims/core/features/feature-display';
import type { LatLon } from '@mining-claims/core/geometry/types';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import {
  MAX_OVERVIEW_ZOOM,
  type FeatureTileProperties,
} from '@mining-claims/core/tiles/tile-properties';
import { useStore } from 'jotai';
import type { RefObject } from 'react';
import { ClaimChoiceRow } from '../claims/ClaimChoiceRow';
import { LayerSymbol } from '../layers/LayerSymbol';
import type { Camera, MapViewHandle, ScreenPoint } from '../platform/map-view';
import { useServices } from '../state/services';
import { ListRow } from '../ui/ListRow';
import { viewportAtom } from './map-camera';
import { overlaysAtom, type MapChoice, type PressTarget } from './map-overlays';
import { useMapPanels, type MapPanels } from './map-panels';
import type { MapLayers } from './use-map-layers';

/** In points. */
const TAP_RADIUS = 14;
const AREA_TAP_RADIUS = 0.5;
const MAX_CHOICE_COUNT = 30;
const OVERVIEW_ZOOM_STEP = 2.5;

function toRecordChoice(
  layer: LayerDefinition,
  properties: Record<string, unknown>,
  tapPoint: LatLon,
  { pushPanel }: MapPanels,
): MapChoice | null {
  const { id, name = null, category = '' } = properties as Partial<FeatureTileProperties>;
  if (id === undefined) return null;
  if (layer.symbol.kind === 'tenure') {
    return {
      key: `claims/${id}`,
      renderRow: (onPress) => <ClaimChoiceRow tenureId={id} onPress={onPress} />,
      open: () => pushPanel('Claim', { tenureId: id }),
    };
  }
  return {
    // A mine and the occurrence that it was derived from are one record.
    key: `${layer.copiedFromLayerId ?? layer.id}/${id}`,
    renderRow: (onPress) => (
      <ListRow
        leading={<LayerSymbol layer={layer} category={category} />}
        title={getFeatureTitle(layer, { name })}
        subtitle={getFeatureSubtitle(layer, { category })}
        onPress={onPress}
      />
    ),
    open: () => pushPanel('Feature', { layerId: layer.id, featureId: id, tapPoint }),
  };
}

function listStyleLayerIds({ content }: MapLayers, layer: LayerDefinition): string[] {
  // A title is hit by its area, and not by its outline or label.
  return content.layers
    .filter(
      ({ source, type }) =>
        source === layer.id && (type === 'fill' || layer.symbol.kind !== 'tenure'),
    )
    .map(({ id }) => id);
}

/** Returns a choice for each feature of `targets` at the tap, or null for one that has no record. */
async function queryTargets(
  map: MapViewHandle | null,
  targets: PressTarget[],
  { x, y }: ScreenPoint,
): Promise<(MapChoice | null)[]> {
  const hits = await Promise.all(
    targets.map(async ({ layerIds, hasTolerance, toChoice }) => {
      const radius = hasTolerance ? TAP_RADIUS : AREA_TAP_RADIUS;
      const features = await map?.queryFeatures(
        [x - radius, y - radius, x + radius, y + radius],
        layerIds,
      );
      return features?.map(toChoice) ?? [];
    }),
  );
  return hits.flat();
}

/** Returns the handler that opens what is under a tap, lists it, or zooms in on an overview. */
export function useRecordPress(
  mapRef: RefObject<MapViewHandle | null>,
  layers: MapLayers,
  moveCamera: (camera: Partial<Camera>) => void,
): (point: LatLon, screenPoint: ScreenPoint) => Promise<void> {
  const store = useStore();
  const panels = useMapPanels();
  const { system } = useServices();

  return async (point, screenPoint) => {
    const zoom = store.get(viewportAtom)?.zoom ?? 0;
    const listTargets = (
      kind: LayerDefinition['symbol']['kind'],
      hasTolerance: boolean,
    ): PressTarget[] =>
      layers.drawnLayers
        .filter(({ layer }) => layer.symbol.kind === kind)
        .map(({ layer }) => ({
          layerIds: listStyleLayerIds(layers, layer),
          hasTolerance,
          toChoice: (properties) => toRecordChoice(layer, properties, point, panels),
        }));
    const overlayTargets = Object.values(store.get(overlaysAtom)).flatMap(
      (overlay) => overlay?.pressTargets ?? [],
    );
    const [overlayHits, titleHits, featureHits] = await Promise.all([
      queryTargets(mapRef.current, overlayTargets, screenPoint),
      queryTargets(
        mapRef.current,
        listTargets('tenure', zoom < MAX_OVERVIEW_ZOOM + 1),
        screenPoint,
      ),
      queryTargets(
        mapRef.current,
        [
          ...listTargets('point', true),
          ...listTargets('line', true),
          ...listTargets('area', false),
        ],
        screenPoint,
      ),
    ]);

    const hits = [...overlayHits, ...titleHits, ...featureHits].filter((choice) => choice !== null);
    const choices = [...new Map(hits.map((choice) => [choice.key, choice])).values()].slice(
      0,
      MAX_CHOICE_COUNT,
    );
    const isOverview =
      titleHits.includes(null) || (choices.length === 0 && featureHits.includes(null));
    if (isOverview && overlayHits.length === 0) {
      moveCamera({ centre: point, zoom: zoom + OVERVIEW_ZOOM_STEP });
      return;
    }
    panels.closeAllPanels();
    if (choices.length > 0) system.playSelectionHaptic();
    if (choices.length > 1) panels.pushPanel('Choice', { choices, tapPoint: point });
    else choices[0]?.open();
  };
}
