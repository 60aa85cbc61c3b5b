import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import type { Dependencies } from '../dependencies';
import { withImportSession } from '../import/import-session';
import { deletePackFilesBefore, listPackFileIds } from './pack-file-repository';
import { getPackDirectory, getPackFileName, getPackLockName } from './pack-paths';

/** How long a superseded file is kept, so that a download in progress can finish. */
const RETENTION_MS = 2 * 86_400_000;

/** Removes superseded files, and whatever a killed build left behind. */
export async function removeOldPacks(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'logger' | 'settings'>,
): Promise<void> {
  const { database, clock, settings } = dependencies;
  await deletePackFilesBefore(database, new Date(clock.getNow().getTime() - RETENTION_MS));
  for (const province of PROVINCE_CODES) {
    await withImportSession(dependencies, getPackLockName(province), async () => {
      const directory = getPackDirectory(settings.dataDirectory, province);
      await mkdir(directory, { recursive: true });
      const retainedNames = (await listPackFileIds(database, province)).map(getPackFileName);
      for (const name of await readdir(directory))
        if (!retainedNames.includes(name)) await rm(path.join(directory, name), { force: true });
    });
  }
}
