import { layerListSchema, type LayerList } from '@mining-claims/core/layers/layer-status';
import {
  provinceCodeSchema,
  type ProvinceCode,
} from '@mining-claims/core/provinces/province-config';
import { useAtom } from 'jotai';
import useSWR, { type SWRResponse } from 'swr';
import { z } from 'zod';
import { useGeodata } from '../api/use-api';
import { createPersistedAtom } from '../state/persisted-atom';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** The last lists received. Their tile URLs let the map draw its cached tiles without a signal. */
const lastLayerListsAtom = createPersistedAtom(
  'layer-lists',
  z.partialRecord(provinceCodeSchema, layerListSchema),
  {},
);

export function useLayerList(province: ProvinceCode): SWRResponse<LayerList> {
  const geodata = useGeodata();
  const [lastLayerLists, setLastLayerLists] = useAtom(lastLayerListsAtom);
  return useSWR(['layers', province], () => geodata.listLayers(province), {
    fallbackData: lastLayerLists[province],
    refreshInterval: REFRESH_INTERVAL_MS,
    onSuccess: (layerList: LayerList) =>
      void setLastLayerLists((lists) => ({ ...lists, [province]: layerList })),
  });
}
