import type { MapViewComponent } from '@mining-claims/app/src/platform/map-view';
import type * as MapLibre from 'maplibre-gl';
import { MapLibreMapView } from './MapLibreMapView';

const MAPLIBRE_URL = '/vendor/maplibre-gl.mjs';

/** Loads MapLibre as a file, since transforming it would be a large part of Metro's first build. */
export async function loadMapView(): Promise<MapViewComponent> {
  const maplibre: typeof MapLibre = await import(/* @metro-ignore */ MAPLIBRE_URL);
  maplibre.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  return (props) => <MapLibreMapView {...props} maplibre={maplibre} />;
}
