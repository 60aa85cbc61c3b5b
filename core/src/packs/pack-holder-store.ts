import type { HolderStore } from '../nearby/holder-claims';
import type { Pack } from './pack';
import { selectClaims } from './record-rows';
import { sql, type SqlFragment } from './sql';

function filterHolderClaims(holderName: string): SqlFragment {
  return sql`claims where removed_day is null
    and profile in (select profile from holder_profiles where name = ${holderName})`;
}

export function createPackHolderStore({ province, tenure }: Pack): HolderStore {
  return {
    province,

    async getHolderTotals(holderName) {
      const [totals] = await tenure.selectRows<{ titleCount: number; areaHectares: number }>(sql`
        select count(*) as titleCount, total(area_hectares) as areaHectares
        from ${filterHolderClaims(holderName)}`);
      return totals ?? { titleCount: 0, areaHectares: 0 };
    },

    async listHolderCellKeys(holderName) {
      const [row] = await tenure.selectRows<{ json: string }>(sql`
        select json_group_array(json(cell_keys)) as json from ${filterHolderClaims(holderName)}`);
      return (JSON.parse(row?.json ?? '[]') as number[][]).flat();
    },

    listHolderClaims: (holderName, offset, limit) =>
      selectClaims(
        tenure,
        sql`${filterHolderClaims(holderName)}
          order by expiry_day nulls last, id limit ${limit} offset ${offset}`,
      ),
  };
}
