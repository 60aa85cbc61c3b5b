import { tenureRightSchema } from '@mining-claims/core/claims/claim';
import type { LayerDefinition, LayerPreset } from '@mining-claims/core/layers/layer-definition';
import {
  provinceCodeSchema,
  type ProvinceCode,
} from '@mining-claims/core/provinces/province-config';
import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { z } from 'zod';
import { createPersistedAtom } from '../state/persisted-atom';
import { BASE_MAPS } from './style/base-style';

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

export const baseMapAtom = createPersistedAtom('base-map', z.enum(BASE_MAPS), 'streets');

/** Narrows the claims to one right, in a province that has several. Null shows them all. */
export const tenureRightFilterAtom = createPersistedAtom(
  'tenure-right-filter',
  tenureRightSchema.nullable(),
  null,
);

/** Returns choices that show exactly the layers of `preset`, at the opacities that the user has set. */
export function applyPreset(
  layers: readonly LayerDefinition[],
  choices: LayerChoices | undefined,
  preset: LayerPreset,
): LayerChoices {
  return Object.fromEntries(
    layers.map((layer) => [
      layer.id,
      { ...choices?.[layer.id], isVisible: layer.presets.includes(preset) },
    ]),
  );
}
