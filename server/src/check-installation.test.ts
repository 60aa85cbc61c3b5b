import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../test/support/backend';
import { checkInstallation } from './check-installation';

test('accepts a migrated database and a writable directory', async () => {
  await expect(checkInstallation(await createTestBackend())).resolves.toBeUndefined();
});

test('names the command to run when a migration is pending', async () => {
  const backend = await createTestBackend();
  await sql`delete from kysely_migration where name = '0013-packs'`.execute(backend.database);

  await expect(checkInstallation(backend)).rejects.toThrow(
    'The database lacks the migration 0013-packs. Run: npm run cli -- migrate',
  );
});

test('refuses a DATA_DIRECTORY that is a file', async () => {
  const backend = await createTestBackend();
  const dataDirectory = path.join(backend.settings.dataDirectory, 'file');
  await writeFile(dataDirectory, '');

  await expect(
    checkInstallation({ ...backend, settings: { ...backend.settings, dataDirectory } }),
  ).rejects.toThrow('DATA_DIRECTORY must be a writable directory');
});
