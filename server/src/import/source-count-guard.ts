import type { Database } from '../database/database';
import { assertRowCountStable, MAX_SOURCE_DECREASE_PERCENT } from './import-guard';
import type { SourceRowCountTable } from './tables';

export async function assertSourceCountsStable(
  database: Database,
  counts: SourceRowCountTable[],
): Promise<void> {
  const previousCounts = await database.selectFrom('sourceRowCounts').selectAll().execute();
  for (const { sourceId, rowCount } of counts) {
    const previousRowCount = previousCounts.find((row) => row.sourceId === sourceId)?.rowCount ?? 0;
    assertRowCountStable(sourceId, { previousRowCount, rowCount }, MAX_SOURCE_DECREASE_PERCENT);
  }
}

export async function recordSourceCounts(
  database: Database,
  counts: SourceRowCountTable[],
): Promise<void> {
  for (const count of counts)
    await database
      .insertInto('sourceRowCounts')
      .values(count)
      .onConflict((conflict) => conflict.column('sourceId').doUpdateSet(count))
      .execute();
}
