import {
  MAX_TITLE_PERIOD_COUNT,
  type StakingHistory,
  type TitlePeriod,
} from '@mining-claims/core/alerts/staking-history';
import { mergeBounds } from '@mining-claims/core/geometry/bounds';
import { getCellBounds, type CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { matchBounds } from '../../database/geometry-sql';

/** An import sees a removal this many days after the date that the registry publishes, at most. */
const SAME_ENDING_DAYS = 60;

type KnownDates = Pick<StakingHistory, 'publishedSince' | 'recordedSince'>;

async function listTitlePeriods(
  database: Database,
  province: ProvinceCode,
  cellKeys: CellKey[],
): Promise<(TitlePeriod & { periodCount: number })[]> {
  const bounds = mergeBounds(cellKeys.map((key) => getCellBounds(PROVINCES[province].grid, key)));
  const coversCells = sql`province = ${province} and ${matchBounds('geometry', bounds)}
    and cell_keys && ${cellKeys}::integer[]`;
  const { rows } = await sql<TitlePeriod & { periodCount: number }>`
    with ended as (select * from title_records where ${coversCells}),
    periods as (
      select tenure_id, tenure_right, holder, null::date as to_date, null as end_reason, cell_keys,
        greatest(issued_at, (
          select max(to_date) from ended
          where ended.tenure_id = claims.tenure_id and origin = 'import' and end_reason <> 'reduced'
        )) as from_date
      from claims where ${coversCells} and removed_at is null
      union all
      select tenure_id, tenure_right, holder, to_date, end_reason, cell_keys, from_date from ended
      -- The registry's own record of an ending has the exact date and the reason.
      where not (origin = 'import' and end_reason = 'removed' and exists (
        select from ended as published
        where published.origin = 'registry' and published.tenure_id = ended.tenure_id
          and abs(ended.to_date - published.to_date) <= ${SAME_ENDING_DAYS}
      ))
    )
    select tenure_id, tenure_right, holder, from_date, to_date, end_reason,
      cardinality(array(select unnest(cell_keys) intersect select unnest(${cellKeys}::integer[])))
        as cell_count,
      count(*) over () as period_count
    from periods
    order by end_reason is not null, coalesce(to_date, from_date) desc nulls last,
      from_date desc nulls last, tenure_id
    limit ${MAX_TITLE_PERIOD_COUNT}
  `.execute(database);
  return rows;
}

function findKnownDates(database: Database, province: ProvinceCode): Promise<KnownDates> {
  return database
    .selectNoFrom([
      sql<string | null>`(
        select min(to_date) from title_records where province = ${province} and origin = 'registry'
      )`.as('publishedSince'),
      sql<string | null>`(select min(first_seen_date) from claims where province = ${province})`.as(
        'recordedSince',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns the chain of title of `cellKeys`, which must not be empty. */
export async function getStakingHistory(
  database: Database,
  province: ProvinceCode,
  cellKeys: CellKey[],
): Promise<StakingHistory> {
  const [periods, knownDates] = await Promise.all([
    listTitlePeriods(database, province, cellKeys),
    findKnownDates(database, province),
  ]);
  const periodCount = periods[0]?.periodCount ?? 0;
  return { cellCount: cellKeys.length, periods, periodCount, ...knownDates };
}
