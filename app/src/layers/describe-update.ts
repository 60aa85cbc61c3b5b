import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';

/** Returns `today`, `yesterday` or the date of the timestamp `updatedAt`, in the province's time. */
export function describeUpdateDay(
  province: ProvinceCode,
  updatedAt: string,
  today: CalendarDate,
): string {
  const date = getProvinceDate(province, new Date(updatedAt));
  return ['today', 'yesterday'][countDaysBetween(date, today)] ?? formatDate(date);
}
