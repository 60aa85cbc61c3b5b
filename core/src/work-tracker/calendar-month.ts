import {
  addDays,
  countDaysBetween,
  fromEpochDay,
  toEpochDay,
  type CalendarDate,
} from '../time/calendar-date';

const DAYS_PER_WEEK = 7;

function getMonthStart(date: CalendarDate, monthOffset: number): CalendarDate {
  const monthStart = new Date(`${date.slice(0, 7)}-01T00:00:00Z`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const sameDay = toEpochDay(getMonthStart(date, monthCount)) + Number(date.slice(8)) - 1;
  const lastDay = toEpochDay(getMonthStart(date, monthCount + 1)) - 1;
  return fromEpochDay(Math.min(sameDay, lastDay));
}

/** Returns the month of `date` as weeks from Sunday to Saturday, with null for the days of other months. */
export function listMonthWeeks(date: CalendarDate): (CalendarDate | null)[][] {
  const monthStart = getMonthStart(date, 0);
  const dayCount = countDaysBetween(monthStart, getMonthStart(date, 1));
  const firstWeekday = new Date(`${monthStart}T00:00:00Z`).getUTCDay();
  return Array.from(
    { length: Math.ceil((firstWeekday + dayCount) / DAYS_PER_WEEK) },
    (_, weekIndex) =>
      Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => {
        const dayIndex = weekIndex * DAYS_PER_WEEK + weekday - firstWeekday;
        return dayIndex >= 0 && dayIndex < dayCount ? addDays(monthStart, dayIndex) : null;
      }),
  );
}
