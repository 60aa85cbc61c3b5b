import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';

/** The outcome for one layer: a line of the `import` command's output and of the job log. */
export interface LayerImportResult {
  province: ProvinceCode;
  layerId: string;
  status: 'succeeded' | 'unchanged' | 'skipped' | 'rejected' | 'failed';
  rowCount: number;
  /** Rows that could not be read. */
  brokenRowCount?: number;
  /** The reason for `skipped`, `rejected` or `failed`, or for a postponed comparison. */
  message?: string;
  addedClaimCount?: number;
  removedClaimCount?: number;
  changedClaimCount?: number;
  openedCellCount?: number;
}

export function isFailure({ status }: Pick<LayerImportResult, 'status'>): boolean {
  return status === 'rejected' || status === 'failed';
}
