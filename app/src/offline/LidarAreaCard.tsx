import { LIDAR_LAYER_ID, measureSquareKm } from '@mining-claims/core/packs/lidar-area';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { useUpdateLayer } from '../layers/layer-settings';
import { useMapCamera } from '../map/map-camera';
import { useMapPanels } from '../map/map-panels';
import { unitsAtom } from '../settings/preferences';
import { currentProvinceAtom } from '../state/province';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconWell } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DeleteButton } from './DeleteButton';
import { formatByteCount, formatSquareKm } from './describe-download';
import { DownloadControls } from './DownloadControls';
import { deleteArea, startAreaDownload } from './lidar-download';
import type { LidarArea } from './pack-state';

function describeContents({ tilePath, includesBaseMaps }: LidarArea): string {
  if (tilePath === null) return 'Base maps';
  return includesBaseMaps ? 'LiDAR and base maps' : 'LiDAR';
}

export function LidarAreaCard({ area }: { area: LidarArea }): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const camera = useMapCamera();
  const { closeAllPanels } = useMapPanels();
  const updateLayer = useUpdateLayer();
  const units = useAtomValue(unitsAtom);
  const byteCount = area.tileByteCount + area.baseMapByteCount;

  function showOnMap(): void {
    void store.set(currentProvinceAtom, area.province);
    if (area.tilePath !== null) updateLayer(area.province, LIDAR_LAYER_ID, { isVisible: true });
    closeAllPanels();
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
    camera.showBounds(area.bounds);
  }

  return (
    <Card>
      <Row gap="md">
        <IconWell icon={Mountain} tone={area.isReady ? 'primary' : 'neutral'} />
        <Column isFlexible>
          <Text role="heading" variant="headline">
            {area.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeContents(area)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatSquareKm(measureSquareKm(area.bounds), units)}
            {area.isReady && ` · ${formatByteCount(byteCount)}`}
          </Text>
        </Column>
        <DeleteButton subject={area.name} onDelete={() => deleteArea(store, area)} />
      </Row>
      {area.isReady ? (
        <Button variant="secondary" icon={MapPin} label="Show on map" onPress={showOnMap} />
      ) : (
        <DownloadControls
          downloadId={area.id}
          subject={area.name}
          onResume={() => startAreaDownload(store, area.id)}
        />
      )}
    </Card>
  );
}
