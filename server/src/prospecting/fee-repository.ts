import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Fee, FeeTable } from '@mining-claims/core/staking/fee-table';
import type { Database } from '../database/database';

export async function getFeeTable(database: Database, province: ProvinceCode): Promise<FeeTable> {
  const [feeTable, fees] = await Promise.all([
    database
      .selectFrom('feeTables')
      .selectAll()
      .where('province', '=', province)
      .executeTakeFirstOrThrow(),
    database
      .selectFrom('fees')
      .select(['kind', 'tenureRight', 'tierStart', 'amountCents', 'isConfirmed', 'updatedOn'])
      .where('province', '=', province)
      .orderBy('kind')
      .orderBy('tenureRight')
      .orderBy('tierStart')
      .execute(),
  ]);
  return { ...feeTable, fees };
}

export async function upsertFee(
  database: Database,
  province: ProvinceCode,
  fee: Fee,
): Promise<void> {
  await database
    .insertInto('fees')
    .values({ province, ...fee })
    .onConflict((conflict) =>
      conflict.columns(['province', 'kind', 'tenureRight', 'tierStart']).doUpdateSet(fee),
    )
    .execute();
}

/** Returns false when the table has no such tier. */
export async function deleteFee(
  database: Database,
  province: ProvinceCode,
  tier: Pick<Fee, 'kind' | 'tenureRight' | 'tierStart'>,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('fees')
    .where((where) => where.and({ province, ...tier }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
