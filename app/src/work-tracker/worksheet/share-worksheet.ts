import { formatCount } from '@mining-claims/core/text/format-number';
import { isInPeriod, isSameClaim } from '@mining-claims/core/work-tracker/work-period';
import type { Worksheet } from '@mining-claims/core/work-tracker/worksheets/worksheet';
import type { Holder } from '@mining-claims/core/work-tracker/worksheets/worksheet-request';
import { describeError } from '../../api/describe-error';
import { apiAtom } from '../../api/use-api';
import { retrySync } from '../../saved-items/run-sync';
import { itemStateAtom, savedItemsAtom } from '../../saved-items/saved-item-state';
import { servicesAtom, type AppStore } from '../../state/services';
import type { WorkRecord } from '../use-work-record';

/** Hundreds of receipts make a file of tens of megabytes. */
const DOWNLOAD_TIMEOUT_MS = 300_000;

const MESSAGES_BY_CODE = {
  entries_not_synced: 'This phone and the server don’t have the same entries yet. Try again.',
  receipt_not_synced:
    'A receipt hasn’t uploaded yet. Open the app on the phone that took the photo, with a signal, then try again.',
  entry_conflict:
    'An entry has two versions. Open the one marked “Second version”, and save or delete it.',
};

class UnsyncedEntriesError extends Error {
  constructor(readonly entryCount: number) {
    super(`${entryCount} entries are still in the sync queue`);
  }
}

export function describeWorksheetError(error: unknown): string {
  if (!(error instanceof UnsyncedEntriesError)) return describeError(error, MESSAGES_BY_CODE);
  const entries = formatCount(error.entryCount, 'entry', 'entries');
  return `${entries} couldn’t sync, so the worksheet would be incomplete. Everything is saved on this phone. Check your signal and try again.`;
}

/** Syncs, downloads the PDF and opens the share sheet. Rejects when an entry or a receipt did not sync. */
export async function shareWorksheet(
  store: AppStore,
  record: Pick<WorkRecord, 'province' | 'tenureId' | 'periodStart' | 'today'>,
  worksheet: Worksheet,
  holder: Holder,
): Promise<void> {
  const { province, tenureId, periodStart, today } = record;
  await retrySync(store);
  const entryIds = store
    .get(savedItemsAtom)
    .filter(
      (item) =>
        item.kind === 'work-entry' && isSameClaim(item, record) && isInPeriod(item, periodStart),
    )
    .map(({ id }) => id);
  const unsyncedIds = entryIds.filter((id) => store.get(itemStateAtom)?.queue.has(id));
  if (unsyncedIds.length > 0) throw new UnsyncedEntriesError(unsyncedIds.length);

  const pdf = await store
    .get(apiAtom)
    .requestBytes(
      `/provinces/${province}/claims/${encodeURIComponent(tenureId)}/worksheets/${worksheet.id}`,
      {
        method: 'POST',
        body: { holder, periodStart, entryIds },
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      },
    );
  const { fileStorage, system } = store.get(servicesAtom);
  const fileName = `${worksheet.id}-${province}-${tenureId.replace(/\W/g, '-')}-${today}.pdf`;
  await system.shareFile({
    uri: await fileStorage.writeCacheFile(fileName, pdf),
    mimeType: 'application/pdf',
  });
}
