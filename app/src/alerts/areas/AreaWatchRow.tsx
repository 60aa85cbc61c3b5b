import type { AreaWatch } from '@mining-claims/core/alerts/area-watch';
import { EXPIRING_SOON_DAYS } from '@mining-claims/core/claims/claim-status';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useAtomValue } from 'jotai';
import Pentagon from 'lucide-react-native/icons/pentagon';
import type { ReactNode } from 'react';
import { useMapPanels } from '../../map/map-panels';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { ListRow } from '../../ui/ListRow';
import { formatLargeArea, joinParts } from '../format-alert-text';

/** `onPress` replaces opening the area on the map. */
export function AreaWatchRow({ area, onPress }: { area: AreaWatch; onPress?(): void }): ReactNode {
  const units = useAtomValue(unitsAtom);
  const { openPanel } = useMapPanels();
  const isInOtherProvince = useProvince().code !== area.province;
  return (
    <ListRow
      icon={Pentagon}
      title={area.name}
      subtitle={joinParts(
        isInOtherProvince && PROVINCES[area.province].name,
        formatLargeArea(area.areaHectares, units),
        area.dueClaimCount > 0
          ? `${formatCount(area.dueClaimCount, 'claim')} due in ${EXPIRING_SOON_DAYS} days`
          : 'nothing due soon',
      )}
      onPress={onPress ?? (() => openPanel('AreaWatch', { areaWatchId: area.id }, area.province))}
    />
  );
}
