import PgBoss from 'pg-boss';
import type { Dependencies } from './dependencies';
import { withImportSession } from './import/import-session';
import { DELIVERY_JOB, SCHEDULED_JOBS, type ScheduledJob } from './jobs/job-definitions';
import { isJobOverdue, isJobUnfinished, isWorthRetrying } from './jobs/job-policy';
import { runUnattendedJob } from './jobs/run-job';

export interface Worker {
  /** Registers the schedule, and queues each job that was missed while no worker ran. */
  start(): Promise<void>;
  /** Interrupts imports between steps, and waits for the running jobs to end. */
  stop(): Promise<void>;
}

type QueuedJob = PgBoss.JobWithMetadata<{ isCatchUp?: boolean } | null>;

const POOL_SIZE = 3;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const RECOVERY_INTERVAL_MS = 30_000;
const DAILY_JOB_OPTIONS = { retryLimit: 2, retryDelay: 30 * 60, expireInHours: 12 };
/** The next scheduled run is the retry. */
const FREQUENT_JOB_OPTIONS = { retryLimit: 0, expireInHours: 1 };

/** Any number of workers may share a database: pg-boss gives each scheduled run to one of them. */
export function createWorker(
  dependencies: Dependencies,
  jobs: ScheduledJob[] = SCHEDULED_JOBS,
): Worker {
  const { settings, logger } = dependencies;
  const shutdown = new AbortController();
  const boss = new PgBoss({ connectionString: settings.databaseUrl, max: POOL_SIZE });
  let recoveryTimer: NodeJS.Timeout | undefined;
  boss.on('error', (error) => logger.error(error));

  async function handleJob(job: ScheduledJob, [queuedJob]: QueuedJob[]): Promise<void> {
    // Each worker that starts queues the missed jobs, and another may have run this one since.
    const isCatchUp = queuedJob?.data?.isCatchUp && queuedJob.retryCount === 0;
    if (isCatchUp && !(await isJobOverdue(dependencies, job))) return;
    const outcome = await runUnattendedJob(dependencies, job, shutdown.signal);
    if (job.recordsAlerts) await boss.send(DELIVERY_JOB.name, {});
    // pg-boss retries a job whose handler throws.
    if (isWorthRetrying(outcome)) throw new Error(outcome.error ?? outcome.status);
  }

  async function registerQueue(job: ScheduledJob): Promise<void> {
    const { name, cron, timeZone = 'UTC' } = job;
    const options = job.isFrequent ? FREQUENT_JOB_OPTIONS : DAILY_JOB_OPTIONS;
    // A `short` queue holds one waiting job. An advisory lock keeps runs from overlapping, and
    // unlike the `singleton` policy it is released as soon as a worker is killed.
    const queue = { name, policy: 'short', ...options } as const;
    await boss.createQueue(name, queue);
    await boss.updateQueue(name, queue);
    await boss.schedule(name, cron, {}, { tz: timeZone });
    if (await isJobOverdue(dependencies, job)) await boss.send(name, { isCatchUp: true });
  }

  /**
   * pg-boss notices a run that lost its worker or its connection only when it expires, hours later.
   * If the run is in fact alive, the queued job waits for its lock and then finds nothing overdue.
   */
  async function queueUnfinishedJobs(): Promise<void> {
    for (const job of jobs)
      if (await isJobUnfinished(dependencies, job)) await boss.send(job.name, { isCatchUp: true });
  }

  return {
    async start() {
      // Workers that start together take turns, because creating a queue changes pg-boss's schema.
      await withImportSession(dependencies, 'worker-start', async () => {
        await boss.start();
        for (const job of jobs) await registerQueue(job);
      });
      for (const job of jobs)
        await boss.work(job.name, { includeMetadata: true }, (queuedJobs: QueuedJob[]) =>
          withImportSession(dependencies, `queue:${job.name}`, () => handleJob(job, queuedJobs)),
        );
      recoveryTimer = setInterval(
        () => queueUnfinishedJobs().catch((error: unknown) => logger.warn(error)),
        RECOVERY_INTERVAL_MS,
      );
      logger.info({ jobNames: jobs.map((job) => job.name) }, 'The worker has started');
    },

    async stop() {
      clearInterval(recoveryTimer);
      shutdown.abort();
      await boss.stop({ graceful: true, wait: true, timeout: SHUTDOWN_TIMEOUT_MS });
    },
  };
}
