import type { ClaimRecord, TenureRight } from '@mining-claims/core/claims/claim';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Generated } from 'kysely';

/** Every title that an import has seen. A title holds its cells while `removedAt` is null. */
export interface ClaimTable extends Omit<ClaimRecord, 'geometry' | 'lastSeenImport'> {
  layerId: string;
  firstSeenDate: CalendarDate;
  /** Set with `removedAt`. A listed title was last seen on its layer's `importDate`. */
  lastSeenDate: CalendarDate | null;
  geometry: string;
}

/** A cell that one complete tenure import found unheld after the previous one found it held. */
export interface OpenedCellTable {
  id: Generated<number>;
  province: ProvinceCode;
  tenureRight: TenureRight;
  cellKey: CellKey;
  formerTenureId: string;
  lapsedAt: CalendarDate;
  centre: string;
}

/** A period of a title that has ended. The current period of a listed title is its `claims` row. */
export interface TitleRecordTable {
  province: ProvinceCode;
  tenureId: string;
  tenureRight: TenureRight;
  holder: string | null;
  fromDate: CalendarDate | null;
  toDate: CalendarDate | null;
  endReason:
    'removed' | 'transferred' | 'reduced' | 'cancelled' | 'amalgamated' | 'leased' | 'unknown';
  /** `registry` rows come from a province's published history, `import` rows from comparing imports. */
  origin: 'registry' | 'import';
  cellKeys: CellKey[];
  geometry: string;
}

export interface ClaimTables {
  claims: ClaimTable;
  openedCells: OpenedCellTable;
  titleRecords: TitleRecordTable;
}
