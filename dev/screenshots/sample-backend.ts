import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importAllProvinces } from '@mining-claims/server/jobs/run-nightly-jobs';
import { ROOT_DIRECTORY } from '../expo-cli';
import { startSampleRegistries } from '../sample-data/sample-registries';
import {
  createTemporaryBackend,
  INITIAL_INSTANT,
  type TemporaryBackend,
} from '../server/create-temporary-backend';
import {
  cloneDatabase,
  dropDatabase,
  getLocalDatabaseUrl,
  withDatabaseName,
} from '../server/local-database';

type SourceAccess = TemporaryBackend['sourceAccess'];

async function importIntoNewBackend(sourceAccess: SourceAccess): Promise<TemporaryBackend> {
  const backend = { ...(await createTemporaryBackend()), sourceAccess };
  backend.settings.dataLabel = 'Sample data';
  for (const { jobName, error } of await importAllProvinces(backend)) {
    if (error) console.error(`${jobName}: ${error}`);
  }
  return backend;
}

function hashMigrations(): string {
  const directory = path.join(ROOT_DIRECTORY, 'server/src/database/migrations');
  const scripts = readdirSync(directory).map((fileName) =>
    readFileSync(path.join(directory, fileName), 'utf8'),
  );
  return createHash('md5').update(scripts.join()).digest('hex').slice(0, 8);
}

/** Copies a snapshot of the imported data, which is made once for each state of the migrations. */
async function restoreSnapshot(sourceAccess: SourceAccess): Promise<TemporaryBackend> {
  const snapshotName = `mining_claims_snapshot_${hashMigrations()}`;
  const snapshotUrl = withDatabaseName(getLocalDatabaseUrl(), snapshotName);
  const snapshotDirectory = path.join(tmpdir(), snapshotName);
  if (!existsSync(snapshotDirectory)) {
    const { database, settings } = await importIntoNewBackend(sourceAccess);
    await database.destroy();
    await dropDatabase(snapshotUrl);
    await cloneDatabase(settings.databaseUrl, snapshotUrl);
    await cp(settings.dataDirectory, snapshotDirectory, { recursive: true });
    await Promise.all([
      dropDatabase(settings.databaseUrl),
      rm(settings.dataDirectory, { recursive: true }),
    ]);
  }
  const backend = { ...(await createTemporaryBackend(snapshotUrl)), sourceAccess };
  backend.settings.dataLabel = 'Sample data';
  await cp(snapshotDirectory, backend.settings.dataDirectory, { recursive: true });
  return backend;
}

/** Returns a backend into which the production code has imported the sample registries. */
export async function createSampleBackend({
  isDataReused,
}: {
  isDataReused: boolean;
}): Promise<TemporaryBackend> {
  const registries = await startSampleRegistries({ startDate: INITIAL_INSTANT.slice(0, 10) });
  const backend = await (isDataReused ? restoreSnapshot : importIntoNewBackend)(
    registries.sourceAccess,
  );
  return {
    ...backend,
    async dispose() {
      await Promise.all([backend.dispose(), registries.close()]);
    },
  };
}
