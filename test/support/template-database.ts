import { randomUUID } from 'node:crypto';
import { createDatabase } from '@mining-claims/server/database/database';
import { migrateDatabase } from '@mining-claims/server/database/migrate';
import { pino } from 'pino';
import {
  dropDatabase,
  ensureDatabase,
  getLocalDatabaseUrl,
  withDatabaseName,
} from '../../dev/server/local-database';

/** Migrates the database that tests clone. Test workers inherit its URL through the environment. */
export async function createTemplateDatabase() {
  const templateUrl = withDatabaseName(
    getLocalDatabaseUrl(),
    `mining_claims_template_${randomUUID().slice(0, 8)}`,
  );
  await ensureDatabase(templateUrl);
  const database = createDatabase(templateUrl, pino({ level: 'silent' }));
  await migrateDatabase(database).finally(() => database.destroy());
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
}

export async function dropTemplateDatabase() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL as string);
}
