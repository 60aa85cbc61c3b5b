import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';

/** One row for each layer that has been imported or derived. */
export interface LayerVersionTable {
  province: ProvinceCode;
  layerId: string;
  /** Rises when the layer's rows change. Tiles, indexes and packs are rebuilt when behind it. */
  dataVersion: number;
  rowCount: number;
  /** The date and the time of the last successful import, changed or not. */
  importDate: CalendarDate;
  updatedAt: Date;
}

/** The last successful import of a source that is not read every night. */
export interface SourceReadTable {
  sourceId: string;
  fingerprint: string | null;
  importDate: CalendarDate;
}

/** The date of the last ZIP archive from which a source of tenure or closed ground was imported. */
export interface SourceArchiveTable {
  sourceId: string;
  archiveDate: CalendarDate;
}

/** The number of rows in the last import of a source of closed ground. */
export interface SourceRowCountTable {
  sourceId: string;
  rowCount: number;
}

export interface ImportTables {
  sourceRowCounts: SourceRowCountTable;
  sourceArchives: SourceArchiveTable;
  sourceReads: SourceReadTable;
  layerVersions: LayerVersionTable;
}
