import { getClaimStatus } from '@mining-claims/core/claims/claim-status';
import { formatMoney } from '@mining-claims/core/text/format-number';
import type { ReactNode } from 'react';
import { describeClaimStatus, STATUS_TONES } from '../claims/describe-claim';
import { Badge } from '../ui/Badge';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/theme';
import type { WorkRecord } from './use-work-record';

export function ClaimStatusBadge({ record: { facts, today } }: { record: WorkRecord }): ReactNode {
  if (!facts) return null;
  return (
    <Badge
      label={describeClaimStatus(facts, today)}
      tone={STATUS_TONES[getClaimStatus(facts, today)]}
    />
  );
}

/** Never says that the claim is safe: logged work keeps no claim until it is filed. */
function describeRemainder({ previousDueDate }: WorkRecord, remainingCents: number): string {
  if (previousDueDate) return 'Due date moved: review';
  return remainingCents > 0 ? `${formatMoney(remainingCents)} to go` : 'Enough logged to file';
}

interface WorkProgressProps {
  record: WorkRecord;
  isLarge?: boolean;
}

/** The credited work against the required amount, or alone when that is unknown. */
export function WorkProgress({ record, isLarge }: WorkProgressProps): ReactNode {
  const { requiredCents } = record;
  const { creditedCents } = record.totals;
  return (
    <Column gap="sm">
      <Row gap="sm" align="baseline" justify="space-between" isWrapping>
        <Row align="baseline" isWrapping style={{ columnGap: SPACING.sm }}>
          <Text variant={isLarge ? 'largeTitle' : 'headline'} isTabular>
            {formatMoney(creditedCents)}
          </Text>
          <Text variant={isLarge ? 'body' : 'caption'} color="textSecondary">
            {requiredCents === null ? 'logged' : `of ${formatMoney(requiredCents)}`}
          </Text>
        </Row>
        {requiredCents !== null && (
          <Text
            variant="caption"
            weight="semibold"
            color={record.previousDueDate ? 'warning' : 'primary'}
          >
            {describeRemainder(record, requiredCents - creditedCents)}
          </Text>
        )}
      </Row>
      {requiredCents !== null && (
        <ProgressBar
          label="Share of the required work"
          fraction={requiredCents === 0 ? 1 : creditedCents / requiredCents}
        />
      )}
    </Column>
  );
}
