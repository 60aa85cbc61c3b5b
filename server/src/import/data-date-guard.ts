import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Database } from '../database/database';
import { ImportRejectedError } from './import-guard';
import { findLayerVersion } from './layer-versions';
import type { SourceArchiveTable } from './tables';

// Older data lacks the newest titles and closures, so applying it would show their ground as open.

/** Today's date always passes, so that an earlier `--date` in the future cannot block the nightly import. */
export async function assertImportDateInOrder(
  database: Database,
  layer: { province: ProvinceCode; layerId: string; importDate: CalendarDate },
  now: Date,
): Promise<void> {
  const { province, layerId, importDate } = layer;
  if (importDate === getProvinceDate(province, now)) return;
  const version = await findLayerVersion(database, province, layerId);
  if (version && importDate < version.importDate)
    throw new ImportRejectedError(
      `--date must not be before the last import of ${layerId} (${version.importDate}), received ${importDate}`,
    );
}

export async function assertArchivesInOrder(
  database: Database,
  archives: SourceArchiveTable[],
): Promise<void> {
  for (const { sourceId, archiveDate } of archives) {
    const newerArchive = await database
      .selectFrom('sourceArchives')
      .select('archiveDate')
      .where('sourceId', '=', sourceId)
      .where('archiveDate', '>', archiveDate)
      .executeTakeFirst();
    if (newerArchive)
      throw new ImportRejectedError(
        `The archive of ${sourceId} is dated ${archiveDate}, before the last one imported (${newerArchive.archiveDate}). If its data is current, import with --allow-row-count-decrease`,
      );
  }
}

/** True when there are archives, and each has the date of the last one imported from its source. */
export async function areArchivesRepeated(
  database: Database,
  archives: SourceArchiveTable[],
): Promise<boolean> {
  const lastArchives = await database.selectFrom('sourceArchives').selectAll().execute();
  const isRepeated = ({ sourceId, archiveDate }: SourceArchiveTable): boolean =>
    lastArchives.some((last) => last.sourceId === sourceId && last.archiveDate === archiveDate);
  return archives.length > 0 && archives.every(isRepeated);
}

/** A date after `importDate` is recorded as `importDate`, so that it cannot block later archives. */
export async function recordArchives(
  database: Database,
  archives: SourceArchiveTable[],
  importDate: CalendarDate,
): Promise<void> {
  for (const { sourceId, archiveDate } of archives) {
    const row = { sourceId, archiveDate: archiveDate < importDate ? archiveDate : importDate };
    await database
      .insertInto('sourceArchives')
      .values(row)
      .onConflict((conflict) => conflict.column('sourceId').doUpdateSet(row))
      .execute();
  }
}
