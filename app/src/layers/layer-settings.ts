import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import {
  provinceCodeSchema,
  type ProvinceCode,
} from '@mining-claims/core/provinces/province-config';
import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { z } from 'zod';
import { createPersistedAtom } from '../state/persisted-atom';

const layerSettingSchema = z.object({ isVisible: z.boolean(), opacity: z.number().min(0).max(1) });
export type LayerSetting = z.infer<typeof layerSettingSchema>;

/** The user's changes to the catalog's defaults, by layer ID. */
export type LayerChoices = Record<string, Partial<LayerSetting>>;

export const layerChoicesAtom = createPersistedAtom<Partial<Record<ProvinceCode, LayerChoices>>>(
  'layer-choices',
  z.partialRecord(provinceCodeSchema, z.record(z.string(), layerSettingSchema.partial())),
  {},
);

export function getLayerSetting(
  layer: LayerDefinition,
  choices: LayerChoices | undefined,
): LayerSetting {
  return { isVisible: layer.isVisibleByDefault, opacity: 1, ...choices?.[layer.id] };
}

/** Returns a function that changes one layer's setting, as in `{ isVisible: true }`. */
export function useUpdateLayer(): (
  province: ProvinceCode,
  layerId: string,
  change: Partial<LayerSetting>,
) => void {
  const setChoices = useSetAtom(layerChoicesAtom);
  return useCallback(
    (province, layerId, change) =>
      void setChoices((choices) => ({
        ...choices,
        [province]: {
          ...choices[province],
          [layerId]: { ...choices[province]?.[layerId], ...change },
        },
      })),
    [setChoices],
  );
}
