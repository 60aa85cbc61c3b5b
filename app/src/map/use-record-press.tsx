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
const RECORD_SYMBOL_KINDS = ['tenure', 'point', 'line', 'area'];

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

/** Returns the handler that opens what is under a tap, lists it, or zooms in on an overview. */
export function useRecordPress(
  mapRef: RefObject<MapViewHandle | null>,
  { drawnLayers, content }: MapLayers,
  moveCamera: (camera: Partial<Camera>) => void,
): (point: LatLon, screenPoint: ScreenPoint) => Promise<void> {
  const store = useStore();
  const panels = useMapPanels();
  const { system } = useServices();

  return async (point, { x, y }) => {
    const zoom = store.get(viewportAtom)?.zoom ?? 0;
    const isOverviewZoom = zoom < MAX_OVERVIEW_ZOOM + 1;
    const layerTargets = drawnLayers
      .filter(({ layer }) => RECORD_SYMBOL_KINDS.includes(layer.symbol.kind))
      .map(({ layer }): PressTarget => ({
        layerIds: content.layers
          .filter(
            (styleLayer) =>
              styleLayer.source === layer.id &&
              (styleLayer.type === 'fill' || layer.symbol.kind !== 'tenure'),
          )
          .map(({ id }) => id),
        hasTolerance:
          layer.symbol.kind === 'tenure' ? isOverviewZoom : layer.symbol.kind !== 'area',
        toChoice: (properties) => toRecordChoice(layer, properties, point, panels),
      }));
    const overlayTargets = Object.values(store.get(overlaysAtom)).flatMap(
      (overlay) => overlay?.pressTargets ?? [],
    );
    const queryTarget = async (target: PressTarget): Promise<(MapChoice | null)[]> => {
      const radius = target.hasTolerance ? TAP_RADIUS : AREA_TAP_RADIUS;
      const features =
        (await mapRef.current?.queryFeatures(
          [x - radius, y - radius, x + radius, y + radius],
          target.layerIds,
        )) ?? [];
      return features.map((properties) => target.toChoice(properties));
    };
    const [overlayHits, layerHits] = await Promise.all([
      Promise.all(overlayTargets.map(queryTarget)),
      Promise.all(layerTargets.map(queryTarget)),
    ]);

    const overlayChoices = overlayHits.flat().filter((choice) => choice !== null);
    if (overlayChoices.length === 0 && layerHits.flat().includes(null)) {
      moveCamera({ centre: point, zoom: zoom + OVERVIEW_ZOOM_STEP });
      return;
    }
    const allChoices = [...overlayChoices, ...layerHits.flat().filter((choice) => choice !== null)];
    const choices = [...new Map(allChoices.map((choice) => [choice.key, choice])).values()].slice(
      0,
      MAX_CHOICE_COUNT,
    );
    panels.closeAllPanels();
    if (choices.length > 0) system.playSelectionHaptic();
    if (choices.length > 1) panels.pushPanel('Choice', { choices });
    else choices[0]?.open();
  };
}
