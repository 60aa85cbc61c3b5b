import type { ColumnType, Generated } from 'kysely';
import type { LayerImportResult } from '../import/layer-import-result';

/** A run is `interrupted` when its process was stopped or killed before the end. */
export type JobStatus = 'running' | 'succeeded' | 'failed' | 'interrupted';

export interface JobRunTable {
  id: Generated<number>;
  jobName: string;
  status: JobStatus;
  startedAt: Date;
  finishedAt: Date | null;
  /** Written as JSON text. */
  results: ColumnType<LayerImportResult[], string | undefined, string>;
  error: string | null;
}

/** When the operator was last sent each subject. */
export interface OperatorNoticeTable {
  subject: string;
  sentAt: Date;
}

export interface JobTables {
  jobRuns: JobRunTable;
  operatorNotices: OperatorNoticeTable;
}
