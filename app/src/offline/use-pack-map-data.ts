import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { MapSource, Viewport } from '../platform/map-view';

export interface PackMapData {
  /** GeoJSON sources with the properties of the vector tiles, or local raster sources. */
  sourcesByLayerId: Record<string, MapSource>;
  /** The date of the pack's claims. */
  dataDate: CalendarDate;
  /** True when Mapbox's base map has been downloaded for the viewport. */
  hasMapboxArea: boolean;
}

export interface PackMapRequest {
  province: ProvinceCode;
  layerIds: string[];
  /** Where the camera last came to rest. */
  viewport: Viewport | null;
  /** True when the phone is offline or tiles are failing. */
  isServerUnavailable: boolean;
}

/** Returns what the map draws from the pack, or null when it should use the server's tiles. */
export const usePackMapData: (request: PackMapRequest) => PackMapData | null = () => null;
