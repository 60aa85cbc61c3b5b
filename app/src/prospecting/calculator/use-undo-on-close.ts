import type { TenureRight } from '@mining-claims/core/claims/claim';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useEffect, useRef } from 'react';
import { useMapPanels } from '../../map/map-panels';
import { useProvince } from '../../state/province';
import { useShowToast } from '../../ui/Toast';

/** When the calculator unmounts, shows a toast whose Undo reopens it on `cellKeys`, unless that is empty. */
export function useUndoOnClose(cellKeys: CellKey[], tenureRight: TenureRight): void {
  const { code: province } = useProvince();
  const { openPanel } = useMapPanels();
  const showToast = useShowToast();
  const offerUndoRef = useRef<() => void>(null);

  useEffect(() => {
    offerUndoRef.current = () => {
      if (cellKeys.length === 0) return;
      const params = { cellKeys, tenureRight, isRestored: true };
      showToast({
        message: `${formatCount(cellKeys.length, 'cell')} deselected`,
        action: { label: 'Undo', onPress: () => openPanel('Calculator', params, province) },
      });
    };
  });
  useEffect(() => () => offerUndoRef.current?.(), []);
}
