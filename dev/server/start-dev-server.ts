import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createMailer } from '@mining-claims/server/accounts/mailer';
import { createServer } from '@mining-claims/server/create-server';
import { createWorker } from '@mining-claims/server/create-worker';
import { createDatabase } from '@mining-claims/server/database/database';
import { migrateDatabase } from '@mining-claims/server/database/migrate';
import type { Dependencies } from '@mining-claims/server/dependencies';
import type { ApiServer } from '@mining-claims/server/http/api-server';
import { IMPORT_JOBS } from '@mining-claims/server/jobs/job-definitions';
import { runUnattendedJob } from '@mining-claims/server/jobs/run-job';
import { runNightlyJobs } from '@mining-claims/server/jobs/run-nightly-jobs';
import { readSettings } from '@mining-claims/server/settings';
import { pino } from 'pino';
import { createFakeStoreVerifiers } from './fake-store-verifiers';
import { startMailSink } from './mail-sink';
import { createPushSink } from './push-sink';
import { startSampleNights, type SampleNights } from './sample-nights';
import { allowPreviewOrigin } from './start-loopback-server';

export interface DevServerOptions {
  databaseUrl: string;
  dataDirectory: string;
  port: number;
  /** The API also listens here, for a phone. */
  lanAddress: string | undefined;
  /** Reads the provinces' own services in place of the sample registries. */
  isLive: boolean;
}

export interface DevServer {
  /** Imports each province that has not been imported, and starts the worker. */
  loadData(): Promise<void>;
  stop(): Promise<void>;
}

/** Random, because the API is open to the LAN, and stored, so that sessions survive a restart. */
async function loadTokenSecret(dataDirectory: string): Promise<string> {
  const secretPath = path.join(dataDirectory, 'token-secret');
  if (!existsSync(secretPath))
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(secretPath, 'utf8');
}

async function startApi(
  dependencies: Dependencies,
  host: string,
  sampleNights: SampleNights | null,
): Promise<ApiServer> {
  const { port } = dependencies.settings;
  const server = await createServer(
    {
      ...dependencies,
      settings: { ...dependencies.settings, publicUrl: `http://${host}:${port}` },
    },
    [allowPreviewOrigin],
  );
  server.get(
    '/dev/clock-offset',
    { config: { access: 'public' } },
    () => sampleNights?.getClockOffsetMs() ?? 0,
  );
  if (sampleNights && host === 'localhost') {
    server.post('/dev/advance-night', { config: { access: 'public' } }, async () => {
      await sampleNights.advanceNight();
      return runNightlyJobs(dependencies);
    });
  }
  await server.listen({ host, port });
  return server;
}

/** Migrates the database and starts the API with the stand-ins for mail, push, stores and registries. */
export async function startDevServer({
  databaseUrl,
  dataDirectory,
  port,
  lanAddress,
  isLive,
}: DevServerOptions): Promise<DevServer> {
  await mkdir(dataDirectory, { recursive: true });
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'warn' });
  const database = createDatabase(databaseUrl, logger);
  const isNewDatabase = (await migrateDatabase(database)).some((name) => name.startsWith('0001'));
  const sampleNights = isLive ? null : await startSampleNights(dataDirectory, isNewDatabase);
  const mailSink = await startMailSink();
  const clock = { getNow: () => new Date(Date.now() + (sampleNights?.getClockOffsetMs() ?? 0)) };
  const environment = {
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: dataDirectory,
    TOKEN_SECRET: await loadTokenSecret(dataDirectory),
    PUBLIC_URL: `http://localhost:${port}`,
    PORT: String(port),
    SMTP_URL: mailSink.url,
    OPERATOR_EMAIL: 'operator@example.com',
    DATA_LABEL: isLive ? '' : 'Sample data',
  };
  const dependencies: Dependencies = {
    database,
    clock,
    logger,
    settings: readSettings(environment),
    mailer: createMailer(environment),
    pushSender: createPushSink(console.log),
    storeVerifiers: createFakeStoreVerifiers(clock),
    sourceAccess: sampleNights?.sourceAccess ?? {
      resolveUrl: (url) => url,
      isPermitted: () => true,
    },
  };
  const servers = await Promise.all(
    ['localhost', ...(lanAddress ? [lanAddress] : [])].map((host) =>
      startApi(dependencies, host, sampleNights),
    ),
  );
  const worker = createWorker(dependencies);

  return {
    async loadData() {
      const completedJobs = await database
        .selectFrom('jobRuns')
        .select('jobName')
        .where('status', '=', 'succeeded')
        .distinct()
        .execute();
      const pendingJobs = IMPORT_JOBS.filter(
        (job) => !completedJobs.some(({ jobName }) => jobName === job.name),
      );
      await Promise.all(
        pendingJobs.map(async (job) => {
          console.log(`Running ${job.name}…`);
          const { status, error } = await runUnattendedJob(dependencies, job);
          console.log(`${job.name} ${status}${error ? `: ${error}` : ''}`);
        }),
      );
      await worker.start();
    },
    async stop() {
      await Promise.all([
        worker.stop(),
        ...servers.map((server) => server.close()),
        mailSink.close(),
        sampleNights?.close(),
      ]);
    },
  };
}
