import type { Bounds } from '@mining-claims/core/geometry/types';
import {
  isWithinLidarLimit,
  LIDAR_COVERAGE_LAYER_ID,
  LIDAR_LAYER_ID,
  MAX_LIDAR_AREA_SQUARE_KM,
  measureSquareKm,
} from '@mining-claims/core/packs/lidar-area';
import type { UnitSystem } from '@mining-claims/core/text/format-measure';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { describeError } from '../api/describe-error';
import { useForcedLayers } from '../map/map-overlays';
import { useMapPanels } from '../map/map-panels';
import { MapToolBar, MapToolSheet, ToolTotals } from '../map/MapTool';
import { unitsAtom } from '../settings/preferences';
import { useProvince } from '../state/province';
import { useServices } from '../state/services';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Switch } from '../ui/Switch';
import { useShowToast } from '../ui/Toast';
import { formatByteCount, formatSquareKm } from './describe-download';
import { addArea } from './lidar-download';
import { isWithinMapboxLimit } from './map-regions';
import { lidarAreasAtom } from './pack-state';
import { useAreaEstimate, type AreaEstimate } from './use-area-estimate';
import { useAreaFrame } from './use-area-frame';
import { useDownloadGate } from './use-download-gate';

const SHOWN_LAYER_IDS = [LIDAR_LAYER_ID, LIDAR_COVERAGE_LAYER_ID];

const ESTIMATE_ERRORS = {
  lidar_area_outside_province: 'This area is outside the province.',
  lidar_unavailable: 'LiDAR isn’t available for this province.',
  raster_unavailable: 'The province’s LiDAR service isn’t answering. Try again later.',
};

function listTotals(
  bounds: Bounds | null,
  estimate: AreaEstimate | undefined,
  units: UnitSystem,
): Parameters<typeof ToolTotals>[0]['totals'] {
  const coverage = estimate?.coverageFraction ?? null;
  const hasImages = estimate !== undefined && coverage !== 0;
  return [
    { value: bounds ? formatSquareKm(measureSquareKm(bounds), units) : '–', label: 'area' },
    {
      value: coverage === null ? '–' : `${Math.round(100 * coverage)}%`,
      label: estimate && coverage === null ? 'coverage unknown' : 'LiDAR',
    },
    { value: hasImages ? formatByteCount(estimate.byteCount) : '–', label: 'est. size' },
  ];
}

export function LidarAreaPanel(): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const { system } = useServices();
  const { code: province } = useProvince();
  const units = useAtomValue(unitsAtom);
  const areas = useAtomValue(lidarAreasAtom);
  const showToast = useShowToast();
  const { closePanel } = useMapPanels();
  const { requestDownload, mobileDataSheet } = useDownloadGate();
  const [isBaseMapSwitchOn, setIsBaseMapSwitchOn] = useState(true);
  useForcedLayers(SHOWN_LAYER_IDS);

  const frameBounds = useAreaFrame();
  const bounds = frameBounds && isWithinLidarLimit(frameBounds) ? frameBounds : null;
  const { data: estimate, error, mutate } = useAreaEstimate(province, bounds);
  const hasMapboxRoom = bounds === null || isWithinMapboxLimit(areas, bounds);
  const includesBaseMaps = hasMapboxRoom && isBaseMapSwitchOn;
  const hasLidar = estimate?.coverageFraction !== 0;

  function downloadArea(): void {
    if (!bounds || !estimate) return;
    const area = {
      id: system.createUuid(),
      province,
      name: estimate.name,
      bounds,
      tilePath: hasLidar ? estimate.tilePath : null,
      includesBaseMaps,
    };
    const lidarSize = `${includesBaseMaps ? 'over' : 'about'} ${formatByteCount(estimate.byteCount)}`;
    requestDownload(hasLidar ? lidarSize : 'some', () => {
      addArea(store, area).catch(() => showToast({ message: 'Couldn’t save to this phone.' }));
      closePanel();
      navigation.navigate('OfflinePacks');
    });
  }

  return (
    <>
      <MapToolBar title="Move the map to frame an area" />
      <MapToolSheet
        footer={
          <Button
            icon={Download}
            label="Download this area"
            isBusy={bounds !== null && !estimate && !error}
            isDisabled={!estimate || !(hasLidar || includesBaseMaps)}
            onPress={downloadArea}
          />
        }
      >
        <ToolTotals totals={listTotals(frameBounds, estimate, units)} />
        {frameBounds && !bounds && (
          <Notice
            message={`Zoom in. The limit is ${formatSquareKm(MAX_LIDAR_AREA_SQUARE_KM, units)}.`}
          />
        )}
        {!hasLidar && <Notice message="No LiDAR has been flown here." />}
        {error && (
          <Notice
            message={describeError(error, ESTIMATE_ERRORS)}
            action={{ label: 'Retry', onPress: () => void mutate() }}
          />
        )}
        {bounds && !error && (
          <Section>
            <ListRow
              title="Roads, contours and satellite"
              subtitle={
                hasMapboxRoom
                  ? 'From Mapbox. Adds to the size.'
                  : 'Mapbox’s limit is reached. Delete an area first.'
              }
              trailing={
                <Switch
                  label="Include roads, contours and satellite"
                  isOn={includesBaseMaps}
                  isDisabled={!hasMapboxRoom}
                  onChange={setIsBaseMapSwitchOn}
                />
              }
            />
          </Section>
        )}
      </MapToolSheet>
      {mobileDataSheet}
    </>
  );
}
