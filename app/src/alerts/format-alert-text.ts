import { METRES_PER_MILE, type UnitSystem } from '@mining-claims/core/text/format-measure';
import { formatNumber } from '@mining-claims/core/text/format-number';
import {
  countDaysBetween,
  formatDate,
  formatDayAndMonth,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';

/** Joins the parts of a subtitle, without those that are absent. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Leaves out the year when it is the current one. */
export function formatNearDate(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatDate(date);
}

export function formatPastDate(date: CalendarDate, today: CalendarDate): string {
  return ['today', 'yesterday'][countDaysBetween(date, today)] ?? formatNearDate(date, today);
}

/** Formats an area that is too large to read in hectares or acres. */
export function formatLargeArea(areaHectares: number, units: UnitSystem): string {
  const [value, unit] =
    units === 'imperial'
      ? [(areaHectares * 10_000) / METRES_PER_MILE ** 2, 'sq mi']
      : [areaHectares / 100, 'km²'];
  return `${formatNumber(value, value < 10 ? 1 : 0)} ${unit}`;
}

export function formatRadius(radiusKm: number, units: UnitSystem): string {
  return units === 'imperial'
    ? `${formatNumber((radiusKm * 1000) / METRES_PER_MILE)} mi`
    : `${radiusKm} km`;
}
