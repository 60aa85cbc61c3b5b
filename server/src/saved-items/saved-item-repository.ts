import type { Revision } from '@mining-claims/core/saved-items/revision';
import type { ItemKind, ItemOfKind } from '@mining-claims/core/saved-items/saved-item';
import type { Database } from '../database/database';

/** Runs `write` in a transaction that no other write of the user's items or media overlaps. */
export function withUserLock<Result>(
  database: Database,
  userId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    return write(transaction);
  });
}

export async function findRevisions(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Revision[]> {
  return database
    .selectFrom('savedItems')
    .select(['id', 'item', 'changeIds'])
    .where('userId', '=', userId)
    .where((sql) => sql('id', '=', sql.fn.any(sql.val(ids))))
    .execute();
}

export async function listRevisionsAfter(
  database: Database,
  userId: string,
  sequenceNumber: number,
  limit: number,
): Promise<(Revision & { sequenceNumber: number })[]> {
  return database
    .selectFrom('savedItems')
    .select(['id', 'item', 'changeIds', 'sequenceNumber'])
    .where('userId', '=', userId)
    .where('sequenceNumber', '>', sequenceNumber)
    .orderBy('sequenceNumber')
    .limit(limit)
    .execute();
}

export async function listItemsOfKind<Kind extends ItemKind>(
  database: Database,
  userId: string,
  kind: Kind,
): Promise<ItemOfKind<Kind>[]> {
  const rows = await database
    .selectFrom('savedItems')
    .select('item')
    .where('userId', '=', userId)
    .where('kind', '=', kind as ItemKind)
    .execute();
  return rows.map(({ item }) => item as ItemOfKind<Kind>);
}

/** The null key counts the rows of deleted items. */
export async function countItemsByKind(
  database: Database,
  userId: string,
): Promise<Map<ItemKind | null, number>> {
  const rows = await database
    .selectFrom('savedItems')
    .select((sql) => ['kind', sql.fn.countAll<number>().as('itemCount')])
    .where('userId', '=', userId)
    .groupBy('kind')
    .execute();
  return new Map(rows.map(({ kind, itemCount }) => [kind, itemCount]));
}

/** Call it inside `withUserLock`, which keeps sequence numbers in commit order. */
export async function storeRevisions(
  transaction: Database,
  userId: string,
  revisions: Revision[],
  changedAt: Date,
): Promise<void> {
  if (revisions.length === 0) return;
  const { lastNumber } = await transaction
    .selectFrom('savedItems')
    .select((sql) => sql.fn.max<number | null>('sequenceNumber').as('lastNumber'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('savedItems')
    .values(
      revisions.map(({ id, item, changeIds }, index) => ({
        userId,
        id,
        sequenceNumber: (lastNumber ?? 0) + index + 1,
        changeIds,
        kind: item?.kind ?? null,
        photoIds: item?.photoIds ?? [],
        item: item && JSON.stringify(item),
        changedAt,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet((sql) => ({
        sequenceNumber: sql.ref('excluded.sequenceNumber'),
        changeIds: sql.ref('excluded.changeIds'),
        kind: sql.ref('excluded.kind'),
        photoIds: sql.ref('excluded.photoIds'),
        item: sql.ref('excluded.item'),
        changedAt: sql.ref('excluded.changedAt'),
      })),
    )
    .execute();
}
