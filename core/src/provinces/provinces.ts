import { getCalendarDate, type CalendarDate } from '../time/calendar-date';
import { britishColumbia } from './british-columbia';
import { novaScotia } from './nova-scotia';
import { ontario } from './ontario';
import type { ProvinceCode, ProvinceConfig } from './province-config';

export const PROVINCES: Record<ProvinceCode, ProvinceConfig> = {
  NS: novaScotia,
  ON: ontario,
  BC: britishColumbia,
};

/** Returns the registry's calendar date at `instant`, whatever the device's time zone. */
export function getProvinceDate(province: ProvinceCode, instant: Date): CalendarDate {
  return getCalendarDate(instant, PROVINCES[province].timeZone);
}
