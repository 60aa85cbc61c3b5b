import { isFailure, type LayerImportResult } from '../import/layer-import-result';
import type { JobRun } from './job-repository';

function formatResult(result: LayerImportResult): string {
  const counts = Object.entries({
    rows: result.rowCount,
    added: result.addedClaimCount,
    removed: result.removedClaimCount,
    changed: result.changedClaimCount,
    'cells opened': result.openedCellCount,
    unreadable: result.brokenRowCount || undefined,
  }).flatMap(([label, count]) => (count === undefined ? [] : `${count} ${label}`));
  const details = result.status === 'skipped' ? [] : [counts.join(', ')];
  if (result.message) details.push(result.message);
  return `${result.layerId} ${result.status}: ${details.join('. ')}`;
}

/** Returns a heading line, then an indented line for each error and each layer. */
export function formatJobRun(run: JobRun): string {
  const { startedAt, finishedAt } = run;
  const heading = [
    `${startedAt.toISOString().slice(0, 19)}Z`,
    run.jobName.padEnd(26),
    run.status.padEnd(11),
    finishedAt ? `${((finishedAt.getTime() - startedAt.getTime()) / 1000).toFixed(1)} s` : '',
  ].join('  ');
  // `error` already has a line for each layer that failed.
  const layerLines = run.results.filter((result) => !isFailure(result)).map(formatResult);
  return [heading.trimEnd(), ...(run.error?.split('\n') ?? []), ...layerLines].join('\n    ');
}
