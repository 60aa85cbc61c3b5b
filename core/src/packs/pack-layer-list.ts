import { findLayer } from '../layers/catalog';
import type { LayerList } from '../layers/layer-status';
import { findPackLayer, type Pack } from './pack';

/** Returns the server's catalog, with the state of each stored layer as the pack has it. */
export function getPackLayerList(pack: Pack): LayerList {
  const { layers, dataLabel } = pack.tenure.layerList;
  return {
    dataLabel,
    layers: layers.map((status) => {
      const isComputed = findLayer(pack.province, status.id)?.symbol.kind === 'grid';
      if (isComputed || !status.offlineCapable) return status;
      const layer = findPackLayer(pack, status.id)?.layer;
      return { ...status, hasData: Boolean(layer?.rowCount), updatedAt: layer?.updatedAt ?? null };
    }),
  };
}
