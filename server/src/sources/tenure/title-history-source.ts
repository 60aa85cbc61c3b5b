import type { AreaGeometry } from '@mining-claims/core/geometry/types';
import type { TitleRecordTable } from '../../claims/tables';
import type { SourceDefinition, SourceRow } from '../source-definition';

/** Versions the `registry` rows of `title_records`. It is not a layer of the map. */
export const TITLE_HISTORY_LAYER_ID = 'title-history';

export interface TitleHistoryRow extends Pick<
  TitleRecordTable,
  'tenureId' | 'holder' | 'fromDate' | 'toDate'
> {
  /** Of the rows of one title, only the highest revision is kept. */
  revision: number;
  /** Null for a revision of a title that has not ended. */
  endReason: TitleRecordTable['endReason'] | null;
  geometry: AreaGeometry;
}

/** A province's published list of ended mineral titles. */
export interface TitleHistorySource extends SourceDefinition {
  /** Returns null for a row that is not a real title. Throws for a row that cannot be read. */
  parseRow(row: SourceRow): TitleHistoryRow | null;
}
