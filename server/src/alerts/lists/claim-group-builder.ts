import { listLayers } from '@mining-claims/core/layers/catalog';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { lockProvince } from '../recording/lock-repository';

/** About a metre, which absorbs the rounding of a registry's coordinates. */
const ADJOINING_DEGREES = 0.00001;

/** Returns the version of the province's tenure if `claim_groups` was built from another, or else null. */
async function findUnbuiltVersion(
  database: Database,
  province: ProvinceCode,
): Promise<number | null> {
  const layerIds = listLayers(province)
    .filter((layer) => layer.symbol.kind === 'tenure')
    .map((layer) => layer.id);
  const { rows } = await sql<{ version: number }>`
    select sum(data_version) as version
    from layer_versions join alert_checkpoints using (province)
    where province = ${province} and layer_id = any(${layerIds})
    group by claim_groups_version having sum(data_version) <> claim_groups_version
  `.execute(database);
  return rows[0]?.version ?? null;
}

/** Call it under `lockProvince`. Writes only the groups that changed. */
async function rebuildStaleClaimGroups(
  transaction: Database,
  province: ProvinceCode,
): Promise<void> {
  const version = await findUnbuiltVersion(transaction, province);
  if (version === null) return;
  await sql`
    with clustered as (
      select expires_at, tenure_id, tenure_right, holder, area_hectares, geometry,
        ST_ClusterDBSCAN(geometry, ${ADJOINING_DEGREES}, 1)
          over (partition by expires_at, holder collate "C", tenure_right collate "C") as cluster_id
      from claims
      where province = ${province} and removed_at is null and kind <> 'application'
        and expires_at is not null
    ),
    groups as (
      select expires_at, min(tenure_id) as tenure_id, tenure_right, holder,
        array_agg(tenure_id order by tenure_id) as tenure_ids,
        round(sum(area_hectares)::numeric, 2)::float8 as area_hectares,
        ST_SetSRID(ST_Extent(geometry), 4326) as envelope
      from clustered
      -- Claims whose holder is not published may belong to different people, so each stays alone.
      group by expires_at, holder, tenure_right, cluster_id, case when holder is null then tenure_id end
    ),
    changes as (
      select expires_at, tenure_id, groups.tenure_right, groups.holder, groups.tenure_ids,
        groups.area_hectares, groups.envelope
      from groups
      full join (select * from claim_groups where province = ${province}) as stored
        using (expires_at, tenure_id)
      where (groups.tenure_right, groups.holder, groups.tenure_ids, groups.area_hectares, groups.envelope)
        is distinct from
        (stored.tenure_right, stored.holder, stored.tenure_ids, stored.area_hectares, stored.envelope)
    ),
    deleted as (
      delete from claim_groups as stored using changes
      where changes.tenure_ids is null and stored.province = ${province}
        and stored.expires_at = changes.expires_at and stored.tenure_id = changes.tenure_id
    )
    insert into claim_groups (province, expires_at, tenure_id, tenure_right, holder, tenure_ids,
      area_hectares, envelope)
    select ${province}, * from changes where tenure_ids is not null
    on conflict (province, expires_at, tenure_id) do update
    set tenure_right = excluded.tenure_right, holder = excluded.holder,
      tenure_ids = excluded.tenure_ids, area_hectares = excluded.area_hectares,
      envelope = excluded.envelope
  `.execute(transaction);
  await transaction
    .updateTable('alertCheckpoints')
    .set({ claimGroupsVersion: version })
    .where('province', '=', province)
    .execute();
}

/** Builds the groups if they are behind the tenure. Both the import and the first request after it call this. */
export async function ensureClaimGroups(database: Database, province: ProvinceCode): Promise<void> {
  if ((await findUnbuiltVersion(database, province)) === null) return;
  await database.transaction().execute(async (transaction) => {
    await lockProvince(transaction, province);
    await rebuildStaleClaimGroups(transaction, province);
  });
}
