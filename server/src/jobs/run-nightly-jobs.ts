import type { Dependencies } from '../dependencies';
import { IMPORT_JOBS, SCHEDULED_JOBS } from './job-definitions';
import type { JobOutcome } from './job-repository';
import { runUnattendedJob, type Job } from './run-job';

async function runJobsInOrder(dependencies: Dependencies, jobs: Job[]): Promise<JobOutcome[]> {
  const outcomes: JobOutcome[] = [];
  for (const job of jobs) outcomes.push(await runUnattendedJob(dependencies, job));
  return outcomes;
}

/** Imports every province. One province's failure does not stop the others. */
export function importAllProvinces(dependencies: Dependencies): Promise<JobOutcome[]> {
  return runJobsInOrder(dependencies, IMPORT_JOBS);
}

/** Does one night's work at once: imports, reminders, delivery, the data age check and cleanups. */
export function runNightlyJobs(dependencies: Dependencies): Promise<JobOutcome[]> {
  return runJobsInOrder(dependencies, SCHEDULED_JOBS);
}
