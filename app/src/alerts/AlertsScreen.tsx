import { useFocusEffect } from '@react-navigation/native';
import { useAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';
import { useIsPro } from '../account/entitlement';
import { ProLock } from '../account/ProLock';
import { useProvince } from '../state/province';
import { IconButton } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useStartAreaWatch } from './areas/use-start-area-watch';
import { ProvinceLists } from './lists/ProvinceLists';
import { useRefreshAlertQueries } from './use-alert-query';
import { alertsSegmentAtom } from './use-open-alert-target';
import { WatchedSegment } from './watches/WatchedSegment';

const SEGMENTS = [
  { value: 'expiring', label: 'Expiring' },
  { value: 'released', label: 'Released' },
  { value: 'watched', label: 'Watched' },
] as const;

export function AlertsScreen(): ReactNode {
  const [segment, setSegment] = useAtom(alertsSegmentAtom);
  const { code } = useProvince();
  const hasVirtualisedList = useIsPro() && segment !== 'watched';
  const startAreaWatch = useStartAreaWatch();
  const refreshQueries = useRefreshAlertQueries();
  useFocusEffect(useCallback(() => void refreshQueries(), [refreshQueries]));

  return (
    <Screen
      title="Alerts"
      variant="tab"
      isScrollable={!hasVirtualisedList}
      onRefresh={refreshQueries}
      headerAction={
        <IconButton icon={Plus} label="Watch an area" isFilled onPress={startAreaWatch} />
      }
    >
      <SegmentedControl label="List" options={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'watched' ? (
        <WatchedSegment />
      ) : (
        <ProLock feature="expiring">
          <ProvinceLists key={code} segment={segment} />
        </ProLock>
      )}
    </Screen>
  );
}
