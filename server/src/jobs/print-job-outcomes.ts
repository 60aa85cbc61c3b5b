import type { JobOutcome } from './job-repository';

/** Prints one JSON line for each imported layer, and sets the exit code to 1 if any job failed. */
export function printJobOutcomes(outcomes: JobOutcome[]): void {
  for (const result of outcomes.flatMap((outcome) => outcome.results))
    console.log(JSON.stringify(result));
  if (outcomes.some((outcome) => outcome.status !== 'succeeded')) process.exitCode = 1;
}
