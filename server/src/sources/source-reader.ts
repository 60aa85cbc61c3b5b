import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { SourceAccess } from './source-access';
import type { SourceRow } from './source-definition';

export interface ReadSourceOptions {
  sourceAccess: SourceAccess;
  /** In upper case. Reading fails when the source lacks one of them. */
  requiredFields?: readonly string[];
  /** True for a table without positions. Otherwise reading fails when no row has a geometry. */
  isTable?: boolean;
  signal?: AbortSignal;
}

export interface SourceMetadata {
  /** The service's own count. Null for a file, and for a service that cannot count. */
  rowCount: number | null;
  /** In upper case. Null where only the rows tell, as in a file. */
  fields: string[] | null;
  /** Differs when the data has changed. Null when the source cannot tell. */
  fingerprint: string | null;
}

/** What the reader of one protocol returns. It holds no resource until `readBatches` is iterated. */
export interface SourceReader extends SourceMetadata {
  readBatches(): AsyncIterable<SourceRow[]>;
  /** Asks the service again after the last row, since it may have been reloaded meanwhile. */
  recountRows?(): Promise<number | null>;
  getArchiveDate?(): CalendarDate | null;
}
