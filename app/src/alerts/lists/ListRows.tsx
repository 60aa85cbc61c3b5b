import type { ClaimGroup, Release } from '@mining-claims/core/alerts/claim-lists';
import {
  formatArea,
  formatDistance,
  type UnitSystem,
} from '@mining-claims/core/text/format-measure';
import { formatCount, formatNumber } from '@mining-claims/core/text/format-number';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { useAtomValue } from 'jotai';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import type { ReactNode } from 'react';
import { useMapPanels } from '../../map/map-panels';
import { unitsAtom } from '../../settings/preferences';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { DaysWell } from '../DaysWell';
import { formatNearDate, formatPastDate, joinParts } from '../format-alert-text';

function describeGround(ground: ClaimGroup | Release, units: UnitSystem): string {
  return joinParts(
    formatArea(ground.areaHectares, units),
    ground.tenureRight !== 'mineral' && ground.tenureRight,
    ground.distanceMetres !== null && `${formatDistance(ground.distanceMetres, units)} away`,
  );
}

function Detail({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

export function ClaimGroupRow({
  group,
  today,
}: {
  group: ClaimGroup;
  today: CalendarDate;
}): ReactNode {
  const { tenureId, expiresAt, claimCount } = group;
  const { openPanel } = useMapPanels();
  const units = useAtomValue(unitsAtom);
  const dueText = `${expiresAt < today ? 'Was due' : 'Due'} ${formatNearDate(expiresAt, today)}`;
  return (
    <ListRow
      leading={<DaysWell claim={{ kind: 'claim', expiresAt, removedAt: null }} today={today} />}
      title={claimCount === 1 ? tenureId : `${formatNumber(claimCount)} adjoining claims`}
      subtitle={group.holder}
      onPress={() =>
        claimCount === 1
          ? openPanel('Claim', { tenureId })
          : openPanel('ClaimGroup', { tenureId, expiresAt })
      }
    >
      <Detail text={joinParts(dueText, describeGround(group, units))} />
    </ListRow>
  );
}

export function ReleaseRow({
  release,
  today,
}: {
  release: Release;
  today: CalendarDate;
}): ReactNode {
  const { tenureId, lapsedAt, cellCount, restakedCellCount } = release;
  const { openPanel } = useMapPanels();
  const units = useAtomValue(unitsAtom);
  const isRestaked = restakedCellCount === cellCount;
  return (
    <ListRow
      icon={Grid2x2}
      tone={isRestaked ? 'neutral' : 'primary'}
      title={`${formatCount(cellCount, 'cell')} of ${tenureId}`}
      subtitle={release.holder}
      onPress={() => openPanel('LapsedGround', { tenureId, lapsedAt })}
    >
      <Detail
        text={joinParts(
          `Lapsed ${formatPastDate(lapsedAt, today)}`,
          describeGround(release, units),
        )}
      />
      {restakedCellCount > 0 && (
        <Row style={{ paddingTop: SPACING.xs }}>
          <Badge label={isRestaked ? 'Staked again' : `${restakedCellCount} staked again`} />
        </Row>
      )}
    </ListRow>
  );
}
