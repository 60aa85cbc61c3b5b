import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import {
  PACK_FILE_KINDS,
  PACK_FORMAT_VERSION,
  type PackFileKind,
} from '@mining-claims/core/packs/pack-format';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Dependencies } from '../dependencies';
import { withImportSession } from '../import/import-session';
import { compressPackFile } from './compress-pack-file';
import { deletePackFiles, findCurrentPackFile, insertPackFile } from './pack-file-repository';
import { getPackDirectory, getPackFileName, getPackLockName } from './pack-paths';
import { planPackFile } from './plan-pack-file';
import { writePackFile } from './write-pack-file';

type BuildDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'logger' | 'settings' | 'sourceAccess'
>;

/** A file is served once its row is committed, which is after its last byte is on the disk. */
async function buildPackFile(
  dependencies: BuildDependencies,
  province: ProvinceCode,
  kind: PackFileKind,
): Promise<void> {
  const { database, clock, settings } = dependencies;
  const plan = await planPackFile(dependencies, province, kind);
  if (!plan) return deletePackFiles(database, province);
  const { fingerprint, dataDate } = plan;
  const directory = getPackDirectory(settings.dataDirectory, province);
  const currentFile = await findCurrentPackFile(database, province, kind);
  const isUpToDate =
    currentFile?.fingerprint === fingerprint &&
    existsSync(path.join(directory, getPackFileName(currentFile.id)));
  if (isUpToDate) return;

  const id = randomBytes(6).toString('hex');
  const sqlitePath = path.join(directory, `${id}.sqlite`);
  await mkdir(directory, { recursive: true });
  try {
    await writePackFile(dependencies, plan, sqlitePath);
    await insertPackFile(database, {
      ...(await compressPackFile(sqlitePath, path.join(directory, getPackFileName(id)))),
      id,
      province,
      kind,
      formatVersion: PACK_FORMAT_VERSION,
      fingerprint,
      dataDate,
      builtAt: clock.getNow(),
    });
  } finally {
    await rm(sqlitePath, { force: true });
  }
}

/** Builds each of the province's two files that is behind its layers, from one database snapshot. */
export function buildPacks(dependencies: BuildDependencies, province: ProvinceCode): Promise<void> {
  return withImportSession(dependencies, getPackLockName(province), async (session) => {
    for (const kind of PACK_FILE_KINDS) {
      await session.database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((database) => buildPackFile({ ...dependencies, database }, province, kind));
    }
  });
}
