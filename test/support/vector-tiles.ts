import { VectorTile } from '@mapbox/vector-tile';
import { getTileAt } from '@mining-claims/core/tiles/tile-coordinates';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Pbf from 'pbf';

export async function getLayerStatus(server, layerId, province = 'ON') {
  const response = await server.inject(`/provinces/${province}/layers`);
  return response.json().layers.find((layer) => layer.id === layerId);
}

export function formatTilePath(tileUrl, { z, x, y }) {
  return new URL(tileUrl.replace('{z}', z).replace('{x}', x).replace('{y}', y)).pathname;
}

/** Decodes the layer that is named in `tileUrl` into GeoJSON features. An empty tile has none. */
export async function fetchTileFeatures(server, tileUrl, tile, headers = {}) {
  const response = await server.inject({ url: formatTilePath(tileUrl, tile), headers });
  if (response.statusCode === 204) return [];
  if (response.statusCode !== 200) throw new Error(`HTTP ${response.statusCode}: ${response.body}`);
  // Pbf ignores the byte offset of a pooled Buffer when it reads a double, so it gets a copy.
  const layer = new VectorTile(new Pbf(new Uint8Array(response.rawPayload))).layers[
    tileUrl.split('/').at(-5)
  ];
  return Array.from({ length: layer.length }, (_, index) =>
    layer.feature(index).toGeoJSON(tile.x, tile.y, tile.z),
  );
}

/** Returns the properties of the areas in `features` that contain `position`. */
export function listPropertiesAt(features, position) {
  return features
    .filter(({ geometry }) => geometry.type.endsWith('Polygon'))
    .filter((feature) => booleanPointInPolygon(position, feature))
    .map((feature) => ({ ...feature.properties }));
}

/** Returns the properties of the areas that a map at `zoom` draws at `position`. */
export async function fetchPropertiesAt(server, tileUrl, position, zoom) {
  const features = await fetchTileFeatures(server, tileUrl, getTileAt(position, zoom));
  return listPropertiesAt(features, position);
}
