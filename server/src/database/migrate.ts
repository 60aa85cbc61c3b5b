import { Migrator, sql, type Migration } from 'kysely';
import { indexSettlements } from '../search/index-settlements';
import type { Database } from './database';
import { extensionsMigration } from './migrations/0001-extensions';
import { importsMigration } from './migrations/0002-imports';
import { claimsMigration } from './migrations/0003-claims';
import { featuresMigration } from './migrations/0004-features';
import { tilesMigration } from './migrations/0005-tiles';
import { jobsMigration } from './migrations/0006-jobs';
import { searchMigration } from './migrations/0007-search';
import { accountsMigration } from './migrations/0008-accounts';
import { billingMigration } from './migrations/0009-billing';
import { savedItemsMigration } from './migrations/0010-saved-items';
import { alertsMigration } from './migrations/0011-alerts';
import { prospectingMigration } from './migrations/0012-prospecting';
import { packsMigration } from './migrations/0013-packs';
import { unlocatedTitlesMigration } from './migrations/0014-unlocated-titles';
import { deletedUsersMigration } from './migrations/0015-deleted-users';

/** SQL scripts, applied in name order. A released migration is never edited: add another. */
const MIGRATION_SCRIPTS: Record<string, string> = {
  '0001-extensions': extensionsMigration,
  '0002-imports': importsMigration,
  '0003-claims': claimsMigration,
  '0004-features': featuresMigration,
  '0005-tiles': tilesMigration,
  '0006-jobs': jobsMigration,
  '0007-search': searchMigration,
  '0008-accounts': accountsMigration,
  '0009-billing': billingMigration,
  '0010-saved-items': savedItemsMigration,
  '0011-alerts': alertsMigration,
  '0012-prospecting': prospectingMigration,
  '0013-packs': packsMigration,
  '0014-unlocated-titles': unlocatedTitlesMigration,
  '0015-deleted-users': deletedUsersMigration,
};

function toMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

function createMigrator(database: Database): Migrator {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [name, toMigration(script)]),
  );
  return new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}

/** Applies the pending migrations in one transaction, loads the bundled gazetteer and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error;
  await indexSettlements(database);
  return results.map((result) => result.migrationName);
}
