import type { Dependencies } from '../dependencies';
import { deleteExpiredRows } from './credential-repository';

/** Deletes the sessions, e-mailed codes and rate limit counters that have expired. */
export function removeExpiredCredentials({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  return deleteExpiredRows(database, clock.getNow());
}
