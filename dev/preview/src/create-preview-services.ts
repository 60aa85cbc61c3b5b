import type { PlatformServices } from '@mining-claims/app/src/platform/platform-services';
import { createElement } from 'react';
import { createBaseStandIns, type BaseStandIns } from '../../stand-ins/create-base-stand-ins';
import { createDevClock } from '../../stand-ins/dev-clock';
import { createFakeClock } from '../../stand-ins/fake-clock';
import { createKeyValueStorage } from '../../stand-ins/key-value-storage';
import { browserFileStorage } from './browser-file-storage';
import { createBrowserPackStorage } from './browser-pack-storage';
import { createBrowserPhotoPicker } from './browser-photo-picker';
import { createBrowserSqlite } from './browser-sqlite';
import { browserSystem } from './browser-system';
import { loadMapLibre } from './load-maplibre';
import { MapLibreMapView } from './MapLibreMapView';
import { addSampleMapboxProtocol } from './sample-mapbox/protocol';

declare global {
  interface Window {
    /** Lets a developer's console or a screenshot scene steer the stand-ins. */
    standIns: BaseStandIns;
  }
}

/** The page's query string may set `api` (the server's origin), `now` (a fixed instant) and `offline`. */
export async function createPreviewServices(): Promise<PlatformServices> {
  const query = new URLSearchParams(location.search);
  const fixedInstant = query.get('now');
  const apiUrl = query.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
  const clock = fixedInstant ? createFakeClock(fixedInstant) : createDevClock(apiUrl);
  const standIns = createBaseStandIns(apiUrl, clock, (url, init) => fetch(url, init));
  standIns.connectivity.update({ isOnline: !query.has('offline') });
  addEventListener('online', () => standIns.connectivity.update({ isOnline: true }));
  addEventListener('offline', () => standIns.connectivity.update({ isOnline: false }));
  window.standIns = standIns;

  const maplibre = await loadMapLibre();
  addSampleMapboxProtocol(maplibre, apiUrl);
  const storage = createKeyValueStorage(localStorage);
  return {
    ...standIns,
    MapView: (props) => createElement(MapLibreMapView, { ...props, maplibre }),
    system: browserSystem,
    settingsStorage: storage,
    secureStorage: storage,
    sqlite: createBrowserSqlite(),
    fileStorage: browserFileStorage,
    photoPicker: createBrowserPhotoPicker(),
    packStorage: createBrowserPackStorage(maplibre),
  };
}
