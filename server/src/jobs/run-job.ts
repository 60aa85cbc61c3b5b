import type { Dependencies } from '../dependencies';
import { withImportSession } from '../import/import-session';
import { isFailure, type LayerImportResult } from '../import/layer-import-result';
import { getErrorMessage } from '../sources/source-error';
import {
  deleteOtherSuccessfulRuns,
  finishJobRun,
  insertJobRun,
  type JobOutcome,
} from './job-repository';
import { reportJobFailure } from './operator-notices';

export interface Job {
  name: string;
  /** An import returns its results. Every job must be safe to run twice. */
  run(
    dependencies: Dependencies,
    signal?: AbortSignal,
  ): Promise<LayerImportResult[]> | Promise<void>;
  /** True for a job that runs many times a day. The log keeps only its last successful run. */
  isFrequent?: boolean;
}

async function findOutcome(
  dependencies: Dependencies,
  job: Job,
  signal?: AbortSignal,
): Promise<JobOutcome> {
  const jobName = job.name;
  try {
    const results = (await job.run(dependencies, signal)) ?? [];
    const error = results
      .filter(isFailure)
      .map(({ layerId, status, message }) => `${layerId} ${status}: ${message}`)
      .join('\n');
    return { jobName, status: error ? 'failed' : 'succeeded', results, error: error || null };
  } catch (error) {
    if (signal?.aborted) return { jobName, status: 'interrupted', results: [], error: null };
    dependencies.logger.error({ err: error, jobName }, 'A job failed');
    return { jobName, status: 'failed', results: [], error: getErrorMessage(error) };
  }
}

/** Runs `job` after any other run of it has ended, and records the run in the job log. */
export function runJob(
  dependencies: Dependencies,
  job: Job,
  signal?: AbortSignal,
): Promise<JobOutcome> {
  const { database, clock } = dependencies;
  return withImportSession(dependencies, `job:${job.name}`, async () => {
    const runId = await insertJobRun(database, job.name, clock.getNow());
    const outcome = await findOutcome(dependencies, job, signal);
    await finishJobRun(database, runId, { ...outcome, finishedAt: clock.getNow() });
    if (job.isFrequent && outcome.status === 'succeeded')
      await deleteOtherSuccessfulRuns(database, job.name, runId);
    return outcome;
  });
}

/** Runs a job that nobody is watching: a failure is also mailed to the operator. */
export async function runUnattendedJob(
  dependencies: Dependencies,
  job: Job,
  signal?: AbortSignal,
): Promise<JobOutcome> {
  const outcome = await runJob(dependencies, job, signal);
  if (outcome.status === 'failed') await reportJobFailure(dependencies, outcome);
  return outcome;
}
