import { formatCount, formatMoney, formatNumber } from '@mining-claims/core/text/format-number';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { isSameClaim, type ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import type { Worksheet } from '@mining-claims/core/work-tracker/worksheets/worksheet';
import { MAX_WORKSHEET_ENTRY_COUNT } from '@mining-claims/core/work-tracker/worksheets/worksheet-request';
import { useAtomValue, useStore } from 'jotai';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '../../account/entitlement';
import { ProLock } from '../../account/ProLock';
import { useIsOnline } from '../../state/services';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListRow, ValueRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { formatClaimTitle, useWorkRecord, type WorkRecord } from '../use-work-record';
import { entryDraftsAtom } from '../work-state';
import { HolderFields, useHolderForm } from './HolderFields';
import { describeWorksheetError, shareWorksheet } from './share-worksheet';

export type WorksheetParams = ClaimKey & { worksheetId: string };

/** Returns why no worksheet can be made now, in the user's words, or null. */
function findBlockingProblem(
  { periodEntries, isPeriodUnknown }: WorkRecord,
  isOnline: boolean,
): string | null {
  if (periodEntries.length === 0)
    return 'There is no work to report in this period. Add an entry first.';
  if (periodEntries.length > MAX_WORKSHEET_ENTRY_COUNT)
    return `A worksheet holds ${formatNumber(MAX_WORKSHEET_ENTRY_COUNT)} entries. Go back, press Adjust and count work from a later date.`;
  if (!isOnline) return 'Making the PDF needs a signal. Your entries are saved on this phone.';
  return isPeriodUnknown ? 'This claim’s work period didn’t load. Go back and press Retry.' : null;
}

function ContentSummary({
  record,
  worksheet,
}: {
  record: WorkRecord;
  worksheet: Worksheet;
}): ReactNode {
  const { periodEntries, periodStart, totals } = record;
  const draftCount = useAtomValue(entryDraftsAtom).filter((draft) =>
    isSameClaim(draft, record),
  ).length;
  const receiptCount = periodEntries.filter(({ photoIds }) => photoIds.length > 0).length;
  const periodSuffix = periodStart ? ` from ${formatDate(periodStart)}` : '';
  return (
    <>
      <Section>
        <ListRow icon={FileText} title={worksheet.subtitle} subtitle={formatClaimTitle(record)} />
        <ValueRow
          label="Work"
          value={formatCount(periodEntries.length, 'entry', 'entries') + periodSuffix}
        />
        {worksheet.includesReceipts && (
          <ValueRow label="With a receipt" value={`${receiptCount} of ${periodEntries.length}`} />
        )}
        <ValueRow label="Total" value={formatMoney(totals.creditedCents)} />
      </Section>
      {draftCount > 0 && (
        <Notice
          message={`${formatCount(draftCount, 'unsaved draft')} won’t be in the worksheet.`}
        />
      )}
    </>
  );
}

export function WorksheetScreen({
  route: { params },
}: {
  route: { params: WorksheetParams };
}): ReactNode {
  const store = useStore();
  const isPro = useIsPro();
  const record = useWorkRecord(params);
  const form = useHolderForm(params.province);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const blockingProblem = findBlockingProblem(record, useIsOnline());
  const worksheet = record.rules.worksheets.find(({ id }) => id === params.worksheetId);
  if (!worksheet) throw new Error(`${params.province} has no worksheetId ${params.worksheetId}`);

  const submit = form.handleSubmit(async (holder) => {
    setFailureMessage(null);
    await shareWorksheet(store, record, worksheet, holder).catch((error: unknown) =>
      setFailureMessage(describeWorksheetError(error)),
    );
  });

  const footer = (
    <Column gap="sm">
      {blockingProblem && <Notice tone="neutral" message={blockingProblem} />}
      {failureMessage && !blockingProblem && (
        <Notice tone="danger" title="No PDF was made" message={failureMessage} />
      )}
      <Button
        label="Make the PDF"
        icon={Share}
        isBusy={form.formState.isSubmitting}
        isDisabled={blockingProblem !== null || record.isLoading}
        onPress={() => void submit()}
      />
    </Column>
  );

  return (
    <Screen title={worksheet.name} footer={isPro && footer}>
      <ProLock feature="work-tracker">
        <ContentSummary record={record} worksheet={worksheet} />
        <HolderFields control={form.control} clientNumberLabel={record.rules.clientNumberLabel} />
      </ProLock>
    </Screen>
  );
}
