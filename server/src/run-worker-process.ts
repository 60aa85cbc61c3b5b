import { checkInstallation } from './check-installation';
import { createWorker } from './create-worker';
import { isConnectionError } from './database/is-connection-error';
import type { Dependencies } from './dependencies';
import type { ScheduledJob } from './jobs/job-definitions';
import { shutDownOnSignal } from './shut-down-on-signal';

/** Runs `jobs`, by default all of them, until the process gets a signal. */
export async function runWorkerProcess(
  dependencies: Dependencies,
  jobs?: ScheduledJob[],
): Promise<void> {
  const { settings, logger } = dependencies;
  await checkInstallation(dependencies);
  if (!settings.operatorEmail)
    logger.warn('OPERATOR_EMAIL is not set, so failed jobs are only logged');
  // pg-boss 10 does not await the query that records a job's end, which rejects in an outage.
  process.on('unhandledRejection', (error) => {
    if (!isConnectionError(error)) throw error;
    logger.warn(error);
  });
  const worker = createWorker(dependencies, jobs);
  shutDownOnSignal(dependencies, () => worker.stop());
  await worker.start();
}
