import type { ClaimRecord } from '../../claims/claim';
import type { ProvinceCode } from '../../provinces/province-config';
import type { WorkEntry } from '../../saved-items/saved-item';
import type { CalendarDate } from '../../time/calendar-date';
import type { WorkRules } from '../work-rules';
import type { WorkTotals } from '../work-totals';
import type { Holder } from './worksheet-request';

export interface WorksheetInput {
  province: ProvinceCode;
  tenureId: string;
  rules: WorkRules;
  /** Null when the registry's data does not have the claim. */
  claim: ClaimRecord | null;
  holder: Holder;
  periodStart: CalendarDate | null;
  /** The entries of the period, oldest first. An entry's number is its index plus 1. */
  entries: WorkEntry[];
  /** The number of the claim's entries that are dated before `periodStart`. */
  earlierEntryCount: number;
  totals: WorkTotals;
}

export interface Field {
  label: string;
  /** An empty value is drawn as a line to write on. */
  value: string;
}

export interface TableColumn {
  label: string;
  /** Relative to the other columns. */
  widthShare: number;
  isNumeric?: boolean;
}

export interface TableRow {
  cells: string[];
  style?: 'muted' | 'subtotal' | 'total';
}

export interface Table {
  kind: 'table';
  heading: string;
  columns: TableColumn[];
  rows: TableRow[];
}

/** A section of a worksheet, without its layout. */
export type Block =
  | Table
  | { kind: 'fields'; heading: string; fields: Field[] }
  | { kind: 'paragraph'; heading: string; text: string }
  | { kind: 'certification'; heading: string; text: string; fields: Field[] };

export interface Worksheet {
  /** Part of the URL and of the file name. */
  id: string;
  name: string;
  /** Says that the document is a worksheet for the official form. */
  title: string;
  subtitle: string;
  /** True when each receipt photo follows the blocks, on a page of its own. */
  includesReceipts: boolean;
  buildBlocks(input: WorksheetInput): Block[];
}
