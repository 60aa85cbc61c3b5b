import { InvalidArgumentError, type Command } from 'commander';
import type { Dependencies } from '../dependencies';
import { formatJobRun } from './format-job-run';
import { listJobRuns } from './job-repository';
import { printJobOutcomes } from './print-job-outcomes';
import { runNightlyJobs } from './run-nightly-jobs';

const DEFAULT_RUN_LIMIT = 20;

function parseLimit(text: string): number {
  if (!/^[1-9]\d{0,5}$/.test(text))
    throw new InvalidArgumentError('It must be an integer from 1 to 999999.');
  return Number(text);
}

export function registerJobCommands(program: Command, dependencies: Dependencies): void {
  program
    .command('run-nightly-jobs')
    .description('run the imports, reminders, alert delivery and cleanups once')
    .action(async () => printJobOutcomes(await runNightlyJobs(dependencies)));

  program
    .command('list-job-runs')
    .description("show each job run's time, counts and error, newest first")
    .option('--limit <count>', 'the number of runs', parseLimit, DEFAULT_RUN_LIMIT)
    .option('--job <name>', 'show only this job, such as import-ns')
    .option('--json', 'print one JSON line a run')
    .action(async ({ limit, job, json }: { limit: number; job?: string; json?: boolean }) => {
      const runs = await listJobRuns(dependencies.database, { limit, jobName: job });
      for (const run of runs) console.log(json ? JSON.stringify(run) : formatJobRun(run));
      if (runs.length === 0) console.error('No job has run yet.');
    });
}
