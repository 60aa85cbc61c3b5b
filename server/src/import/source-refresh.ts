import { countDaysBetween } from '@mining-claims/core/time/calendar-date';
import type { Database } from '../database/database';
import { resolveLocation } from '../sources/resolve-location';
import type { SourceAccess } from '../sources/source-access';
import type { SourceDefinition } from '../sources/source-definition';
import type { SourceReadTable } from './tables';

const REFRESH_INTERVAL_DAYS = 30;

/** Returns why an import without `--file` leaves `source` out, or null when it reads it. */
export function findSkipReason(
  source: SourceDefinition,
  sourceAccess: SourceAccess,
): string | null {
  if (source.needsPermission && !sourceAccess.isPermitted(source.id))
    return `${source.id} needs the publisher's permission: add it to PERMITTED_SOURCE_IDS once you have it`;
  if (resolveLocation(source, sourceAccess).protocol === 'operator')
    return `${source.id} has no confirmed service: give it a URL or a file`;
  return null;
}

/** A source is due when its fingerprint has changed, or monthly when it has none. */
export async function isSourceDue(
  database: Database,
  { sourceId, fingerprint, importDate }: SourceReadTable,
): Promise<boolean> {
  const lastRead = await database
    .selectFrom('sourceReads')
    .selectAll()
    .where('sourceId', '=', sourceId)
    .executeTakeFirst();
  if (!lastRead) return true;
  if (fingerprint !== null) return fingerprint !== lastRead.fingerprint;
  return countDaysBetween(lastRead.importDate, importDate) >= REFRESH_INTERVAL_DAYS;
}

/** Call it in the transaction that wrote the source's rows. */
export async function recordSourceRead(database: Database, read: SourceReadTable): Promise<void> {
  await database
    .insertInto('sourceReads')
    .values(read)
    .onConflict((conflict) => conflict.column('sourceId').doUpdateSet(read))
    .execute();
}
