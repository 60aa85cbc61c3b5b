import type { HolderStore } from '@mining-claims/core/nearby/holder-claims';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql, type RawBuilder } from 'kysely';
import { selectClaimRecords } from '../claims/claim-repository';
import type { Database } from '../database/database';

export function createPostgresHolderStore(database: Database, province: ProvinceCode): HolderStore {
  const fromHolderClaims = (holderName: string): RawBuilder<unknown> => sql`
    from claims
    where province = ${province} and removed_at is null and holder_names @> array[${holderName}::text]
  `;
  return {
    province,

    async getHolderTotals(holderName) {
      const { rows } = await sql<{ titleCount: number; areaHectares: number }>`
        select count(*) as title_count, coalesce(sum(area_hectares), 0) as area_hectares
        ${fromHolderClaims(holderName)}
      `.execute(database);
      return rows[0] ?? { titleCount: 0, areaHectares: 0 };
    },

    async listHolderCellKeys(holderName) {
      const { rows } = await sql<{ cellKeys: number[] }>`
        select to_json(array(select unnest(cell_keys) ${fromHolderClaims(holderName)})) as cell_keys
      `.execute(database);
      return rows[0]?.cellKeys ?? [];
    },

    listHolderClaims: (holderName, offset, limit) =>
      selectClaimRecords(database, province)
        // The page is chosen first, so that no geometry is formatted for the rows before it.
        .where(
          'tenureId',
          '=',
          sql<string>`any(array(
            select tenure_id ${fromHolderClaims(holderName)}
            order by expires_at, tenure_id offset ${offset} limit ${limit}
          ))`,
        )
        .orderBy(sql`expires_at, tenure_id`)
        .execute(),
  };
}
