import type { Clock } from '@mining-claims/core/time/clock';
import type { Connectivity } from './connectivity';
import type { LocationService } from './location';
import type { MapViewComponent } from './map-view';
import type { SecureStorage } from './secure-storage';
import type { SettingsStorage } from './settings-storage';
import type { SystemService } from './system';
import type { PurchaseGateway } from './purchase-gateway';
import type { Sqlite } from './sqlite';
import type { FileStorage } from './file-storage';
import type { PhotoPicker } from './photo-picker';
import type { PushService } from './push';
import type { CalendarService } from './calendar';
import type { PackStorage } from './pack-storage';
import type { OfflineMaps } from './offline-maps';

/** Everything outside JavaScript that the app uses. An entry point builds it and passes it to `App`. */
export interface PlatformServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init?: RequestInit): Promise<Response>;
  clock: Clock;
  /** Null when the build has no Mapbox token. */
  MapView: MapViewComponent | null;
  connectivity: Connectivity;
  location: LocationService;
  system: SystemService;
  settingsStorage: SettingsStorage;
  secureStorage: SecureStorage;
  purchaseGateway: PurchaseGateway;
  sqlite: Sqlite;
  fileStorage: FileStorage;
  photoPicker: PhotoPicker;
  push: PushService;
  calendar: CalendarService;
  packStorage: PackStorage;
  offlineMaps: OfflineMaps;
}
