import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import type { Dependencies } from '../dependencies';
import {
  insertReminderAlerts,
  insertRemovalAlerts,
  listWatchedProvinces,
  refreshClaimWatches,
} from './recording/claim-alert-repository';
import { lockProvince, lockWatchers } from './recording/lock-repository';
import { insertPauseAlerts } from './recording/pause-repository';

/**
 * The daily job. It reads only stored dates, so a registry outage does not silence it. It also
 * reports the removals that no import did: those of a partial import, or from while Pro had lapsed.
 */
export async function recordReminders({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  const now = clock.getNow();
  for (const province of await listWatchedProvinces(database))
    await database.transaction().execute(async (transaction) => {
      await lockProvince(transaction, province);
      await lockWatchers(transaction, province);
      await refreshClaimWatches(transaction, province);
      await insertRemovalAlerts(transaction, province, now);
      await insertReminderAlerts(transaction, province, getProvinceDate(province, now), now);
    });
  await insertPauseAlerts(database, now);
}
