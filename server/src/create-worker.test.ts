import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createTestBackend } from '../../test/support/backend';
import { createWorker } from './create-worker';
import { listJobRuns } from './jobs/job-repository';
import { runJob } from './jobs/run-job';

const WAIT_OPTIONS = { timeout: 100_000, interval: 50 };

function defineJob(run) {
  // The schedule fires only on 29 February, so a run comes from the catch-up at the start.
  return { name: 'sample', cron: '0 0 29 2 *', run };
}

async function listQueuedStates({ database }) {
  const { rows } = await sql`select state from pgboss.job where name = 'sample'`.execute(database);
  return rows.map((row) => row.state);
}

test('registers each job on its schedule', async () => {
  const backend = await createTestBackend();
  const job = { ...defineJob(async () => {}), timeZone: 'America/Halifax' };
  const worker = createWorker(backend, [job]);

  await worker.start();
  await worker.stop();

  const { rows } = await sql`select name, cron, timezone from pgboss.schedule`.execute(
    backend.database,
  );
  expect(rows).toEqual([{ name: 'sample', cron: '0 0 29 2 *', timezone: 'America/Halifax' }]);
});

test('two workers run a missed job once', async () => {
  const backend = await createTestBackend();
  const run = vi.fn(async () => {});
  const workers = [
    createWorker(backend, [defineJob(run)]),
    createWorker(backend, [defineJob(run)]),
  ];

  await Promise.all(workers.map((worker) => worker.start()));
  await vi.waitUntil(
    async () => (await listQueuedStates(backend)).every((state) => state === 'completed'),
    WAIT_OPTIONS,
  );
  await Promise.all(workers.map((worker) => worker.stop()));

  expect(run).toHaveBeenCalledOnce();
});

test('does not repeat a job that ran in the last day', async () => {
  const backend = await createTestBackend();
  const job = defineJob(async () => {});
  await runJob(backend, job);
  const worker = createWorker(backend, [job]);

  await worker.start();
  await worker.stop();

  expect(await listQueuedStates(backend)).toEqual([]);
});

async function interruptJob() {
  const backend = await createTestBackend();
  backend.settings.operatorEmail = 'operator@example.com';
  const run = vi.fn(async (_, signal) => {
    await once(signal, 'abort');
    signal.throwIfAborted();
  });
  const worker = createWorker(backend, [defineJob(run)]);
  await worker.start();
  await vi.waitUntil(() => run.mock.calls.length > 0, WAIT_OPTIONS);
  await worker.stop();
  return backend;
}

test('stopping interrupts a running job without a mail to the operator', async () => {
  const backend = await interruptJob();

  const runs = await listJobRuns(backend.database, { limit: 10 });
  expect(runs).toMatchObject([{ status: 'interrupted' }]);
  expect(backend.sentMail).toEqual([]);
});

test('an interrupted job runs again at the next start', async () => {
  const backend = await interruptJob();
  const run = vi.fn(async () => {});
  const worker = createWorker(backend, [defineJob(run)]);

  await worker.start();
  await vi.waitUntil(() => run.mock.calls.length > 0, WAIT_OPTIONS);
  await worker.stop();

  expect(await listJobRuns(backend.database, { limit: 1 })).toMatchObject([
    { status: 'succeeded' },
  ]);
});
