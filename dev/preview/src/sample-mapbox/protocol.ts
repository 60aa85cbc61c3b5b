import { findLayer } from '@mining-claims/core/layers/catalog';
import { layerListSchema } from '@mining-claims/core/layers/layer-status';
import { provinceCodeSchema } from '@mining-claims/core/provinces/province-config';
import type * as MapLibre from 'maplibre-gl';
import { renderElevationTile, renderTerrainTile } from './terrain-tiles';

export const PLACE_LAYER_ID = 'place-names';

/** At a lower zoom, generated hills would be speckle. */
const TERRAIN_ZOOMS = { minzoom: 8, maxzoom: 14 };

/** Returns the TileJSON of the server's gazetteer, in place of Mapbox's labels. */
async function fetchPlaceTileJson(apiUrl: string, provinceCode: string): Promise<object> {
  const province = provinceCodeSchema.parse(provinceCode);
  const response = await fetch(`${apiUrl}/provinces/${province}/layers`);
  const { layers } = layerListSchema.parse(await response.json());
  const layer = findLayer(province, PLACE_LAYER_ID);
  const tileUrl = layers.find(({ id }) => id === PLACE_LAYER_ID)?.tileUrl;
  // A province has no tiles until its gazetteer has been imported.
  return {
    tiles: [tileUrl ?? 'mapbox://empty/{z}/{x}/{y}'],
    minzoom: layer?.minZoom,
    maxzoom: layer?.maxZoom,
  };
}

/** Answers `mapbox://` URLs with generated terrain, so that the preview contacts no Mapbox server. */
export function addSampleMapboxProtocol(maplibre: typeof MapLibre, apiUrl: string): void {
  maplibre.addProtocol('mapbox', async ({ url }) => {
    const [name, ...path] = url.slice('mapbox://'.length).split('/');
    const [z = 0, x = 0, y = 0] = path.map(Number);
    switch (name) {
      case 'mapbox.mapbox-terrain-dem-v1':
        return { data: { tiles: ['mapbox://elevation/{z}/{x}/{y}'], ...TERRAIN_ZOOMS } };
      case 'mapbox.mapbox-terrain-v2':
        return { data: { tiles: ['mapbox://terrain/{z}/{x}/{y}'], ...TERRAIN_ZOOMS } };
      case 'elevation':
        return { data: await renderElevationTile({ z, x, y }) };
      case 'terrain':
        return { data: renderTerrainTile({ z, x, y }) };
      case 'empty':
        return { data: new ArrayBuffer(0) };
      case 'places':
        return { data: await fetchPlaceTileJson(apiUrl, path[0] ?? '') };
      default:
        throw new Error(`The preview has no stand-in for url ${url}`);
    }
  });
}
