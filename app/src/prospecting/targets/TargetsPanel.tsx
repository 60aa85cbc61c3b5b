import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { hasTargets } from '@mining-claims/core/targets/target';
import TargetIcon from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useIsPro } from '../../account/entitlement';
import { ProLock } from '../../account/ProLock';
import { useMapPanels } from '../../map/map-panels';
import { MapSheet } from '../../map/MapSheet';
import { useProvince } from '../../state/province';
import { StateView } from '../../ui/StateView';
import { TargetList } from './TargetList';

const COVERED_PROVINCE_NAMES = PROVINCE_CODES.filter(hasTargets)
  .map((code) => PROVINCES[code].name)
  .join(' and ');

export function TargetsPanel(): ReactNode {
  const { code, name } = useProvince();
  const { closePanel } = useMapPanels();
  const isPro = useIsPro();
  const isAvailable = hasTargets(code);
  return (
    <MapSheet title="Targets" eyebrow={name} isScrollable={!isAvailable || !isPro}>
      {isAvailable ? (
        <ProLock feature="targets">
          <TargetList />
        </ProLock>
      ) : (
        <StateView
          icon={TargetIcon}
          tone="neutral"
          title="Targets are not available for this province"
          message={`They cover ${COVERED_PROVINCE_NAMES}. You can still open any claim in ${name} and assess it.`}
          action={{ label: 'Back to the map', onPress: closePanel }}
        />
      )}
    </MapSheet>
  );
}
