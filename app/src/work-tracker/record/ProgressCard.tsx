import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { formatMoney } from '@mining-claims/core/text/format-number';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/describe-error';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { isClaimNotFound, type WorkRecord } from '../use-work-record';
import { ClaimStatusBadge, WorkProgress } from '../WorkProgress';
import { RequirementSheet } from './RequirementSheet';

function describeBasis(record: WorkRecord): string {
  const { settings, estimate, periodStart, totals } = record;
  if (record.isPeriodUnknown) return 'This may include work that you have already filed.';
  const excessCents = totals.overheadCents - totals.creditedOverheadCents;
  const hasOverride = settings.requiredCents !== null;
  const estimateText = estimate
    ? `Estimate: ${estimate.basis}${estimate.isConfirmed ? '' : ', an unconfirmed rate'}.`
    : 'No estimate of the required work.';
  return [
    hasOverride ? 'Your own amount.' : estimateText,
    periodStart && `Counts work from ${formatDate(periodStart)}.`,
    excessCents > 0 && `Leaves out ${formatMoney(excessCents)} of overhead.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function LoadErrorNotice({
  record: { loadError, province, reload },
}: {
  record: WorkRecord;
}): ReactNode {
  if (!loadError) return null;
  if (isClaimNotFound(loadError))
    return (
      <Notice
        message={`This number isn’t in the ${PROVINCES[province].name} data, so its due date is unknown. You can still log work.`}
      />
    );
  return (
    <Notice
      title="Couldn’t load what this claim needs"
      message={describeError(loadError)}
      action={{ label: 'Retry', onPress: reload }}
    />
  );
}

/** The progress towards the due date, what it rests on, and the way to change that. */
export function ProgressCard({ record }: { record: WorkRecord }): ReactNode {
  const [isAdjusting, setIsAdjusting] = useState(false);
  const { facts, previousDueDate, periodEntries } = record;
  const openSheet = (): void => setIsAdjusting(true);
  if (record.isLoading) return <SkeletonBlock height={190} />;
  return (
    <Column gap="md">
      <Card>
        {facts && (
          <Row gap="sm" justify="space-between" isWrapping>
            <Text variant="caption" weight="semibold" color="textSecondary">
              {facts.expiresAt && !facts.removedAt
                ? `Work due ${formatDate(facts.expiresAt)}`
                : facts.typeLabel}
            </Text>
            <ClaimStatusBadge record={record} />
          </Row>
        )}
        <WorkProgress record={record} isLarge />
        <Divider />
        <Row gap="md" isWrapping>
          <Text variant="caption" color="textSecondary" style={styles.basis}>
            {describeBasis(record)}
          </Text>
          <Button
            label="Adjust"
            variant="secondary"
            style={styles.adjustButton}
            onPress={openSheet}
          />
        </Row>
      </Card>
      <LoadErrorNotice record={record} />
      {previousDueDate && (
        <Notice
          title={`The due date moved from ${formatDate(previousDueDate)}`}
          message="Work that you have filed can’t count again. Check the date that work counts from, and the amount."
          action={{ label: 'Review', onPress: openSheet }}
        />
      )}
      {periodEntries.some(({ isConflictCopy }) => isConflictCopy) && (
        <Notice message="An entry was edited on two phones. Delete one version. The second counts only after you open and save it." />
      )}
      {isAdjusting && <RequirementSheet record={record} onClose={() => setIsAdjusting(false)} />}
    </Column>
  );
}

// The text takes the free space of a shared line; the button fills a line of its own.
const styles = StyleSheet.create({
  basis: { flexGrow: 100, flexBasis: 200 },
  adjustButton: { flexGrow: 1 },
});
