import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Polygon } from 'geojson';
import type { CellShape } from './cell-shape';

/** What the titles of one block share. */
export interface BlockTerms {
  kind: 'claim' | 'application' | 'lease' | 'patent';
  holder: string;
  /** From the start date. Negative for a title that is past its date and still listed. */
  daysUntilDue: number;
}

export interface SampleTitle {
  number: number;
  blockIndex: number;
  kind: BlockTerms['kind'];
  isPlacer: boolean;
  /** True for the one claim that no night changes. */
  isFeatured: boolean;
  holder: string;
  issueDate: CalendarDate;
  dueDate: CalendarDate;
  /** Empty for a legacy claim, which is off the grid. */
  shape: CellShape;
  geometry: Polygon;
}

export interface EndedTitle extends SampleTitle {
  endDate: CalendarDate;
  endReason: 'Cancelled' | 'Amalgamated';
}

export interface SampleTenure {
  titles: SampleTitle[];
  endedTitles: EndedTitle[];
}
