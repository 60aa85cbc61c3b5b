import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Mail } from '@mining-claims/server/accounts/mailer';
import { createDatabase } from '@mining-claims/server/database/database';
import { migrateDatabase } from '@mining-claims/server/database/migrate';
import type { Dependencies } from '@mining-claims/server/dependencies';
import { readSettings } from '@mining-claims/server/settings';
import { pino } from 'pino';
import { createFakeClock, type FakeClock } from '../stand-ins/fake-clock';
import { createFakeStoreVerifiers, type FakeStoreVerifiers } from './fake-store-verifiers';
import {
  cloneDatabase,
  dropDatabase,
  ensureDatabase,
  getLocalDatabaseUrl,
  withDatabaseName,
} from './local-database';
import { createPushSink, type PushSink } from './push-sink';

/** Dependencies on a database and a data directory of their own, for tests, benchmarks and screenshots. */
export interface TemporaryBackend extends Dependencies {
  clock: FakeClock;
  pushSender: PushSink;
  storeVerifiers: FakeStoreVerifiers;
  sentMail: Mail[];
  /** Drops the database and the data directory. */
  dispose(): Promise<void>;
}

/** Noon in Ontario. Every province is on 2027-01-10. */
export const INITIAL_INSTANT = '2027-01-10T17:00:00Z';

/** Clones the migrated database at `templateUrl`, or else creates and migrates one. */
export async function createTemporaryBackend(templateUrl?: string): Promise<TemporaryBackend> {
  const databaseUrl = withDatabaseName(
    getLocalDatabaseUrl(),
    `mining_claims_temporary_${randomUUID().slice(0, 8)}`,
  );
  await (templateUrl ? cloneDatabase(templateUrl, databaseUrl) : ensureDatabase(databaseUrl));
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' }, pino.destination(2));
  const database = createDatabase(databaseUrl, logger);
  if (!templateUrl) await migrateDatabase(database);

  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'mining-claims-'));
  const clock = createFakeClock(INITIAL_INSTANT);
  const sentMail: Mail[] = [];
  return {
    database,
    clock,
    logger,
    settings: readSettings({
      DATABASE_URL: databaseUrl,
      DATA_DIRECTORY: dataDirectory,
      TOKEN_SECRET: randomUUID(),
      PUBLIC_URL: 'http://127.0.0.1',
    }),
    sentMail,
    mailer: {
      async sendMail(mail) {
        sentMail.push(mail);
      },
    },
    pushSender: createPushSink(),
    storeVerifiers: createFakeStoreVerifiers(clock),
    sourceAccess: {
      resolveUrl(url) {
        throw new Error(
          `Refusing to request ${url}: replace sourceAccess with that of the fake registries`,
        );
      },
      isPermitted: () => true,
    },
    async dispose() {
      await database.destroy();
      await Promise.all([
        dropDatabase(databaseUrl),
        rm(dataDirectory, { recursive: true, force: true, maxRetries: 3 }),
      ]);
    },
  };
}
