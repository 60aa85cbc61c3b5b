import { getPointBounds, intersectsBounds } from '@mining-claims/core/geometry/bounds';
import type { Bounds } from '@mining-claims/core/geometry/types';
import { listLayers } from '@mining-claims/core/layers/catalog';
import { LIDAR_LAYER_ID } from '@mining-claims/core/packs/lidar-area';
import type { Pack } from '@mining-claims/core/packs/pack';
import { queryViewport } from '@mining-claims/core/packs/viewport';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useState } from 'react';
import { getRemoteSource } from '../layers/style/build-map-content';
import type { MapSource, Viewport } from '../platform/map-view';
import { useServices } from '../state/services';
import { useToday } from '../state/use-today';
import { getLidarFileTemplate } from './lidar-download';
import { MIN_BASE_MAP_ZOOM } from './map-regions';
import { canReadPacksAtom, lidarAreasAtom, readablePacksAtom } from './pack-state';
import { useUnloadedGroundOverlay } from './use-unloaded-ground-overlay';

type Sources = Record<string, MapSource>;

export interface PackMapData {
  /** GeoJSON sources with the properties of the vector tiles, or local raster sources. */
  sourcesByLayerId: Sources;
  /** The date of the pack's claims. Null when no claims are drawn from a pack. */
  dataDate: CalendarDate | null;
  /** True when Mapbox's base map has been downloaded for the viewport. */
  hasMapboxArea: boolean;
}

export interface PackMapRequest {
  province: ProvinceCode;
  layerIds: string[];
  /** Where the camera last came to rest. */
  viewport: Viewport | null;
  /** True when the phone is offline, or the server is slow or failing. */
  isServerUnavailable: boolean;
}

/** Data is read this far past each edge, as a share of the viewport, so that a short pan shows no gap. */
const VIEWPORT_MARGIN = 0.25;
/** Web Mercator ends here. */
const MAX_LAT = 85;

function addMargin([west, south, east, north]: Bounds): Bounds {
  const lonMargin = (east - west) * VIEWPORT_MARGIN;
  const latMargin = (north - south) * VIEWPORT_MARGIN;
  return [
    Math.max(west - lonMargin, -180),
    Math.max(south - latMargin, -MAX_LAT),
    Math.min(east + lonMargin, 180),
    Math.min(north + latMargin, MAX_LAT),
  ];
}

/** Keeps the previous sources until the next are read. Null before the first read or after a failure. */
function useViewportSources(
  pack: Pack | undefined,
  { province, layerIds, viewport }: PackMapRequest,
): Sources | null {
  const today = useToday(province);
  const [result, setResult] = useState<{ pack: Pack; sources: Sources; bounds: Bounds } | null>(
    null,
  );
  useEffect(() => {
    if (!pack || !viewport) return;
    let isCurrent = true;
    const request = { layerIds, bounds: addMargin(viewport.bounds), zoom: viewport.zoom, today };
    queryViewport(pack, request).then(
      (collections) => {
        // With the default tolerance, the renderer would drop the smallest closed ground.
        const entries = Object.entries(collections).map(([layerId, data]) => [
          layerId,
          { type: 'geojson', data, tolerance: 0 },
        ]);
        if (isCurrent)
          setResult({ pack, sources: Object.fromEntries(entries), bounds: request.bounds });
      },
      (error: unknown) => {
        if (!isCurrent) return;
        console.error(error);
        setResult(null);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [pack, layerIds, viewport, today]);
  const currentResult = result?.pack === pack ? result : null;
  useUnloadedGroundOverlay(currentResult?.bounds);
  return currentResult?.sources ?? null;
}

/** Returns the sources of the downloaded areas: LiDAR from files, and terrain from Mapbox's store. */
function buildAreaSources(
  province: ProvinceCode,
  lidarUrl: string | null,
  hasMapboxArea: boolean,
): Sources {
  const sources: Sources = {};
  for (const layer of listLayers(province)) {
    // Without a tile URL, only the layers that Mapbox hosts have a source.
    const isAvailable = layer.id === LIDAR_LAYER_ID || hasMapboxArea;
    const source = getRemoteSource(layer, layer.id === LIDAR_LAYER_ID ? lidarUrl : null);
    if (source && isAvailable) sources[layer.id] = source;
  }
  return sources;
}

/** Returns what the map draws from the phone, or null when it should use the server's tiles. */
export function usePackMapData(request: PackMapRequest): PackMapData | null {
  const { province, viewport, isServerUnavailable } = request;
  const { packStorage } = useServices();
  const isActive = useAtomValue(canReadPacksAtom) && isServerUnavailable;
  const openPack = useAtomValue(readablePacksAtom)[province];
  const pack = isActive ? openPack?.pack : undefined;
  const vectorSources = useViewportSources(pack, request);

  const areas = useAtomValue(lidarAreasAtom).filter(
    (area) => isActive && area.province === province,
  );
  const lidarUrl = areas.some(({ savedTileCount }) => savedTileCount > 0)
    ? `${packStorage.getDirectoryUri()}/${getLidarFileTemplate(province)}`
    : null;
  const hasMapboxArea =
    viewport !== null &&
    viewport.zoom >= MIN_BASE_MAP_ZOOM &&
    areas.some(
      ({ isReady, includesBaseMaps, bounds }) =>
        isReady && includesBaseMaps && intersectsBounds(bounds, getPointBounds(viewport.centre)),
    );
  const areaSources = useMemo(
    () => buildAreaSources(province, lidarUrl, hasMapboxArea),
    [province, lidarUrl, hasMapboxArea],
  );

  const hasData = pack !== undefined || areas.length > 0;
  const dataDate = pack && vectorSources ? pack.tenure.dataDate : null;
  return useMemo(
    () =>
      hasData
        ? { sourcesByLayerId: { ...vectorSources, ...areaSources }, dataDate, hasMapboxArea }
        : null,
    [hasData, vectorSources, areaSources, dataDate, hasMapboxArea],
  );
}
