import { PACK_FORMAT_VERSION, type PackFileKind } from '@mining-claims/core/packs/pack-format';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../database/database';
import type { PackFileTable } from './tables';

export function findCurrentPackFile(
  database: Database,
  province: ProvinceCode,
  kind: PackFileKind,
): Promise<Selectable<PackFileTable> | undefined> {
  return database
    .selectFrom('packFiles')
    .selectAll()
    .where('province', '=', province)
    .where('kind', '=', kind)
    .where('formatVersion', '=', PACK_FORMAT_VERSION)
    .orderBy('buildNumber', 'desc')
    .executeTakeFirst();
}

export async function insertPackFile(
  database: Database,
  file: Insertable<PackFileTable>,
): Promise<void> {
  await database.insertInto('packFiles').values(file).execute();
}

export async function listPackFileIds(
  database: Database,
  province: ProvinceCode,
): Promise<string[]> {
  const rows = await database
    .selectFrom('packFiles')
    .select('id')
    .where('province', '=', province)
    .execute();
  return rows.map(({ id }) => id);
}

export async function deletePackFiles(database: Database, province: ProvinceCode): Promise<void> {
  await database.deleteFrom('packFiles').where('province', '=', province).execute();
}

/** Deletes the rows of the files that were superseded before `cutoff`. */
export async function deletePackFilesBefore(database: Database, cutoff: Date): Promise<void> {
  await sql`
    delete from pack_files as old where exists (
      select from pack_files as newer
      where (newer.province, newer.kind) = (old.province, old.kind)
        and newer.build_number > old.build_number and newer.built_at < ${cutoff}
    )
  `.execute(database);
}
