import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { groupClaimsSchema, type GroupClaims } from '@mining-claims/core/alerts/claim-lists';
import { listPolygons } from '@mining-claims/core/geometry/types';
import { formatCount, formatNumber } from '@mining-claims/core/text/format-number';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { useMemo, type ReactNode } from 'react';
import { QueryView } from '../../api/QueryView';
import { useMapPanels } from '../../map/map-panels';
import { MapSheet } from '../../map/MapSheet';
import { useRecordOnMap } from '../../records/use-record-on-map';
import { useProvince } from '../../state/province';
import { useToday } from '../../state/use-today';
import { ListItemFrame } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Footnote } from '../../ui/Notice';
import { SPACING } from '../../ui/theme';
import { DaysWell } from '../DaysWell';
import { describeClaimDate, joinParts } from '../format-alert-text';
import { useAlertQuery } from '../use-alert-query';

/** The claims of an alert, or of a row of the expiring list. */
export type ClaimGroupParams = { alertId: number } | { tenureId: string; expiresAt: CalendarDate };

function GroupClaimList({ group: { claims, claimCount } }: { group: GroupClaims }): ReactNode {
  const today = useToday(useProvince().code);
  const { pushPanel } = useMapPanels();
  const outline = useMemo(
    () => ({
      type: 'MultiPolygon' as const,
      coordinates: claims.flatMap((claim) => listPolygons(claim.geometry)),
    }),
    [claims],
  );
  useRecordOnMap(outline, {});
  return (
    <BottomSheetFlatList<GroupClaims['claims'][number]>
      data={claims}
      keyExtractor={(claim) => claim.tenureId}
      renderItem={({ item, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === claims.length - 1}>
          <ListRow
            leading={<DaysWell claim={item} today={today} />}
            title={item.tenureId}
            subtitle={joinParts(describeClaimDate(item, today), item.holder)}
            onPress={() => pushPanel('Claim', { tenureId: item.tenureId })}
          />
        </ListItemFrame>
      )}
      ListFooterComponent={
        <Footnote>
          {claimCount > claims.length && `Showing the first ${formatNumber(claims.length)}. `}
          Open a claim to watch it or to see its record.
        </Footnote>
      }
      ListFooterComponentStyle={{ paddingVertical: SPACING.lg }}
    />
  );
}

export function ClaimGroupPanel({ params }: { params: ClaimGroupParams }): ReactNode {
  const { code, name } = useProvince();
  const isAlert = 'alertId' in params;
  const query = useAlertQuery(
    isAlert
      ? `/alerts/${params.alertId}/claims`
      : `/provinces/${code}/claim-groups/${params.expiresAt}/${encodeURIComponent(params.tenureId)}`,
    groupClaimsSchema,
  );
  return (
    <MapSheet
      eyebrow={`${isAlert ? 'Watched' : 'Adjoining, with one date'} · ${name}`}
      title={query.data ? formatCount(query.data.claimCount, 'claim') : 'Claims'}
      heightFraction={0.5}
      isScrollable={!query.data}
    >
      <QueryView query={query}>{(group) => <GroupClaimList group={group} />}</QueryView>
    </MapSheet>
  );
}
