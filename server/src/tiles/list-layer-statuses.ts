import { listLayers } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { LayerStatus } from '@mining-claims/core/layers/layer-status';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Dependencies } from '../dependencies';
import { listLayerVersions } from '../import/layer-versions';
import type { LayerVersionTable } from '../import/tables';
import { findPermittedRasterSource } from './fetch-raster-tile';
import { getTileOrigin, hashLayerDefinition, hashVersion } from './tile-origin';
import { listCurrentTileSets, type TileSet } from './tile-set-repository';

interface DataState {
  hasData: boolean;
  updatedAt: Date | null;
  /** The version in the layer's tile URL. Null when the server has no tiles for it. */
  tileVersion: string | null;
}

function getStoredDataState(
  version: LayerVersionTable | undefined,
  tileSet: TileSet | undefined,
): DataState {
  if (!version || !tileSet) return { hasData: false, updatedAt: null, tileVersion: null };
  // Tiles that are behind the data must not carry the date of the newer import.
  const isUpToDate = tileSet.dataVersion >= version.dataVersion;
  return {
    hasData: version.rowCount > 0,
    updatedAt: isUpToDate ? version.updatedAt : tileSet.dataUpdatedAt,
    tileVersion: tileSet.id,
  };
}

export async function listLayerStatuses(
  {
    database,
    settings,
    sourceAccess,
  }: Pick<Dependencies, 'database' | 'settings' | 'sourceAccess'>,
  province: ProvinceCode,
): Promise<LayerStatus[]> {
  const [versions, tileSets] = await Promise.all([
    listLayerVersions(database, province),
    listCurrentTileSets(database, province),
  ]);

  function getDataState(layer: LayerDefinition): DataState {
    switch (getTileOrigin(layer)) {
      case 'claims':
      case 'features':
        return getStoredDataState(
          versions.find(({ layerId }) => layerId === layer.id),
          tileSets.find(({ layerId }) => layerId === layer.id),
        );
      case 'grid':
        return { hasData: true, updatedAt: null, tileVersion: hashLayerDefinition(layer) };
      case 'raster': {
        const source = findPermittedRasterSource(sourceAccess, province, layer.id);
        const tileVersion = source ? hashVersion(source.urlTemplate) : null;
        return { hasData: source !== undefined, updatedAt: null, tileVersion };
      }
      case 'mapbox':
        return { hasData: true, updatedAt: null, tileVersion: null };
    }
  }

  return listLayers(province).map((layer) => {
    const { hasData, updatedAt, tileVersion } = getDataState(layer);
    const origin = getTileOrigin(layer);
    const isStreamed = origin === 'raster' || origin === 'mapbox';
    const layerUrl = `${settings.publicUrl}/tiles/${layer.isPro ? 'pro/' : ''}${province}/${layer.id}`;
    return {
      id: layer.id,
      province,
      name: layer.name,
      group: layer.group,
      isPro: layer.isPro,
      source: isStreamed ? 'raster_stream' : 'vector',
      offlineCapable: !isStreamed,
      hasData,
      updatedAt: updatedAt?.toISOString() ?? null,
      attribution: layer.licence.attribution,
      maxZoom: layer.maxZoom,
      tileUrl:
        tileVersion && `${layerUrl}/${tileVersion}/{z}/{x}/{y}.${isStreamed ? 'png' : 'pbf'}`,
    };
  });
}
