import { createHash } from 'node:crypto';
import { isAreaGeometry, type AreaGeometry } from '@mining-claims/core/geometry/types';
import { padNumber } from '@mining-claims/core/grids/nts';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { SourceRow } from '../source-definition';

/** One field of a row is missing or malformed. The row can be read again with `fallbackValue` in it. */
export class UnreadableFieldError extends Error {
  constructor(
    message: string,
    readonly fieldName: string,
    readonly fallbackValue: string | null = null,
  ) {
    super(message);
  }
}

/** Starts the ID of a title whose row has no number. */
export const UNNUMBERED_ID_PREFIX = 'UNNUMBERED-';

/** Registries write these for a missing date. The first is a DBF date of zeros. */
const PLACEHOLDER_DATES = new Set(['1899-11-30', '1899-12-30', '1900-01-01']);
/** Shorter numbers could be epoch seconds, unless they are whole days in milliseconds. */
const EPOCH_MILLISECONDS = /^(-?\d{11,}|-?\d{3,5}00000|0)$/;
const YEAR_MONTH_DAY = /^(\d{4})[-/]?(\d{2})[-/]?(\d{2})(?:$|[TZ ])/;

function findFieldName({ attributes }: SourceRow, fieldNames: string[]): string | undefined {
  return fieldNames.find((fieldName) => (attributes[fieldName] ?? null) !== null);
}

/** Returns the value of the first of `fieldNames` that has one. */
export function readText(row: SourceRow, ...fieldNames: string[]): string | null {
  const fieldName = findFieldName(row, fieldNames);
  return fieldName ? String(row.attributes[fieldName]) : null;
}

/** Identifies a row by its polygon. */
export function hashGeometry({ geometry }: SourceRow): string {
  return createHash('sha1')
    .update(JSON.stringify(geometry))
    .digest('hex')
    .slice(0, 8)
    .toUpperCase();
}

export function requireTenureId(row: SourceRow, ...fieldNames: [string, ...string[]]): string {
  const tenureId = readText(row, ...fieldNames);
  if (tenureId !== null) return tenureId;
  throw new UnreadableFieldError(
    `The row has no ${fieldNames.join(' or ')}`,
    fieldNames[0],
    UNNUMBERED_ID_PREFIX + hashGeometry(row),
  );
}

function formatUtcDate(epochMilliseconds: number): CalendarDate | null {
  const date = new Date(epochMilliseconds);
  const year = date.getUTCFullYear();
  if (!(year >= 1000 && year <= 9999)) return null;
  // Several times faster than toISOString, which counts with two dates in each of 400,000 rows.
  return `${year}-${padNumber(date.getUTCMonth() + 1, 2)}-${padNumber(date.getUTCDate(), 2)}`;
}

function parseDate(text: string): CalendarDate | null {
  if (EPOCH_MILLISECONDS.test(text)) return formatUtcDate(Number(text));
  const date = YEAR_MONTH_DAY.exec(text)?.slice(1).join('-');
  // Date.parse turns 30 February into a day of March, which then differs from `date`.
  return date && formatUtcDate(Date.parse(date)) === date ? date : null;
}

/** Reads epoch milliseconds as their UTC date, and text by its first date, with no zone conversion. */
export function readDate(row: SourceRow, ...fieldNames: string[]): CalendarDate | null {
  const fieldName = findFieldName(row, fieldNames);
  if (!fieldName) return null;
  const value = row.attributes[fieldName];
  const date = parseDate(String(value));
  if (!date)
    throw new UnreadableFieldError(
      `${fieldName} must be a date, received ${JSON.stringify(value)}`,
      fieldName,
    );
  return PLACEHOLDER_DATES.has(date) ? null : date;
}

/** A title holds its ground until its `TERMINATION_DATE`, which may be in the future. */
export function hasTerminationPassed(row: SourceRow, importDate: CalendarDate): boolean {
  const terminationDate = readDate(row, 'TERMINATION_DATE');
  return terminationDate !== null && terminationDate <= importDate;
}

export function requireAreaGeometry({ geometry }: SourceRow): AreaGeometry {
  if (!geometry || !isAreaGeometry(geometry))
    throw new Error(`geometry must be a polygon, received ${geometry?.type ?? null}`);
  return geometry;
}

/** `LICENCE OF OCCUPATION` becomes `Licence of occupation`. */
export function toSentenceCase(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();
}
