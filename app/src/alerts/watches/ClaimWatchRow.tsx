import { RENEWAL_PENDING_STATUS, type ClaimWatch } from '@mining-claims/core/alerts/claim-watch';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMapPanels } from '../../map/map-panels';
import { useProvince } from '../../state/province';
import { useToday } from '../../state/use-today';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { DaysWell } from '../DaysWell';
import { describeClaimDate, joinParts } from '../format-alert-text';

interface ClaimWatchRowProps {
  watch: ClaimWatch;
  isCalendarSynced: boolean;
}

export function ClaimWatchRow({ watch, isCalendarSynced }: ClaimWatchRowProps): ReactNode {
  const { province, tenureId, removedAt } = watch;
  const { openPanel } = useMapPanels();
  const today = useToday(province);
  const isInOtherProvince = useProvince().code !== province;
  const hasEvent = isCalendarSynced && removedAt === null && watch.dueDate !== null;
  return (
    <ListRow
      leading={<DaysWell claim={watch} today={today} />}
      title={tenureId}
      subtitle={joinParts(
        describeClaimDate(watch, today),
        removedAt === null &&
          watch.registryStatus === RENEWAL_PENDING_STATUS &&
          RENEWAL_PENDING_STATUS,
        isInOtherProvince && PROVINCES[province].name,
        watch.holder,
      )}
      trailing={
        hasEvent ? (
          <View role="img" aria-label="In your calendar">
            <Icon icon={CalendarCheck} size={18} color="textSecondary" />
          </View>
        ) : undefined
      }
      onPress={() => openPanel('Claim', { tenureId }, province)}
    />
  );
}
