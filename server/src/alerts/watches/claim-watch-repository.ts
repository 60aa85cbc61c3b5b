import {
  MAX_CLAIM_WATCH_COUNT,
  RENEWAL_PENDING_STATUS,
  type ClaimWatch,
} from '@mining-claims/core/alerts/claim-watch';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { insertWithinLimit } from './watch-limit';

/** One claim, or every claim of one holder. */
export type ClaimSelector = { province: ProvinceCode } & (
  { tenureId: string } | { holderName: string }
);

function matchClaims(selector: ClaimSelector): RawBuilder<SqlBool> {
  const condition =
    'tenureId' in selector
      ? sql`claims.tenure_id = ${selector.tenureId}`
      : sql`claims.holder_names @> array[${selector.holderName}]`;
  return sql`claims.province = ${selector.province} and ${condition}`;
}

/** Watches the listed claims that `selector` matches. Returns how many it matched. */
export function insertClaimWatches(
  database: Database,
  userId: string,
  selector: ClaimSelector,
  now: Date,
): Promise<number> {
  const limit = { userId, table: 'claimWatches', maxCount: MAX_CLAIM_WATCH_COUNT } as const;
  return insertWithinLimit(database, limit, async (transaction) => {
    const { rows } = await sql<{ claimCount: number }>`
      with matched as (
        select province, tenure_id, expires_at from claims
        where ${matchClaims(selector)} and removed_at is null
        limit ${MAX_CLAIM_WATCH_COUNT + 1}
      ),
      inserted as (
        insert into claim_watches (user_id, province, tenure_id, due_date, created_at)
        select ${userId}, province, tenure_id, expires_at, ${now} from matched
        on conflict do nothing
      )
      select count(*) as claim_count from matched
    `.execute(transaction);
    return rows[0]?.claimCount ?? 0;
  });
}

export async function deleteClaimWatches(
  database: Database,
  userId: string,
  selector: ClaimSelector,
): Promise<void> {
  await sql`
    delete from claim_watches as watches using claims
    where watches.user_id = ${userId} and ${matchClaims(selector)}
      and claims.province = watches.province and claims.tenure_id = watches.tenure_id
  `.execute(database);
}

/** Returns listed claims by date, and then those that have left the registry. */
export async function listClaimWatches(
  database: Database,
  userId: string,
): Promise<Omit<ClaimWatch, 'state'>[]> {
  const { rows } = await sql<Omit<ClaimWatch, 'state'>>`
    select province, tenure_id, kind, holder, holder_names, registry_status, expires_at, removed_at,
      reminders_sent,
      case when registry_status = ${RENEWAL_PENDING_STATUS} then due_date else expires_at end as due_date
    from claim_watches join claims using (province, tenure_id)
    where user_id = ${userId}
    order by removed_at desc nulls first, expires_at, province, tenure_id
  `.execute(database);
  return rows;
}
