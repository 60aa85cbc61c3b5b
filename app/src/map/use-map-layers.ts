import { listLayers } from '@mining-claims/core/layers/catalog';
import type { LayerList } from '@mining-claims/core/layers/layer-status';
import type { ProvinceConfig } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useIsPro } from '../account/entitlement';
import { getAllowedBaseMap } from '../layers/BaseMapPicker';
import {
  baseMapAtom,
  getLayerSetting,
  layerChoicesAtom,
  tenureRightFilterAtom,
} from '../layers/layer-settings';
import { MAPBOX_STYLE_URLS } from '../layers/style/base-style';
import {
  buildMapContent,
  getRemoteSource,
  type DrawnLayer,
} from '../layers/style/build-map-content';
import { useLayerList } from '../layers/use-layer-list';
import { canReadPacksAtom } from '../offline/pack-state';
import { useIsServerSlow } from '../offline/server-speed';
import { usePackMapData } from '../offline/use-pack-map-data';
import type { MapContent, Viewport } from '../platform/map-view';
import { useIsOnline } from '../state/services';
import { useToday } from '../state/use-today';
import { useTheme } from '../ui/theme';
import { forcedLayerIdsAtom } from './map-overlays';

export interface MapLayers {
  baseStyleUrl: string | null;
  content: MapContent;
  drawnLayers: DrawnLayer[];
  layerList: LayerList | undefined;
  isServerUnavailable: boolean;
  /** Set while the map draws from an offline pack. */
  packDate: CalendarDate | null;
  /** Fetches the current tile URLs, which also shows whether the server is reachable. */
  reloadLayerList(): void;
}

/** Decides what the map draws, and whether it comes from the server or from a pack. */
export function useMapLayers(province: ProvinceConfig, viewport: Viewport | null): MapLayers {
  const theme = useTheme();
  const today = useToday(province.code);
  const isPro = useIsPro();
  const choices = useAtomValue(layerChoicesAtom)[province.code];
  const forcedLayerIds = useAtomValue(forcedLayerIdsAtom);
  const rightFilter = useAtomValue(tenureRightFilterAtom);
  const baseMap = getAllowedBaseMap(useAtomValue(baseMapAtom), isPro);
  const { data: layerList, error, isValidating, mutate } = useLayerList(province.code);
  const isServerSlow = useIsServerSlow();
  const isServerUnavailable = !useIsOnline() || isServerSlow || error !== undefined;

  // What is on the phone stays readable while Pro cannot be verified.
  const canReadPacks = useAtomValue(canReadPacksAtom);
  const hasProLayers = isPro || (isServerUnavailable && canReadPacks);

  const visibleLayers = useMemo(
    () =>
      listLayers(province.code).filter(
        (layer) =>
          (hasProLayers || !layer.isPro) &&
          (getLayerSetting(layer, choices).isVisible || forcedLayerIds.includes(layer.id)),
      ),
    [province, hasProLayers, choices, forcedLayerIds],
  );
  const layerIds = useMemo(() => visibleLayers.map((layer) => layer.id), [visibleLayers]);
  const packData = usePackMapData({
    province: province.code,
    layerIds,
    viewport,
    isServerUnavailable,
  });

  // A `mapbox://` style that is not on the phone cannot load without a signal.
  const hasOwnBase = isServerUnavailable && packData !== null && !packData.hasMapboxArea;
  const mapboxSchemes = { streets: theme.scheme, satellite: 'dark', terrain: 'light' } as const;
  const scheme = hasOwnBase ? theme.scheme : mapboxSchemes[baseMap];
  const isOverImagery = !hasOwnBase && baseMap === 'satellite';

  const drawnLayers = useMemo(
    () =>
      visibleLayers.flatMap((layer) => {
        // Mapbox's styles have their own place names.
        if (layer.symbol.kind === 'labels' && !hasOwnBase) return [];
        const tileUrl = layerList?.layers.find(({ id }) => id === layer.id)?.tileUrl;
        const source =
          packData?.sourcesByLayerId[layer.id] ??
          (packData?.dataDate && isServerUnavailable ? null : getRemoteSource(layer, tileUrl));
        return source ? [{ layer, source, opacity: getLayerSetting(layer, choices).opacity }] : [];
      }),
    [visibleLayers, hasOwnBase, layerList, packData, isServerUnavailable, choices],
  );

  const content = useMemo(() => {
    const isFiltered = rightFilter !== null && province.tenureRights.includes(rightFilter);
    return buildMapContent({
      drawnLayers,
      hasOwnBase,
      scheme,
      isOverImagery,
      today,
      tenureRights: isFiltered ? [rightFilter] : province.tenureRights,
    });
  }, [drawnLayers, hasOwnBase, scheme, isOverImagery, today, rightFilter, province]);

  return {
    baseStyleUrl: hasOwnBase ? null : MAPBOX_STYLE_URLS[baseMap][theme.scheme],
    content,
    drawnLayers,
    layerList,
    isServerUnavailable,
    packDate: packData?.dataDate ?? null,
    reloadLayerList() {
      if (!isValidating) void mutate();
    },
  };
}
