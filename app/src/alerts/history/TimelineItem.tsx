import type { TitlePeriod } from '@mining-claims/core/alerts/staking-history';
import { formatNumber } from '@mining-claims/core/text/format-number';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createUseStyles, SPACING } from '../../ui/theme';
import { joinParts } from '../format-alert-text';

const END_REASON_LABELS: Record<NonNullable<TitlePeriod['endReason']>, string> = {
  removed: 'Left the registry',
  transferred: 'Transferred',
  reduced: 'Cells given up',
  cancelled: 'Cancelled',
  amalgamated: 'Amalgamated',
  leased: 'Converted to lease',
  unknown: 'Ended',
};

function describeDates({ fromDate, toDate, endReason }: TitlePeriod): string {
  if (fromDate === null) return toDate === null ? 'Dates not known' : `Until ${formatDate(toDate)}`;
  if (toDate !== null) return `${formatDate(fromDate)} to ${formatDate(toDate)}`;
  return `${endReason === null ? 'Since' : 'From'} ${formatDate(fromDate)}`;
}

interface TimelineNodeProps {
  isCurrent?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** Puts `children` beside a dot on the timeline's rail. */
export function TimelineNode({ isCurrent, isLast, children }: TimelineNodeProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.dot, isCurrent && styles.currentDot]} />
        {!isLast && <View style={styles.rail} />}
      </Column>
      <Column isFlexible gap="sm" style={!isLast && styles.spaced}>
        {children}
      </Column>
    </Row>
  );
}

interface TimelineItemProps {
  period: TitlePeriod;
  /** The number of cells that the history is of. */
  totalCellCount: number;
  isRightShown: boolean;
}

export function TimelineItem({
  period,
  totalCellCount,
  isRightShown,
}: TimelineItemProps): ReactNode {
  const { endReason, cellCount } = period;
  const styles = useStyles();
  const details = joinParts(
    period.holder,
    isRightShown && period.tenureRight,
    cellCount < totalCellCount &&
      `${formatNumber(cellCount)} of ${formatNumber(totalCellCount)} cells`,
  );
  return (
    <TimelineNode isCurrent={endReason === null}>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {describeDates(period)}
      </Text>
      <Card style={styles.card}>
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="headline">{period.tenureId}</Text>
          {endReason === null ? (
            <Badge tone="info" label="Held now" />
          ) : (
            <Badge label={END_REASON_LABELS[endReason]} />
          )}
        </Row>
        {details !== '' && <Text color="textSecondary">{details}</Text>}
      </Card>
    </TimelineNode>
  );
}

const useStyles = createUseStyles((colors) => ({
  dot: {
    width: 14,
    height: 14,
    marginVertical: 2,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  currentDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  rail: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: SPACING.lg },
  card: { gap: SPACING.xs, padding: 14 },
}));
