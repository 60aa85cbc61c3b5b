import { findLayer } from '@mining-claims/core/layers/catalog';
import type { SearchResult } from '@mining-claims/core/search/search-request';
import { Keyboard } from 'react-native';
import { useUpdateLayer } from '../layers/layer-settings';
import { useMapCamera } from '../map/map-camera';
import { useMapPanels } from '../map/map-panels';
import { useProvince } from '../state/province';

const SETTLEMENT_ZOOM = 11;

/** Returns a function that centres the map on a result, turns its layer on and opens its record. */
export function useOpenResult(): (result: SearchResult) => void {
  const { code } = useProvince();
  const { openPanel } = useMapPanels();
  const camera = useMapCamera();
  const updateLayer = useUpdateLayer();

  return ({ kind, layerId, id, name, lat, lon, bounds }) => {
    Keyboard.dismiss();
    const layer = findLayer(code, kind === 'cell' ? 'staking-grid' : (layerId ?? ''));
    if (layer) updateLayer(code, layer.id, { isVisible: true });

    if (kind === 'claim') openPanel('Claim', { tenureId: id });
    else if (kind === 'holder') openPanel('Holder', { holderName: id });
    else if (kind === 'feature' && layerId) openPanel('Feature', { layerId, featureId: id });
    else
      openPanel('WhatIsHere', {
        point: { lat, lon },
        name: kind === 'coordinate' ? undefined : name,
      });
    camera.showBounds(bounds, kind === 'settlement' ? SETTLEMENT_ZOOM : undefined);
  };
}
