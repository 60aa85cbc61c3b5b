import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Database } from '../database/database';

export const recordTenureAlerts: (
  transaction: Database,
  comparison: { province: ProvinceCode; importDate: CalendarDate; now: Date },
) => Promise<void> = async () => {};
