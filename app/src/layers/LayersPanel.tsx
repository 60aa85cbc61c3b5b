import { listLayers } from '@mining-claims/core/layers/catalog';
import {
  LAYER_GROUPS,
  LAYER_PRESETS,
  type LayerDefinition,
  type LayerGroup,
  type LayerPreset,
} from '@mining-claims/core/layers/layer-definition';
import type { LayerStatus } from '@mining-claims/core/layers/layer-status';
import { LIDAR_LAYER_ID } from '@mining-claims/core/packs/lidar-area';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useIsPro } from '../account/entitlement';
import { useProGate } from '../account/use-pro-gate';
import { useViewport } from '../map/map-camera';
import { MapSheet } from '../map/MapSheet';
import { canReadPacksAtom, lidarAreasAtom } from '../offline/pack-state';
import { useProvince } from '../state/province';
import { useIsOnline } from '../state/services';
import { useToday } from '../state/use-today';
import { Section } from '../ui/Card';
import { Chip, ChipRow } from '../ui/Chip';
import { Column } from '../ui/Stack';
import { BaseMapPicker } from './BaseMapPicker';
import { describeUpdateDay } from './describe-update';
import { applyPreset, getLayerSetting, layerChoicesAtom, useUpdateLayer } from './layer-settings';
import { LayerRow } from './LayerRow';
import { useLayerList } from './use-layer-list';

const GROUP_NAMES: Record<LayerGroup, string> = {
  tenure: 'Tenure',
  geology: 'Geology',
  geochemistry: 'Geochemistry',
  geophysics: 'Geophysics',
  historic: 'Historic',
  'land-status': 'Land status',
};
const PRESET_NAMES: Record<LayerPreset, string> = {
  staking: 'Staking',
  geology: 'Geology',
  field: 'Field',
};

function describeLimitation(
  status: LayerStatus | undefined,
  isReachable: boolean,
  needsZoom: boolean,
): string | null {
  if (status?.offlineCapable === false && !isReachable) return 'Needs connection';
  if (status?.hasData === false) return 'No data yet';
  return needsZoom ? 'Zoom in to see' : null;
}

export function LayersPanel(): ReactNode {
  const province = useProvince().code;
  const today = useToday(province);
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const canReadPacks = useAtomValue(canReadPacksAtom);
  const hasLidarArea = useAtomValue(lidarAreasAtom).some((area) => area.province === province);
  const runWithPro = useProGate();
  const updateLayer = useUpdateLayer();
  const zoom = useViewport()?.zoom ?? 0;
  const statuses = useLayerList(province).data?.layers;
  const [choicesByProvince, setChoices] = useAtom(layerChoicesAtom);
  const choices = choicesByProvince[province];
  const layers = listLayers(province).filter((layer) => layer.symbol.kind !== 'labels');
  const isUnlocked = (layer: LayerDefinition): boolean =>
    isPro || !layer.isPro || (!isOnline && canReadPacks);
  const isOn = (layer: LayerDefinition): boolean =>
    isUnlocked(layer) && getLayerSetting(layer, choices).isVisible;

  function renderLayer(layer: LayerDefinition): ReactNode {
    const status = statuses?.find(({ id }) => id === layer.id);
    return (
      <LayerRow
        key={layer.id}
        layer={layer}
        setting={getLayerSetting(layer, choices)}
        limitation={describeLimitation(
          status,
          isOnline || (hasLidarArea && layer.id === LIDAR_LAYER_ID),
          isOn(layer) && zoom < layer.minZoom,
        )}
        updateDay={status?.updatedAt ? describeUpdateDay(province, status.updatedAt, today) : null}
        isLocked={!isUnlocked(layer)}
        onChange={(change) => updateLayer(province, layer.id, change)}
        onUnlock={() =>
          runWithPro('layers', () => updateLayer(province, layer.id, { isVisible: true }))
        }
      />
    );
  }

  return (
    <MapSheet title="Layers" heightFraction={0.72}>
      <Column gap="xs">
        <BaseMapPicker />
        <ChipRow>
          {LAYER_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={`${PRESET_NAMES[preset]} view`}
              isSelected={layers
                .filter(isUnlocked)
                .every((layer) => isOn(layer) === layer.presets.includes(preset))}
              onPress={() =>
                void setChoices({
                  ...choicesByProvince,
                  [province]: applyPreset(layers, choices, preset),
                })
              }
            />
          ))}
        </ChipRow>
      </Column>
      {LAYER_GROUPS.map((group) => {
        const groupLayers = layers.filter((layer) => layer.group === group);
        const onCount = groupLayers.filter(isOn).length;
        return (
          <Section
            key={group}
            title={onCount > 0 ? `${GROUP_NAMES[group]} · ${onCount} on` : GROUP_NAMES[group]}
          >
            {groupLayers.map(renderLayer)}
          </Section>
        );
      })}
    </MapSheet>
  );
}
