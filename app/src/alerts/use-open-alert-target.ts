import type { AlertTarget } from '@mining-claims/core/alerts/push';
import { useNavigation } from '@react-navigation/native';
import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { useMapPanels } from '../map/map-panels';

/** The selected segment of the Alerts tab. */
export const alertsSegmentAtom = atom<'expiring' | 'released' | 'watched'>('watched');

export function useOpenAlertTarget(): (target: AlertTarget) => void {
  const navigation = useNavigation();
  const { openPanel } = useMapPanels();
  const setSegment = useSetAtom(alertsSegmentAtom);
  return useCallback(
    (target) => {
      switch (target.type) {
        case 'claim':
          return openPanel('Claim', { tenureId: target.tenureId }, target.province);
        case 'claims':
          return openPanel('ClaimGroup', { alertId: target.alertId }, target.province);
        case 'ledger': {
          const { areaWatchId, lapsedAt } = target;
          return openPanel('LapsedGround', { areaWatchId, lapsedAt }, target.province);
        }
        case 'watches':
          setSegment('watched');
          return navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
      }
    },
    [navigation, openPanel, setSegment],
  );
}
