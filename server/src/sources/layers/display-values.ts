import { calendarDateSchema, formatDate } from '@mining-claims/core/time/calendar-date';
import type { SourceRow } from '../source-definition';

export type RawAttributes = SourceRow['attributes'];
export type RawValue = RawAttributes[string] | undefined;

/** Columns of the publisher's database. They change between loads and say nothing of the feature. */
const INTERNAL_FIELD =
  /^(OBJECTID(_\d+)?|O?FID|GEO_ID|GLOBALID|ROW_ID|:.*|SHAPE([._].*)?|SE_ANNO_CAD_DATA|FEATURE_(AREA_SQM|LENGTH_M|CODE)|EXTRCT_DT|VERSN|VERSION|SYSTEM_DATETIME)$/;
const DATE_FIELD = /DATE|_DT$|_DAT$|TIMESTAMP/;
const ISO_DATE = /^(\d{4}-\d\d-\d\d)(Z|[T ]\d\d:\d\d.*)?$/;
const PLACEHOLDER_DATE = '1900-01-01';
/** Smaller numbers in a date field are years, or dates written as YYYYMMDD. */
const MIN_EPOCH_MILLISECONDS = 86_400_000;
const MAX_EPOCH_MILLISECONDS = 1e13;
/** The precision of a 32-bit float, so that a stored 1.22 is not shown as 1.2200000286. */
const SIGNIFICANT_DIGITS = 7;
const INDICATOR_WORDS = new Map([
  ['Y', 'Yes'],
  ['N', 'No'],
]);

export function formatDecimal(value: number): string {
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS)));
}

function formatSourceDate(date: string): string | null {
  return date !== PLACEHOLDER_DATE && calendarDateSchema.safeParse(date).success
    ? formatDate(date)
    : null;
}

function toDisplayValue(field: string, value: string | number | boolean): string | null {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    if (Math.abs(value) < MIN_EPOCH_MILLISECONDS || !DATE_FIELD.test(field))
      return formatDecimal(value);
    if (Math.abs(value) > MAX_EPOCH_MILLISECONDS) return null;
    return formatSourceDate(new Date(value).toISOString().slice(0, 10));
  }
  const date = ISO_DATE.exec(value)?.[1];
  if (date) return formatSourceDate(date);
  const indicatorWord = field.endsWith('_IND') ? INDICATOR_WORDS.get(value) : undefined;
  // jsonb refuses an unpaired surrogate, which a text cut at a fixed length can end with.
  return indicatorWord ?? value.replace(/\p{Surrogate}/gu, '');
}

/** Formats dates, flags and decimals, and drops empty and internal fields. */
export function toDisplayValues(attributes: RawAttributes): Record<string, string> {
  const values: Record<string, string> = {};
  for (const field in attributes) {
    const value = attributes[field] ?? null;
    if (value === null || INTERNAL_FIELD.test(field)) continue;
    const displayValue = toDisplayValue(field, value);
    if (displayValue !== null) values[field] = displayValue;
  }
  return values;
}

/** Returns null for text that is not a plain decimal number. */
export function toNumber(value: RawValue): number | null {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(value)
    ? Number(value)
    : null;
}

/** Returns null when `value` is not a number from `min` to `max`. */
export function formatInRange(value: RawValue, min: number, max: number): string | null {
  const number = toNumber(value);
  return number !== null && number >= min && number <= max ? formatRounded(number) : null;
}

/** Rounds to one decimal place. */
export function formatRounded(value: RawValue): string | null {
  const number = toNumber(value);
  return number === null ? null : String(Math.round(number * 10) / 10);
}

const MINOR_WORDS = new Set(['and', 'at', 'de', 'du', 'of', 'on', 'the']);
const ROMAN_NUMERAL = /^(ii|iii|iv|vi|vii|viii|ix|xi|xii)$/;

/** `GOLD HILL` becomes `Gold Hill`. Text that has lower-case letters stays as it was written. */
export function toTitleCase(text: string | undefined): string | null {
  if (text === undefined) return null;
  if (/\p{Ll}/u.test(text)) return text;
  return text.toLowerCase().replace(/[\p{L}\d]+(['’]s\b)?/gu, (word, _, offset: number) => {
    if (/\d/.test(word) || ROMAN_NUMERAL.test(word)) return word.toUpperCase();
    if (offset > 0 && MINOR_WORDS.has(word)) return word;
    return word
      .replace(/^mc./, (start) => `Mc${start.charAt(2).toUpperCase()}`)
      .replace(/^./, (letter) => letter.toUpperCase());
  });
}

/** `open cut` and `OPEN CUT` become `Open cut`. */
export function toSentenceCase(text: string | undefined): string | null {
  if (text === undefined) return null;
  const rest = /\p{Ll}/u.test(text) ? text.slice(1) : text.slice(1).toLowerCase();
  return text.charAt(0).toUpperCase() + rest;
}
