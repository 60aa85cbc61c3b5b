import { setAccessToken } from '@rnmapbox/maps';
import type { PlatformServices } from '../platform-services';
import { nativeConnectivity } from './connectivity';
import { nativeLocation } from './location';
import { MapboxMapView } from './mapbox/MapboxMapView';
import { createNativeSecureStorage } from './secure-storage';
import { nativeSettingsStorage } from './settings-storage';
import { nativeSystem } from './system';
import { createNativePurchaseGateway } from './purchase-gateway';
import { createNativeSqlite } from './sqlite';
import { createNativeFileStorage } from './file-storage';
import { createNativePhotoPicker } from './photo-picker';
import { createNativePushService } from './push';
import { createNativeCalendarService } from './calendar';
import { createNativePackStorage } from './pack-storage';
import { createNativeOfflineMaps } from './offline-maps';

interface BuildSettings {
  apiUrl: string;
  mapboxToken: string | undefined;
}

export function createNativeServices({ apiUrl, mapboxToken }: BuildSettings): PlatformServices {
  // The native SDK needs a token even for the app's own base style.
  if (mapboxToken) void setAccessToken(mapboxToken);
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    clock: { getNow: () => new Date() },
    MapView: mapboxToken ? MapboxMapView : null,
    connectivity: nativeConnectivity,
    location: nativeLocation,
    system: nativeSystem,
    settingsStorage: nativeSettingsStorage,
    secureStorage: createNativeSecureStorage(),
    purchaseGateway: createNativePurchaseGateway(),
    sqlite: createNativeSqlite(),
    fileStorage: createNativeFileStorage(),
    photoPicker: createNativePhotoPicker(),
    push: createNativePushService(),
    calendar: createNativeCalendarService(),
    packStorage: createNativePackStorage(),
    offlineMaps: createNativeOfflineMaps(),
  };
}
