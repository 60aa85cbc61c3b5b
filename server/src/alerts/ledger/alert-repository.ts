import type { Alert, AlertContent } from '@mining-claims/core/alerts/alert';
import { PAGE_SIZE } from '@mining-claims/core/alerts/page';
import type { Database } from '../../database/database';

/** Returns a page of the user's alerts with an ID below `beforeId`, the newest first. */
export async function listAlerts(
  database: Database,
  userId: string,
  beforeId = Number.MAX_SAFE_INTEGER,
): Promise<Alert[]> {
  const rows = await database
    .selectFrom('alerts')
    .select(['id', 'content', 'createdAt'])
    .where('userId', '=', userId)
    .where('id', '<', beforeId)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function findAlert(
  database: Database,
  userId: string,
  id: number,
): Promise<{ content: AlertContent; tenureIds: string[] } | undefined> {
  return database
    .selectFrom('alerts')
    .select(['content', 'tenureIds'])
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}
