import type { ClaimRecord, TenureRight } from '@mining-claims/core/claims/claim';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Generated } from 'kysely';

/** Every title that an import has seen. A title holds its cells while `removedAt` is null. */
export interface ClaimTable extends Omit<ClaimRecord, 'geometry' | 'lastSeenImport'> {
  layerId: string;
  /** The source that last listed the title. */
  sourceId: string | null;
  firstSeenDate: CalendarDate;
  /** Null while the layer's last import lists the title, which was then seen on its `importDate`. */
  lastSeenDate: CalendarDate | null;
  geometry: string;
}

export interface FormerTitleCell {
  province: ProvinceCode;
  tenureRight: TenureRight;
  cellKey: CellKey;
  formerTenureId: string;
}

/** A cell that a title gave up, until a complete tenure import decides whether it has opened. */
export interface VacatedCellTable extends FormerTitleCell {
  vacatedAt: CalendarDate;
}

/** A listed title whose polygon is missing or damaged, so that some of its cells are unknown. */
export interface UnlocatedTitleTable {
  province: ProvinceCode;
  sourceId: string;
  tenureId: string;
  tenureRight: TenureRight;
  holderNames: string[];
  /** The first import that found it so. In a layer's first import, the title's issue date. */
  firstSeenDate: CalendarDate;
  /** Contains the whole title. Null when none of its positions is known. */
  vicinity: string | null;
  /** True once the operator has looked the title up. */
  isResolved: Generated<boolean>;
  /** The location that the operator gave. Null for a title that holds no further ground. */
  cellKeys: CellKey[] | null;
  geometry: string | null;
}

/** A cell that one complete tenure import found unheld after the previous one found it held. */
export interface OpenedCellTable extends FormerTitleCell {
  id: Generated<number>;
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
  vacatedCells: VacatedCellTable;
  unlocatedTitles: UnlocatedTitleTable;
  openedCells: OpenedCellTable;
  titleRecords: TitleRecordTable;
}
