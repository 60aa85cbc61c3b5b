import type { Dependencies } from '../dependencies';
import { listImportedLayerIds } from '../sources/layers/feature-sources';
import { TITLE_HISTORY_LAYER_ID } from '../sources/tenure/title-history-source';
import { listJobRuns, type JobOutcome } from './job-repository';
import type { Job } from './run-job';
import { subtractHours } from './subtract-hours';
import type { JobStatus } from './tables';

const UNFINISHED_STATUSES: JobStatus[] = ['running', 'interrupted'];

/** True while the job's last run is in progress, and after it was interrupted. */
export async function isJobUnfinished(
  { database }: Pick<Dependencies, 'database'>,
  job: Job,
): Promise<boolean> {
  const [lastRun] = await listJobRuns(database, { limit: 1, jobName: job.name });
  return lastRun !== undefined && UNFINISHED_STATUSES.includes(lastRun.status);
}

/** True when the job has not run to its end in the last day. */
export async function isJobOverdue(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  job: Job,
): Promise<boolean> {
  const [lastRun] = await listJobRuns(database, { limit: 1, jobName: job.name });
  if (!lastRun || UNFINISHED_STATUSES.includes(lastRun.status)) return true;
  return lastRun.startedAt <= subtractHours(clock.getNow(), 24);
}

/**
 * A rejected import needs the operator, layers other than tenure can wait for the next night, and
 * any worker takes up an interrupted job.
 */
export function isWorthRetrying({ status, results }: JobOutcome): boolean {
  if (results.length === 0) return status === 'failed';
  return results.some(
    ({ province, layerId, status: layerStatus }) =>
      layerStatus === 'failed' &&
      ![TITLE_HISTORY_LAYER_ID, ...listImportedLayerIds(province)].includes(layerId),
  );
}
