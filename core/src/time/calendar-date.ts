import { z } from 'zod';

/** A day without a time or a time zone, as `YYYY-MM-DD`. String order is date order. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the date that `instant` falls on in the IANA zone `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): CalendarDate {
  let dateFormat = dateFormatsByTimeZone.get(timeZone);
  if (!dateFormat) {
    // en-US is MM/DD/YYYY in every ICU version; the en-CA pattern has changed between versions.
    dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormatsByTimeZone.set(timeZone, dateFormat);
  }
  const [month, day, year] = dateFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** `2027-03-15` becomes `15 Mar`. */
export function formatDayAndMonth(date: CalendarDate): string {
  return `${Number(date.slice(8, 10))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]}`;
}

/** `2027-03-15` becomes `15 Mar 2027`. */
export function formatDate(date: CalendarDate): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}
