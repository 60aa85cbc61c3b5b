import { ApiError } from '@mining-claims/core/api/api-error';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Runs `insert`, and undoes it with a 409 if the user then has more than `maxCount` rows in `table`. */
export function insertWithinLimit<Result>(
  database: Database,
  limit: { userId: string; table: 'claimWatches' | 'areaWatches'; maxCount: number },
  insert: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const { userId, table, maxCount } = limit;
  return database.transaction().execute(async (transaction) => {
    // Makes one user's concurrent inserts see each other.
    await sql`select from users where id = ${userId} for no key update`.execute(transaction);
    const result = await insert(transaction);
    const { rowCount } = await transaction
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('rowCount'))
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (rowCount > maxCount)
      throw new ApiError(
        409,
        'watch_limit',
        `A user may have at most ${maxCount} ${table}, requested ${rowCount}`,
      );
    return result;
  });
}
