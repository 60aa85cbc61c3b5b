import { getErrorMessage, RowCountMismatchError } from '../sources/source-error';
import type { LayerImportResult } from './layer-import-result';

/** The source was read, but its data looks truncated or is not the layer's. */
export class ImportRejectedError extends Error {}

const MAX_DECREASE_PERCENT = 5;
/** A small source can lose all its rows and still change its layer by under 5%. */
export const MAX_SOURCE_DECREASE_PERCENT = 50;

/** Rejects a fall in the row count of more than `maxDecreasePercent`. `name` is for the message. */
export function assertRowCountStable(
  name: string,
  { previousRowCount, rowCount }: { previousRowCount: number; rowCount: number },
  maxDecreasePercent: number = MAX_DECREASE_PERCENT,
): void {
  if (100 * (previousRowCount - rowCount) <= maxDecreasePercent * previousRowCount) return;
  throw new ImportRejectedError(
    `The row count of ${name} fell from ${previousRowCount} to ${rowCount}, by more than ${maxDecreasePercent}%. If that is correct, import with --allow-row-count-decrease`,
  );
}

/** Counts the rows of a source that could not be read. */
export class BrokenRowCounter {
  count = 0;
  firstMessage: string | null = null;

  add(error: unknown, rowCount = 1): void {
    this.count += rowCount;
    if (rowCount > 0) this.firstMessage ??= getErrorMessage(error);
  }

  /** Most rows are broken when the source changed its format, or a file is another layer's. */
  assertMinority(rowCount: number): void {
    if (2 * this.count <= rowCount) return;
    throw new ImportRejectedError(
      `${this.count} of ${rowCount} rows cannot be read. The first: ${this.firstMessage}`,
    );
  }
}

/** Returns the part of a layer's result that reports `error`. */
export function describeFailure(
  error: unknown,
): Pick<LayerImportResult, 'status' | 'rowCount' | 'message'> {
  const isRejected = error instanceof ImportRejectedError || error instanceof RowCountMismatchError;
  return {
    status: isRejected ? 'rejected' : 'failed',
    rowCount: 0,
    message: getErrorMessage(error),
  };
}
