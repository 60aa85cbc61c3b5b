import type * as MapLibre from 'maplibre-gl';

const MODULE_URL = '/vendor/maplibre-gl.mjs';

/** Loads MapLibre as a file, since transforming it would be a large part of Metro's first build. */
export async function loadMapLibre(): Promise<typeof MapLibre> {
  const maplibre: typeof MapLibre = await import(/* @metro-ignore */ MODULE_URL);
  maplibre.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  return maplibre;
}
