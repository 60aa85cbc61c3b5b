import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Makes the transactions that record a province's alerts or groups run one at a time. */
export async function lockProvince(transaction: Database, province: ProvinceCode): Promise<void> {
  await sql`select from alert_checkpoints where province = ${province} for update`.execute(
    transaction,
  );
}

/**
 * Delays the deletion of the province's watchers and areas until the commit. A deletion between a
 * read and an insert would break a foreign key, and with it the import.
 */
export async function lockWatchers(transaction: Database, province: ProvinceCode): Promise<void> {
  await sql`
    select count(*) from (
      select from users
      where id in (
        select user_id from claim_watches where province = ${province}
        union
        select user_id from area_watches where province = ${province}
      )
      for key share
    ) as locked
  `.execute(transaction);
  await sql`
    select count(*) from (select from area_watches where province = ${province} for key share) as locked
  `.execute(transaction);
}
