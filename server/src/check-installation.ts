import { access, constants, mkdir } from 'node:fs/promises';
import { listPendingMigrations } from './database/migrate';
import type { Dependencies } from './dependencies';
import { SettingsError } from './settings';

async function checkDataDirectory(dataDirectory: string): Promise<void> {
  try {
    await mkdir(dataDirectory, { recursive: true });
    await access(dataDirectory, constants.W_OK);
  } catch (cause) {
    const message = `DATA_DIRECTORY must be a writable directory, received ${dataDirectory}`;
    throw new SettingsError(message, { cause });
  }
}

/** Throws, with what the operator must do, unless the database and the data directory are usable. */
export async function checkInstallation({
  database,
  settings,
}: Pick<Dependencies, 'database' | 'settings'>): Promise<void> {
  const pendingNames = await listPendingMigrations(database);
  if (pendingNames.length > 0)
    throw new SettingsError(
      `The database lacks the migration ${pendingNames[0]}. Run: npm run cli -- migrate`,
    );
  await checkDataDirectory(settings.dataDirectory);
}
