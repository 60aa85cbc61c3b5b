import { ApiError } from '@mining-claims/core/api/api-error';
import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import {
  isInPeriod,
  isSameClaim,
  type ClaimKey,
} from '@mining-claims/core/work-tracker/work-period';
import { computeTotals } from '@mining-claims/core/work-tracker/work-totals';
import type { WorksheetRequest } from '@mining-claims/core/work-tracker/worksheets/worksheet-request';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { findClaimRecord } from '../claims/claim-repository';
import type { Dependencies } from '../dependencies';
import { listWorkEntries, readReceipt } from '../saved-items/work-entries';
import { renderWorksheet, type Receipts } from './pdf/render-worksheet';

/** About 150 dots an inch on the page: legible, and 200 receipts still download on a phone. */
const RECEIPT_SIZE = {
  width: 1100,
  height: 1350,
  fit: 'inside',
  withoutEnlargement: true,
} as const;
const RECEIPT_JPEG_QUALITY = 65;
/** Leaves one of the four threads of Node's pool to other requests. */
const RECEIPT_CONCURRENCY = 3;

/** Shared by all requests of the process. Each queues only a few receipts at once, so none starves. */
const limitReceiptTask = pLimit(RECEIPT_CONCURRENCY);

export type WorksheetDependencies = Pick<Dependencies, 'database' | 'settings' | 'clock'>;

function assertEntriesMatch(entries: WorkEntry[], entryIds: string[]): void {
  const expectedIds = new Set(entryIds);
  if (entries.length !== expectedIds.size || entries.some(({ id }) => !expectedIds.has(id)))
    throw new ApiError(
      409,
      'entries_not_synced',
      `entryIds has ${expectedIds.size} IDs, which are not those of the ${entries.length} stored entries`,
    );
  const conflictCopy = entries.find(({ isConflictCopy }) => isConflictCopy);
  if (conflictCopy)
    throw new ApiError(
      409,
      'entry_conflict',
      `Entry ${conflictCopy.id} is an unresolved conflict copy`,
    );
}

async function loadReceipts(
  dependencies: WorksheetDependencies,
  userId: string,
  entries: WorkEntry[],
): Promise<Receipts> {
  async function loadReceipt(entry: WorkEntry): Promise<[string, Buffer]> {
    const jpeg = await readReceipt(dependencies, userId, entry);
    if (!jpeg)
      throw new ApiError(
        409,
        'receipt_not_synced',
        `The receipt of entry ${entry.id} is not uploaded`,
      );
    const image = sharp(jpeg, { failOn: 'truncated' }).autoOrient().resize(RECEIPT_SIZE);
    return [entry.id, await image.jpeg({ quality: RECEIPT_JPEG_QUALITY }).toBuffer()];
  }

  const entriesWithReceipts = entries.filter(({ photoIds }) => photoIds.length > 0);
  const receipts = await pLimit(RECEIPT_CONCURRENCY).map(entriesWithReceipts, (entry) =>
    limitReceiptTask(loadReceipt, entry),
  );
  return new Map(receipts);
}

/** Returns the PDF. Throws an `ApiError` rather than leave out an entry or a receipt. */
export async function createWorksheet(
  dependencies: WorksheetDependencies,
  userId: string,
  { worksheetId, ...claimKey }: ClaimKey & { worksheetId: string },
  { holder, periodStart, entryIds }: WorksheetRequest,
): Promise<Buffer> {
  const { database, clock } = dependencies;
  const { province, tenureId } = claimKey;
  const rules = WORK_RULES[province];
  const worksheet = rules.worksheets.find(({ id }) => id === worksheetId);
  if (!worksheet)
    throw new ApiError(404, 'worksheet_not_found', `${province} has no worksheetId ${worksheetId}`);

  const userEntries = await listWorkEntries(database, userId);
  const claimEntries = userEntries.filter((entry) => isSameClaim(entry, claimKey));
  const entries = claimEntries.filter((entry) => isInPeriod(entry, periodStart));
  assertEntriesMatch(entries, entryIds);

  const input = {
    ...claimKey,
    rules,
    claim: await findClaimRecord(database, province, tenureId),
    holder,
    periodStart,
    entries,
    earlierEntryCount: claimEntries.length - entries.length,
    totals: computeTotals(rules, entries),
  };
  const pendingReceipts = loadReceipts(
    dependencies,
    userId,
    worksheet.includesReceipts ? entries : [],
  );
  return renderWorksheet(worksheet, input, pendingReceipts, clock.getNow());
}
